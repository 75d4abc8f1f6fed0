import { fireEvent, screen } from '@testing-library/react-native';
import { HOUR } from '@kervan/domain/time/units';
import { checkCameras } from '../../backend/cameras/checkCameras';
import { importHistory } from '../../backend/waits/importHistory';
import { rebuildPatterns } from '../../backend/waits/patterns';
import { loopbackFetch } from '../../dev/functions/loopbackFetch';
import { postMeasurements, someoneReports } from '../../dev/samples/post';
import { testStack } from '../../dev/stack/stacks';
import { sampleWaits } from '../../dev/waits/sampleWaits';
import { expectRow, openGate } from '../support/borders';
import { launch, relaunch, setReception, tap } from '../support/phone';
import { db } from '../support/project';

const series = { gateId: 'kapikule', direction: 'toTR', lane: 'car' } as const;

test('a sensor and drivers who disagree are both shown, with low confidence', async () => {
  await postMeasurements(testStack, [
    { ...series, minutes: 5, at: Date.now() },
  ]);
  await Promise.all(
    [180, 200, 220].map(minutes => someoneReports(db, { ...series, minutes })),
  );
  await launch();

  await openGate('Kapıkule');

  expect(
    await screen.findByText(/Low confidence. The sources disagree/),
  ).toBeOnTheScreen();
  for (const figure of ['1 h 23', '5 min', '3 h 20']) {
    expect(screen.getAllByText(figure)).not.toHaveLength(0);
  }
});

test('the waits of the other classes and direction fold out', async () => {
  await postMeasurements(testStack, [
    {
      ...series,
      direction: 'fromTR',
      lane: 'truck',
      minutes: 900,
      at: Date.now(),
    },
  ]);
  await launch();
  await openGate('Kapıkule');

  await tap('All vehicles, both directions');

  expect(await screen.findByText('15 h')).toBeOnTheScreen();
});

test('a report leaves the list after 24 hours', async () => {
  await someoneReports(db, {
    ...series,
    minutes: 10,
    note: 'Recent',
    madeAt: Date.now() - 23 * HOUR,
  });
  await someoneReports(db, {
    ...series,
    minutes: 10,
    note: 'Expired',
    madeAt: Date.now() - 25 * HOUR,
  });
  await launch();

  await openGate('Kapıkule');

  await screen.findByText('Recent');
  expect(screen.queryByText('Expired')).toBeNull();
});

test('a gate with no data at all gives the labelled allowance', async () => {
  await launch();

  await openGate('Kapıkule');

  expect(
    await screen.findByText(/a general allowance, not a figure from this gate/),
  ).toBeOnTheScreen();
});

test('a truck driver is told that the allowance is for cars', async () => {
  await launch();
  await tap('Car');
  await tap('Truck');
  await openGate('Kapıkule');
  expect(
    await screen.findByText(/Trucks can wait far longer/),
  ).toBeOnTheScreen();
});

test('a closed gate offers neither the timer nor a route', async () => {
  await db.doc('crossings/kapikule').update({ active: false });
  await launch();
  await openGate('Kapıkule');
  await screen.findByText('Report wait');
  expect(screen.queryByText(/I'm in the queue|Route via this gate/)).toBeNull();
});

describe('with three weeks of history and no recent data', () => {
  beforeEach(async () => {
    const until = Date.now() - 4 * HOUR;
    await importHistory(
      db,
      sampleWaits({
        series,
        kind: 'sensor',
        typicalMinutes: 90,
        days: 21,
        until,
        seed: 1,
      }),
    );
    await rebuildPatterns(db, Date.now());
    await launch();
  });

  test('the row says what is usual at this hour, also after a restart offline', async () => {
    await expectRow('Kapıkule', /Usually about/);
    await setReception('airplane');

    await relaunch();

    await expectRow('Kapıkule', /No recent data.*Usually about/);
  });

  test('the chart is described in words', async () => {
    await openGate('Kapıkule');

    expect(
      await screen.findByText(/Bars: observed waits of .* Line: a forecast of/),
    ).toBeOnTheScreen();
  });

  test('the detail names the quietest hours ahead', async () => {
    await openGate('Kapıkule');

    expect(await screen.findByText(/Quietest ahead/)).toBeOnTheScreen();
  });
});

describe('cameras', () => {
  beforeEach(async () => {
    await checkCameras(db, loopbackFetch, Date.now());
    await launch();
  });

  test('a frozen one is stale, with the time of its last frame', async () => {
    await openGate('Kapıkule');

    await tap(/^Camera.*Stale$/);

    expect(
      await screen.findByText(/Last frame: .*\d\d:\d\d/),
    ).toBeOnTheScreen();
  });

  test('a still that fails to load is offline', async () => {
    await openGate('Kapıkule');
    await tap(/^Camera.*To Türkiye, Live$/);

    fireEvent(await screen.findByLabelText(/^Camera: [^,]*$/), 'error');

    expect(await screen.findByText('Camera offline')).toBeOnTheScreen();
  });

  test('a stream starts only on a tap', async () => {
    await openGate('Horgoš');
    await tap(/^Camera.*To Türkiye, Live$/);
    expect(screen.queryByText(/Playing/)).toBeNull();

    await tap('Play the stream');

    expect(await screen.findByText(/Playing/)).toBeOnTheScreen();
  });
});
