import fc from 'fast-check';
import type { Country } from '../countries';
import { DAY, HOUR } from '../time/units';
import { cheapestCover } from './cheapestCover';
import type { VignetteProduct } from './tariff';
import type { Period, Validity } from './validity';

// The search below counts whole hours from a Monday midnight in summer, with
// its own reading of each rule, so that it shares no mistake with the real one.
const COUNTRY: Country = 'HU';
const MONDAY_5_JULY = Date.parse('2027-07-05T00:00+02:00');
const instant = (hour: number) => MONDAY_5_JULY + hour * HOUR;
const upTo = (length: number) => Array.from({ length }, (_, index) => index);

/** Every period that a shop would sell in the first three weeks, in hours. */
function periodsOnSale({ validity, noticeDays }: VignetteProduct): Period[] {
  const fromMidnights = (days: number) =>
    upTo(21).map(day => ({ from: day * 24, to: (day + days) * 24 }));
  const all = () => {
    switch (validity.kind) {
      case 'hours':
        return upTo(21 * 24).map(from => ({ from, to: from + validity.count }));
      case 'days':
        return fromMidnights(validity.count);
      case 'months':
        return fromMidnights(validity.lastDay === 'sameDay' ? 32 : 31);
      case 'weekend':
        return [0, 168, 336].map(at => ({ from: at + 108, to: at + 168 }));
      case 'calendarYear':
        return fromMidnights(0).map(({ from }) => ({ from, to: 211 * 24 + 1 }));
    }
  };
  return all().filter(({ from }) => from >= noticeDays * 24);
}

const hoursOf = (stays: Period[]) =>
  stays.flatMap(({ from, to }) => upTo(to - from).map(hour => from + hour));

/** Tries every product at every start that covers each hour, last hour first. */
function bruteForcePrice(products: VignetteProduct[], stays: Period[]): number {
  const hours = hoursOf(stays);
  const onSale = products.flatMap(product =>
    periodsOnSale(product).map(period => ({ ...period, ...product })),
  );
  const priceFrom = [...hours.map(() => Infinity), 0];
  for (let index = hours.length - 1; index >= 0; index--) {
    for (const { from, to, amount } of onSale) {
      if (from <= hours[index]! && hours[index]! < to) {
        const rest = priceFrom[hours.filter(hour => hour < to).length]!;
        priceFrom[index] = Math.min(priceFrom[index]!, amount + rest);
      }
    }
  }
  return priceFrom[0]!;
}

const product = (validity: Validity, longestNotice = 0) =>
  fc.record({
    validity: fc.constant(validity),
    amount: fc.integer({ min: 1, max: 40 }),
    noticeDays: fc.constantFrom(0, longestNotice),
  });

const anyProducts = fc.array(
  fc.oneof(
    product({ kind: 'hours', count: 24 }),
    product({ kind: 'days', count: 1 }),
    product({ kind: 'days', count: 7 }, 3),
    product({ kind: 'days', count: 10 }),
    product({ kind: 'weekend' }),
    product({ kind: 'months', count: 1, lastDay: 'sameDay' }, 18),
    product({ kind: 'months', count: 1, lastDay: 'dayBefore' }),
    product({ kind: 'calendarYear', fromDecemberBefore: true }, 6),
  ),
  { minLength: 1, maxLength: 6 },
);

const anyStays = fc
  .array(fc.tuple(fc.nat(70), fc.integer({ min: 1, max: 50 })), {
    minLength: 1,
    maxLength: 4,
  })
  .map(steps => {
    let hour = 0;
    return steps.map(([gap, length]) => {
      hour += gap + length;
      return { from: hour - length, to: hour };
    });
  });

test('the chosen vignettes are on sale, cover every hour, and cost what a brute-force search finds', () => {
  fc.assert(
    fc.property(anyProducts, anyStays, (products, stays) => {
      const chosen = cheapestCover(
        COUNTRY,
        () => products,
        stays.map(({ from, to }) => ({ from: instant(from), to: instant(to) })),
        MONDAY_5_JULY,
      );

      const price = chosen?.reduce((sum, one) => sum + one.product.amount, 0);
      expect(price ?? Infinity).toBe(bruteForcePrice(products, stays));
      for (const vignette of chosen ?? []) {
        expect(periodsOnSale(vignette.product)).toContainEqual({
          from: (vignette.from - MONDAY_5_JULY) / HOUR,
          to: (vignette.to - MONDAY_5_JULY) / HOUR,
        });
      }
      const uncovered = hoursOf(stays)
        .map(instant)
        .filter(at => chosen?.every(({ from, to }) => at < from || at >= to));
      expect(uncovered).toEqual([]);
    }),
    { seed: 2027, numRuns: 500 },
  );
});

test('at the same price, one long vignette is preferred to two short ones', () => {
  const day = { validity: { kind: 'days', count: 1 }, amount: 5 } as const;
  const week = { validity: { kind: 'days', count: 7 }, amount: 10 } as const;

  const chosen = cheapestCover(
    COUNTRY,
    () => [day, week].map(one => ({ ...one, noticeDays: 0 })),
    [{ from: MONDAY_5_JULY, to: MONDAY_5_JULY + 2 * DAY }],
    MONDAY_5_JULY,
  );

  expect(chosen).toMatchObject([{ product: week }]);
});
