// The cheapest set of vignettes that covers every stay in one country.
//
// Some vignette must cover the first uncovered moment, and starting it as late
// as possible never hurts. That leaves one choice at each step, the product,
// and what is left to cover depends only on when that product runs out.
import type { Country } from '../countries';
import { startOfLocalDay } from '../time/localTime';
import { toCents } from './money';
import type { VignetteProduct } from './tariff';
import { expiryOf, startOf, type Period } from './validity';

interface ChosenVignette extends Period {
  product: VignetteProduct;
}

interface Cover {
  cents: number;
  picks: { product: VignetteProduct; neededAt: number; to: number }[];
}

/** At the same price, fewer vignettes are less to buy and to get wrong. */
function isBetter(cover: Cover, other: Cover | null): boolean {
  return (
    other === null ||
    cover.cents < other.cents ||
    (cover.cents === other.cents && cover.picks.length < other.picks.length)
  );
}

/** Null when the products that can be had in time leave a gap. */
export function cheapestCover(
  country: Country,
  productsFor: (neededAt: number) => VignetteProduct[],
  stays: Period[],
  boughtAt: number,
): ChosenVignette[] | null {
  const inOrder = [...stays].sort((a, b) => a.from - b.from);
  const known = new Map<number, Cover | null>();

  function coverAfter(coveredTo: number): Cover | null {
    const next = inOrder.find(stay => stay.to > coveredTo);
    if (!next) {
      return { cents: 0, picks: [] };
    }
    const neededAt = Math.max(next.from, coveredTo);
    if (!known.has(neededAt)) {
      known.set(neededAt, coverFrom(neededAt));
    }
    return known.get(neededAt) ?? null;
  }

  function coverFrom(neededAt: number): Cover | null {
    let best: Cover | null = null;
    for (const product of productsFor(neededAt)) {
      const earliest = startOfLocalDay(country, boughtAt, product.noticeDays);
      const cents = toCents(product.amount);
      if (neededAt < earliest || (best && cents > best.cents)) {
        continue;
      }
      const to = expiryOf(product.validity, country, neededAt);
      const rest = to === null ? null : coverAfter(to);
      if (to !== null && rest) {
        const cover = {
          cents: cents + rest.cents,
          picks: [{ product, neededAt, to }].concat(rest.picks),
        };
        best = isBetter(cover, best) ? cover : best;
      }
    }
    return best;
  }

  const cheapest = coverAfter(-Infinity);
  return (
    cheapest &&
    cheapest.picks.map(({ product, neededAt, to }) => ({
      product,
      from: startOf(product.validity, country, neededAt),
      to,
    }))
  );
}
