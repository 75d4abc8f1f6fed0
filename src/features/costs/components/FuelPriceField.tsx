import { useState } from 'react';
import { MAX_FUEL_EUR, ownFuelPriceSchema } from '@kervan/domain/costs/budget';
import type { Country } from '@kervan/domain/countries';
import { parseDecimal } from '@kervan/domain/input/decimal';
import type { FuelType } from '@kervan/domain/vehicle';
import { TextField } from '../../../shared/components/TextField';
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
  // The typed text shows until the price is changed by other means.
  const [typed, setTyped] = useState('');
  const given = value === null ? '' : format.number(value, 3);
  const shown = priceIn(typed) === value ? typed : given;
  const wrong = shown.trim() !== '' && value === null;
  return (
    <TextField
      label={t(`costs.ownPrice.${unitOf(fuelType)}`, {
        where: country
          ? t(`costs.in.${country}`)
          : t('costs.ownPrice.everywhere'),
      })}
      hint={t('costs.ownPrice.hint')}
      error={
        wrong
          ? t('costs.ownPrice.invalid', {
              most: format.money(MAX_FUEL_EUR, { digits: 0 }),
            })
          : undefined
      }
      inputMode="decimal"
      value={shown}
      onChangeText={text => {
        setTyped(text);
        onChange(priceIn(text));
      }}
    />
  );
}
