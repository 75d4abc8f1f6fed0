import { MAX_FUEL_EUR, ownFuelPriceSchema } from '@kervan/domain/costs/budget';
import type { Country } from '@kervan/domain/countries';
import { parseDecimal } from '@kervan/domain/input/decimal';
import type { FuelType } from '@kervan/domain/vehicle';
import { NumberField } from '../../../shared/components/NumberField';
import { useWords } from '../../../shared/hooks/useWords';
import { unitOf } from '../utils/lineWords';

interface Props {
  fuelType: FuelType;
  /** Without one, the price is for every country. */
  country?: Country;
  value: number | null;
  /** Null while the field is empty or wrong: the listed price then applies. */
  onChange(eur: number | null): void;
}

const priceIn = (text: string) =>
  ownFuelPriceSchema.safeParse(parseDecimal(text.replace('€', ''))).data ??
  null;

export function FuelPriceField({ fuelType, country, value, onChange }: Props) {
  const { t, format } = useWords();
  return (
    <NumberField
      label={t(`costs.ownPrice.${unitOf(fuelType)}`, {
        where: country
          ? t(`costs.in.${country}`)
          : t('costs.ownPrice.everywhere'),
      })}
      hint={t('costs.ownPrice.hint')}
      whenInvalid={t('costs.ownPrice.invalid', {
        most: format.money(MAX_FUEL_EUR, { digits: 0 }),
      })}
      parse={priceIn}
      value={value}
      onChange={onChange}
    />
  );
}
