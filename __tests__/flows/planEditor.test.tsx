import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { range } from 'd3-array';
import { Share } from 'react-native';
import { DAY } from '@kervan/domain/time/units';
import { newStop } from '@kervan/domain/trips/plan';
import type { Login } from '../../dev/samples/logins';
import { fill, launch, shiftClock, tap } from '../support/phone';
import {
  addPlan,
  addStop,
  expectPlans,
  openPlan,
  pickDay,
  shownTotal,
  startPlan,
  summerPlan,
  YEAR,
} from '../support/plans';
import { addDriver } from '../support/project';
import { markersOnMap } from '../support/routes';

let driver: Login;

const stopsShown = () =>
  screen.getAllByText(/^(Wien|Budapest)$/).map(text => text.props.children);

beforeEach(async () => {
  driver = await addDriver();
  await launch({ as: driver });
});

describe('a new plan', () => {
  beforeEach(async () => {
    await tap('Trip');
    await startPlan();
  });

  test('takes dates on local clocks, travellers, a night and an extra item', async () => {
    await pickDay(/^Departure: /, '17/07');
    await pickDay(/^Return: /, '21/08');
    await tap('Increase: Travellers');
    await addStop('Niš');
    await tap('Your own prices');
    await fill('Price of a night (€)', '79,90');
    await tap('Add an extra item');
    await fill('What is it for?', 'Presents');
    await fill('Amount (€)', '200');
    await tap('Done');
    await screen.findByText('€200.00');

    await tap('Save');

    await expectPlans(driver, {
      out: {
        departureAt: Date.parse(`${YEAR}-07-17T06:00+02:00`),
        stops: [{ label: 'Niš', nights: 1 }],
      },
      back: { departureAt: Date.parse(`${YEAR}-08-21T06:00+03:00`) },
      budget: {
        people: 2,
        nightEur: 79.9,
        extras: [{ label: 'Presents', eur: 200 }],
      },
      costTotalEur: expect.closeTo(await shownTotal(), -1),
    });
  });

  test('cannot confirm a half-typed date', async () => {
    await tap(/^Departure: /);
    await tap('Type in date');

    await userEvent.paste(screen.getByDisplayValue(/\d\d\/\d\d\//), '17/07/27');

    expect(screen.getByText('Done')).toBeDisabled();
  });

  test('whose departure has passed gets a message at the field, and is not saved', async () => {
    await tap('Back');
    shiftClock(3 * DAY);
    await openPlan();

    await tap('Save');

    expect(screen.getByText(/^The departure is in the past/)).toBeOnTheScreen();
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });
});

describe('a saved plan', () => {
  beforeEach(async () => {
    await addPlan(driver, { budget: { ...summerPlan.budget, nightEur: 0 } });
    await openPlan();
  });

  test('acceptance check 6: two stops keep their new order after reopening, with the cost recalculated', async () => {
    const direct = await shownTotal();
    await addStop('Wien');
    await addStop('Budapest');
    fireEvent(screen.getByTestId('timeline'), 'reorder', { from: 4, to: 2 });
    const roundabout = await shownTotal();
    await tap('Save');
    await expectPlans(driver, {
      out: { stops: [{ label: 'Budapest' }, { label: 'Wien' }] },
      costTotalEur: expect.closeTo(roundabout, -1),
    });

    await tap('Back');
    await openPlan();

    expect(stopsShown()).toEqual(['Budapest', 'Wien']);
    expect(await shownTotal()).toBe(roundabout);
    expect(roundabout).toBeGreaterThan(direct);
  });

  test('has a stop moved without dragging', async () => {
    await addStop('Budapest');
    await addStop('Wien');

    await tap('Wien');
    await tap('Move after the next stop');

    expect(stopsShown()).toEqual(['Budapest', 'Wien']);
  });

  test('takes the town offered for the night', async () => {
    await tap(/^Sleep in /);
    await screen.findByText(/^Drive on /);

    await tap('Save');

    await expectPlans(driver, { out: { stops: [{ nights: 1 }] } });
  });

  test('keeps the gate that the driver chooses, also on the map', async () => {
    await tap('Kapıkule');
    await tap('Hamzabeyli');

    await tap('Save');

    expect(screen.getByText(/Your choice/)).toBeOnTheScreen();
    await expectPlans(driver, { out: { gateIds: ['hamzabeyli'] } });
    await tap('Show on the map');
    await waitFor(() =>
      expect(markersOnMap('gate').join()).toMatch('Hamzabeyli'),
    );
  });

  test('switches to another corridor with a tap', async () => {
    const byBulgaria = await shownTotal();
    await tap('Compare routes out');

    await tap(/North Macedonia, Greece/);

    expect(screen.getByText(/^Greece → Türkiye/)).toBeOnTheScreen();
    expect(await shownTotal()).toBeGreaterThan(byBulgaria);
  });

  test('stores a ticked purchase without a Save', async () => {
    await tap('Buy before you go');

    await tap(/HGS toll tag/);

    await expectPlans(driver, { bought: [{ kind: 'hgs' }] });
  });

  test('is shared as plain text', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });

    await tap('Share the plan');

    expect(share.mock.calls[0]?.[0].message).toMatch(
      /^Köln → Kayseri\n.*Total: about €\d+.*17 Jul, 04:00 Köln.*Kapıkule · 10\smin – .*Buy before you go.*asfinag/s,
    );
  });

  test('gets a message at the field for no consumption, and for an absurd one', async () => {
    await tap('Trip details');
    await tap(/^Vehicle: /);

    for (const litres of ['0', '650']) {
      await fill(/^Consumption/, litres);
      expect(
        screen.getByText('Enter a number from 2 to 35.'),
      ).toBeOnTheScreen();
    }
  });

  test('gets a message at the field for a return before the arrival', async () => {
    await tap('Trip details');

    await pickDay(/^Return: /, '18/07');

    expect(
      await screen.findByText(/^The return is before you arrive/),
    ).toBeOnTheScreen();
  });
});

test('a 21st stop gets a message at the field', async () => {
  const stops = range(20).map(day =>
    newStop({ label: `Stop ${day}`, lat: 50.5 - day / 10, lng: 7.5 + day / 4 }),
  );
  await addPlan(driver, { out: { ...summerPlan.out, stops } });
  await tap('Trip');
  await tap(/Köln → Kayseri/);

  await userEvent.press(await screen.findByText('Add an overnight stop'));

  expect(screen.getByText(/^A plan holds up to 20 stops/)).toBeOnTheScreen();
});

test('a reopened plan says that prices have moved, until the driver has seen it', async () => {
  await addPlan(driver, { costTotalEur: 300, costComplete: true });
  await openPlan();
  expect(
    screen.getByText(/^Prices or gates have changed: the total is €\d+ more/),
  ).toBeOnTheScreen();

  await tap('Got it');

  await expectPlans(driver, {
    costTotalEur: expect.closeTo(await shownTotal(), -1),
  });
  expect(screen.queryByText(/^Prices or gates have changed/)).toBeNull();
});
