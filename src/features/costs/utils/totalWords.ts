// A trip's cost in words, for the screens, a shared plan and the assistant.
import type { FillUp } from '@kervan/domain/costs/fuel';
import type { CostLine } from '@kervan/domain/costs/line';
import {
  headlineOf,
  type Subtotal,
  type TripCost,
} from '@kervan/domain/costs/tripCost';
import type { FuelType } from '@kervan/domain/vehicle';
import type { Words } from '../../../shared/hooks/useWords';
import { lineTitle, unitOf } from './lineWords';

/** "about €1,045", or "at least €985". */
export function headlineWords(
  { totalEur: eur, complete }: Pick<TripCost, 'totalEur' | 'complete'>,
  { t, format }: Words,
): string {
  const amount = format.money(headlineOf({ eur, complete }), { digits: 0 });
  return complete
    ? t('costs.about', { amount })
    : t('costs.atLeast', { amount });
}

/** Names each missing price once; null if there is none. */
export function missingWords(cost: TripCost, words: Words): string | null {
  const named = (line: CostLine) =>
    line.country && line.kind !== 'night'
      ? `${lineTitle(line, words)} (${words.format.country(line.country)})`
      : lineTitle(line, words);
  const list = [...new Set(cost.missing.map(named))].join(', ');
  return cost.complete ? null : words.t('costs.missing', { list });
}

/** To the cent, or in whole euros. Where nothing is known it is never "€0". */
export function subtotalWords(
  { eur, complete }: Subtotal,
  { t, format }: Words,
  digits: 0 | 2 = 2,
): string {
  if (complete) {
    return format.money(eur, { digits });
  }
  const least = digits === 0 ? Math.floor(eur) : eur;
  return least === 0
    ? t('costs.priceMissing')
    : t('costs.atLeast', { amount: format.money(least, { digits }) });
}

/** Each way and per person, where they differ from the total. */
export function sharesWords(
  { byWay: { out, back }, perPersonEur, complete }: TripCost,
  people: number,
  words: Words,
): { label: string; amount: string }[] {
  const { t } = words;
  const share = (label: string, subtotal: Subtotal) => ({
    label,
    amount: subtotalWords(subtotal, words, 0),
  });
  const ways = back
    ? [share(t('costs.way.out'), out), share(t('costs.way.back'), back)]
    : [];
  return people > 1
    ? [...ways, share(t('costs.perPerson'), { eur: perPersonEur, complete })]
    : ways;
}

/** Where the money goes: "Fuel €702, Vignettes €58, Tolls €171". */
export function kindsWords(
  { byKind }: Pick<TripCost, 'byKind'>,
  words: Words,
): string {
  return byKind
    .map(
      share =>
        `${words.t(`costs.kind.${share.kind}`)} ${subtotalWords(share, words, 0)}`,
    )
    .join(', ');
}

export function fillUpWords(
  { country, next, savesEur }: FillUp,
  fuelType: FuelType,
  { t, format }: Words,
): string {
  return t(`costs.fillUp.${unitOf(fuelType)}`, {
    here: t(`costs.in.${country}`),
    there: t(`costs.in.${next}`),
    saving: format.money(savesEur),
  });
}
