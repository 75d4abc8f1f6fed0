// What a cost line is called, and the arithmetic that it opens to.
import type {
  CostLine,
  LocalAmount,
  VignetteSum,
} from '@kervan/domain/costs/line';
import type { Currency } from '@kervan/domain/costs/tariff';
import type { Validity } from '@kervan/domain/costs/validity';
import type { Country } from '@kervan/domain/countries';
import type { FuelType } from '@kervan/domain/vehicle';
import type { Words } from '../../../shared/hooks/useWords';

export const unitOf = (fuelType: FuelType) => (fuelType === 'ev' ? 'kWh' : 'l');

/** A listed price, with as many decimals as it has: "€1.911", "€9.60", "HUF 6,900". */
export function priceWords(
  amount: number,
  currency: Currency,
  { format }: Words,
): string {
  const [, decimals = ''] = String(Number(amount.toFixed(4))).split('.');
  const whole = decimals === '' && currency !== 'EUR';
  const digits = whole ? 0 : Math.max(2, decimals.length);
  return format.money(amount, { currency, digits });
}

export function validityWords(validity: Validity | null, { t }: Words): string {
  if (!validity) {
    return t('costs.validity.unknown');
  }
  return 'count' in validity
    ? t(`costs.validity.${validity.kind}`, { count: validity.count })
    : t(`costs.validity.${validity.kind}`);
}

export function lineTitle({ arithmetic: sum }: CostLine, words: Words): string {
  const { t } = words;
  switch (sum.type) {
    case 'fuel':
      return t(`costs.fuel.${sum.fuelType}`);
    case 'vignette': {
      const vignette = validityWords(sum.validity, words);
      return sum.forTrailer
        ? t('costs.line.forTrailer', { vignette })
        : vignette;
    }
    case 'section':
      return sum.name;
    case 'distance':
      return t('costs.line.distance');
    case 'nights':
      return t('costs.line.nights', { count: sum.nights, place: sum.label });
    case 'extra':
      return sum.label;
    case 'noTariffs':
      return t('costs.line.noTariffs');
  }
}

export function lineAmount({ eur }: CostLine, { t, format }: Words): string {
  return eur === null ? t('costs.priceMissing') : format.money(eur);
}

/** On the country's own clock. A vignette that runs by the day needs no times. */
export function periodWords(
  { validity, from, to }: VignetteSum,
  country: Country | undefined,
  { format }: Words,
): string {
  const byTheHour = validity?.kind === 'hours' || validity?.kind === 'weekend';
  const moment = byTheHour ? format.dayAndTime : format.day;
  const first = moment(from, country);
  const last = moment(to - 1, country);
  if (validity?.kind === 'months' || validity?.kind === 'calendarYear') {
    return `${first} – ${format.date(to - 1, country)}`;
  }
  return first === last ? first : `${first} – ${last}`;
}

function sumWords(line: CostLine, words: Words): (string | false)[] {
  const { t, format } = words;
  const { arithmetic: sum, country, local } = line;
  const times = (factor: string, price: number | null, currency: Currency) =>
    price !== null && `${factor} × ${priceWords(price, currency, words)}`;
  const inEuros = (product: string | false) =>
    product && `${product} = ${lineAmount(line, words)}`;

  function toll(factor: string, price: number | null, percent: number) {
    const product = local && times(factor, price, local.currency);
    if (!product) {
      return false;
    }
    const gross = percent
      ? t('costs.line.withVat', { product, percent })
      : product;
    return `${gross} = ${priceWords(local.amount, local.currency, words)}`;
  }

  switch (sum.type) {
    case 'fuel': {
      const unit = unitOf(sum.fuelType);
      const quantity = `${format.number(sum.quantity, 2)}\u00a0${unit}`;
      const consumption = `${format.number(sum.consumption, 2)}\u00a0${unit}/100\u00a0km`;
      return [
        `${format.number(sum.km, 1)} km × ${consumption} = ${quantity}`,
        inEuros(times(quantity, sum.unitEur, 'EUR')),
      ];
    }
    case 'section': {
      const percent = format.number(sum.share * 100, 1);
      const share =
        sum.share < 1
          ? t('costs.line.share', { percent })
          : t('costs.line.once');
      return [toll(share, sum.fullAmount, sum.vatPercent)];
    }
    case 'distance':
      return [
        toll(`${format.number(sum.km, 1)} km`, sum.amountPerKm, sum.vatPercent),
      ];
    case 'vignette': {
      const period = periodWords(sum, country ?? undefined, words);
      return sum.validity
        ? [t('costs.line.valid', { period }), t('costs.line.cheapestCover')]
        : [t('costs.line.needed', { period })];
    }
    case 'nights':
      return [inEuros(times(String(sum.nights), sum.nightEur, 'EUR'))];
    default:
      return [];
  }
}

function exchangeWords(
  { amount, currency, perEur }: LocalAmount,
  words: Words,
): string {
  const price = priceWords(amount, currency, words);
  return perEur === null
    ? words.t('costs.line.noRate', { price })
    : words.t('costs.line.exchange', {
        price,
        rate: priceWords(perEur, currency, words),
      });
}

/** The steps from the trip to the line's amount, then its price in local money. */
export function arithmeticWords(line: CostLine, words: Words): string[] {
  const { local } = line;
  const foreign = local !== null && local.currency !== 'EUR';
  return [
    ...sumWords(line, words),
    foreign && exchangeWords(local, words),
  ].filter(step => step !== false);
}
