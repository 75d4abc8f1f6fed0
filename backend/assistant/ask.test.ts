import { HOUR } from '@kervan/domain/time/units';
import { routeAhead } from '@kervan/domain/assistant/routeAhead';
import { estimateWait } from '@kervan/domain/waits/estimate';
import {
  answerTo,
  NEAR_PLOVDIV,
  NOW,
  NOW_ISO,
  sources,
  withRoute,
} from '../../__tests__/support/answers';
import { routeBetween, routing } from '../../dev/testing/roads';
import { sensor } from '../../dev/waits/observations';
import { quoteTrip } from '../../scripts/quote/quoteTrip';
import { loadTariffs, savePrices } from '../costs/store';

async function measure(
  gateId: string,
  minutesByQueue: Record<string, number>,
  at = NOW,
) {
  const waits = Object.entries(minutesByQueue).map(([queue, minutes]) => [
    `${gateId}_${queue}`,
    estimateWait([sensor(minutes, { at })], at),
  ]);
  await sources.db
    .doc(`estimates/${gateId}`)
    .set({ gateId, waits: Object.fromEntries(waits) });
}

describe('waits', () => {
  test.each([
    ['Wait at Kapıkule', 40],
    ['Kapıkule çıkış', 130],
    ['Kapıkule LKW', 600],
  ])('"%s" gets the figure of that queue', async (text, minutes) => {
    await measure('kapikule', {
      toTR_car: 40,
      fromTR_car: 130,
      toTR_truck: 600,
    });

    expect(await answerTo(text)).toMatchObject({
      waits: [{ estimate: { minutes } }],
    });
  });

  test('an estimate that is too old gives way to the allowance', async () => {
    await measure('kapikule', { toTR_car: 40 }, NOW - 4 * HOUR);

    expect(await answerTo('Kapıkule')).toMatchObject({
      waits: [{ estimate: null, wait: { kind: 'allowance' } }],
    });
  });

  test('tomorrow does not get the live figure', async () => {
    await measure('kapikule', { toTR_car: 40 });

    expect(await answerTo('Kapıkule tomorrow')).toMatchObject({
      waits: [
        {
          estimate: null,
          wait: { kind: 'allowance' },
          at: Date.parse('2027-07-15T12:00+03:00'),
        },
      ],
    });
  });

  test('a gate that an operator has closed is said to be closed', async () => {
    await sources.db.doc('crossings/kapikule').set({ active: false });

    expect(await answerTo('Kapıkule açık mı?')).toMatchObject({
      waits: [{ obstacle: { kind: 'closed' } }],
    });
  });

  test('without a route, the gate to take is the least busy', async () => {
    await measure('kapikule', { toTR_car: 60 });
    await measure('hamzabeyli', { toTR_car: 30 });

    expect(await answerTo('Which gate should I take?')).toMatchObject({
      leastBusy: { gateId: 'hamzabeyli', savesMinutes: 30 },
    });
  });

  test('a border without gates does not get those of another', async () => {
    expect(await answerTo('Avusturya Macaristan sınırı')).toMatchObject({
      kind: 'askBack',
      missing: 'gate',
    });
  });

  test('a border town stands for its gates, and another town does not', async () => {
    expect(await answerTo('Svilengrad border')).toMatchObject({
      kind: 'waits',
    });
    expect(await answerTo('Stau in München')).toMatchObject({
      kind: 'askBack',
      missing: 'gate',
    });
  });
});

