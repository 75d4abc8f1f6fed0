import type { Purchase } from '@kervan/domain/costs/purchases';
import type { Words } from '../../../shared/hooks/useWords';
import { lineAmount, lineTitle, periodWords, priceWords } from './lineWords';

/** "Austria: 10-day vignette". */
export function purchaseTitle(purchase: Purchase, words: Words): string {
  const item =
    purchase.kind === 'hgs'
      ? words.t('costs.buy.hgs')
      : lineTitle(purchase.line, words);
  return `${words.format.country(purchase.country)}: ${item}`;
}

/** For when and for how much, then any limit on when it can be bought. */
export function purchaseDetails(purchase: Purchase, words: Words): string[] {
  const { t, format } = words;
  if (purchase.kind === 'hgs') {
    const { loadTry, complete } = purchase;
    const amount = priceWords(loadTry, 'TRY', words);
    const load = complete ? amount : t('costs.atLeast', { amount });
    return [
      loadTry > 0
        ? t('costs.buy.load', { amount: load })
        : t('costs.priceMissing'),
      t('costs.buy.hgsWhere'),
    ];
  }
  const { country, vignette, line } = purchase;
  const { onSaleFrom, buyBy } = vignette;
  return [
    `${periodWords(vignette, country, words)} · ${lineAmount(line, words)}`,
    onSaleFrom !== null &&
      t('costs.buy.onSaleFrom', { day: format.day(onSaleFrom, country) }),
    buyBy !== null && t('costs.buy.by', { day: format.day(buyBy, country) }),
  ].filter(detail => detail !== false);
}
