import { addUp } from '@kervan/domain/costs/money';
import type { QuoteOptions } from './options';
import { quoteTrip } from './quoteTrip';
import { quoteAsJson, quoteAsText } from './report';

const quote = (options: Partial<QuoteOptions>) =>
  quoteTrip(
    {
      from: 'München',
      to: 'İstanbul',
      leave: '2027-07-17T04:00+02:00',
      gate: [],
      class: 'car',
      fuel: 'diesel',
      ...options,
    },
    Date.parse('2027-01-10T12:00Z'),
  );

test.each([
  ['horgos', 57.34],
  ['batrovci', 98.82],
])(
  "a car's tolls and vignettes by %s are within 5%% of the price lists' €%d",
  async (gate, listedEur) => {
    const { gates, lines, complete } = quoteAsJson(
      await quote({ gate: [gate] }),
    );
    const eur = addUp(
      lines.filter(line => line.kind !== 'fuel').map(line => line.eur!),
    );

    expect({ gates, complete }).toEqual({
      gates: [gate, 'gradina', 'kapikule'],
      complete: true,
    });
    expect(Math.abs(eur / listedEur - 1)).toBeLessThan(0.05);
  },
);

test('a round trip takes a chosen gate both ways', async () => {
  const both = await quote({
    back: '2027-08-21T05:00+03:00',
    gate: ['hamzabeyli'],
  });

  expect(quoteAsJson(both)).toMatchObject({
    gates: expect.arrayContaining(['hamzabeyli']),
    gatesBack: expect.arrayContaining(['hamzabeyli']),
  });
});

test('the text says "at least", and names what is missing', async () => {
  expect(quoteAsText(await quote({ fuel: 'lpg' }))).toMatch(
    /Total: at least [\d.]+ EUR\. Missing: fuel in AT\.$/,
  );
});

test('options typed loosely give the same quote', async () => {
  const exact = await quote({ gate: ['horgos'], class: 'car_trailer' });

  const loose = await quote({
    from: 'muenchen',
    leave: '17.07.2027 4:00 +0200',
    gate: ['Horgoš'],
    class: 'Car-Trailer',
    fuel: 'DIESEL',
    consumption: '10,0',
  });

  expect(quoteAsJson(loose)).toEqual(quoteAsJson(exact));
});

test.each<[Partial<QuoteOptions>, string]>([
  [{ to: 'Kayserii' }, 'Did you mean Kayseri?'],
  [{ leave: '2027-07-17T04:00' }, 'not a time with its zone'],
  [{ back: '2027-07-17T12:00+03:00' }, 'before the arrival'],
  [{ fuel: 'coal' }, 'Choose from petrol, diesel'],
  [{ consumption: '0' }, '--consumption must be'],
  [{ to: 'Wien', gate: ['kapikule'] }, 'not on the way: kapikule'],
])('%j is refused with "%s"', (options, message) =>
  expect(quote(options)).rejects.toThrow(message),
);