describe('routes', () => {
  test.each([
    [60, 'kapikule'],
    [240, 'hamzabeyli'],
  ])(
    'with %i minutes at Kapıkule and 30 at Hamzabeyli, the advice is %s',
    async (minutes, id) => {
      await measure('kapikule', { toTR_car: minutes });
      await measure('hamzabeyli', { toTR_car: 30 });

      expect(
        await answerTo('Which gate?', await withRoute('Sofia', 'İstanbul')),
      ).toMatchObject({
        advice: { best: { visits: [{ gate: { id } }] } },
      });
    },
  );

  test('the gate to take can be another than the route is fixed to', async () => {
    expect(
      await answerTo(
        'Which gate?',
        await withRoute('Sofia', 'İstanbul', ['derekoy']),
      ),
    ).toMatchObject({
      advice: { best: { visits: [{ gate: { id: 'kapikule' } }] } },
    });
  });

  test('a drive goes on from a town on the same side of the gate', async () => {
    const route = await routeBetween('Sofia', 'İstanbul');
    const gateKm = route.gates[0]!.atKm;

    expect(routeAhead(route, gateKm - 2)).toMatchObject({
      origin: { label: 'Svilengrad' },
      gateIds: ['kapikule'],
    });
    expect(routeAhead(route, gateKm + 5)).toMatchObject({
      origin: { label: 'Edirne' },
      gateIds: [],
    });
  });

  test('a route via a country passes through it, and keeps its gates for the planner', async () => {
    expect(await answerTo('Wien to Sofia via Croatia')).toMatchObject({
      trip: { gateIds: ['batrovci', 'gradina'] },
    });
  });

  test('a route from here does not repeat the position', async () => {
    const answer = await answerTo('How far is Edirne from here?', {
      position: NEAR_PLOVDIV,
    });

    expect(answer).toMatchObject({ kind: 'route', trip: { origin: null } });
    expect(JSON.stringify(answer)).not.toContain(String(NEAR_PLOVDIV.lat));
  });

  test('an impossible route says why', async () => {
    expect(await answerTo('Route from Sofia to Sofia')).toMatchObject({
      failure: { reason: 'samePlace' },
    });
  });
});

describe('costs', () => {
  beforeEach(() => loadTariffs(sources.db));

  test.each([
    ['Trip cost from Köln to Kayseri', undefined],
    ['Round trip cost from Köln to Kayseri', '2027-08-11T12:00+02:00'],
  ])('"%s" agrees with a plan of that trip', async (text, back) => {
    const { cost } = await quoteTrip(
      {
        from: 'Köln',
        to: 'Kayseri',
        leave: NOW_ISO,
        back,
        gate: [],
        class: 'car',
        fuel: 'diesel',
      },
      NOW,
    );

    expect(await answerTo(text)).toMatchObject({
      cost: { totalEur: cost.totalEur },
    });
  });

  test('a fuel price is the one that was last imported', async () => {
    const price = {
      eur: 1.23,
      date: '2027-07-12',
      source: null,
      basis: 'published',
    } as const;
    await savePrices(sources.db, [
      { country: 'RS', fuelType: 'petrol', price },
    ]);

    expect(await answerTo('Benzinpreis Serbien')).toMatchObject({
      fuelTypes: ['petrol'],
      tariffs: [{ fuel: { petrol: price } }],
    });
  });

  test('prices for the open route are those of its countries, in order', async () => {
    expect(
      await answerTo('Fuel prices', await withRoute('Niš', 'Edirne')),
    ).toMatchObject({
      tariffs: [{ country: 'RS' }, { country: 'BG' }, { country: 'TR' }],
    });
  });
});

test('without a forecast, the weather is said to be typical', async () => {
  expect(await answerTo('Weather in Sofia')).toMatchObject({
    places: [{ label: 'Sofia', weather: { basis: 'typical', month: 7 } }],
  });
});

test('the position and the route are asked for only by a question about them', async () => {
  expect(await answerTo('Fuel near me', { hasRoute: true })).toEqual({
    needs: 'position',
  });
  expect(await answerTo('Fuel on my route', { hasRoute: true })).toEqual({
    needs: 'route',
  });
  expect(await answerTo('Fuel near Sofia', { hasRoute: true })).toMatchObject({
    kind: 'stops',
  });
});

test('only a question that routes reaches the engine', async () => {
  const planJourney = jest.fn(routing.planJourney);
  sources.routing = { ...routing, planJourney };
  await loadTariffs(sources.db);

  for (const text of [
    'Kapıkule',
    'Which gate?',
    'Fuel near Sofia',
    'Tolls in Serbia',
    'Weather in Niš',
    'Hi',
  ]) {
    await answerTo(text);
  }

  expect(planJourney).not.toHaveBeenCalled();
});
