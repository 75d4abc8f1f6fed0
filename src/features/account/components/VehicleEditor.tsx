import { useState } from 'react';
import { parseDecimal } from '@kervan/domain/input/decimal';
import {
  consumptionRange,
  hasPlausibleConsumption,
} from '@kervan/domain/trips/consumption';
import {
  fuelTypeSchema,
  vehicleClassSchema,
  type Vehicle,
} from '@kervan/domain/vehicle';
import { Choice } from '../../../shared/components/Choice';
import { Column } from '../../../shared/components/Layout';
import { TextField } from '../../../shared/components/TextField';
import { VEHICLE_ICONS } from '../../../shared/constants/vehicleIcons';
import { useWords } from '../../../shared/hooks/useWords';

interface Props {
  vehicle: Vehicle;
  /** Called for every valid change. */
  onChange(vehicle: Vehicle): void;
}

/** A consumption that the driver typed stays, as long as it can still be true. */
function changeKind(vehicle: Vehicle, change: Partial<Vehicle>): Vehicle {
  const changed = { ...vehicle, ...change };
  const typed = vehicle.consumption !== consumptionRange(vehicle).typical;
  return typed && hasPlausibleConsumption(changed)
    ? changed
    : { ...changed, consumption: consumptionRange(changed).typical };
}

export function VehicleClassChoice({ vehicle, onChange }: Props) {
  const { t } = useWords();
  return (
    <Choice
      label={t('account.vehicle')}
      options={vehicleClassSchema.options.map(value => ({
        value,
        label: t(`vehicleClass.${value}`),
        icon: VEHICLE_ICONS[value],
      }))}
      value={vehicle.vehicleClass}
      onChange={vehicleClass => onChange(changeKind(vehicle, { vehicleClass }))}
    />
  );
}

function ConsumptionField({ vehicle, onChange }: Props) {
  const { t, format } = useWords();
  // The typed text shows until the consumption is changed by other means.
  const [typed, setTyped] = useState<{
    text: string;
    consumption: number;
  } | null>(null);
  const shown =
    typed?.consumption === vehicle.consumption
      ? typed.text
      : format.number(vehicle.consumption, 2);
  const withText = (text: string) => ({
    ...vehicle,
    consumption: parseDecimal(text) ?? 0,
  });
  const { min, max } = consumptionRange(vehicle);

  function type(text: string) {
    const changed = hasPlausibleConsumption(withText(text))
      ? withText(text)
      : vehicle;
    setTyped({ text, consumption: changed.consumption });
    onChange(changed);
  }

  return (
    <TextField
      label={
        vehicle.fuelType === 'ev'
          ? t('account.consumptionKwh')
          : t('account.consumptionLitres')
      }
      value={shown}
      onChangeText={type}
      error={
        hasPlausibleConsumption(withText(shown))
          ? undefined
          : t('account.consumptionInvalid', { least: min, most: max })
      }
      inputMode="decimal"
    />
  );
}

export function VehicleEditor({ vehicle, onChange }: Props) {
  const { t } = useWords();
  return (
    <Column gap="md">
      <VehicleClassChoice vehicle={vehicle} onChange={onChange} />
      <Choice
        label={t('account.fuel')}
        options={fuelTypeSchema.options.map(value => ({
          value,
          label: t(`fuelType.${value}`),
        }))}
        value={vehicle.fuelType}
        onChange={fuelType => onChange(changeKind(vehicle, { fuelType }))}
      />
      <ConsumptionField vehicle={vehicle} onChange={onChange} />
    </Column>
  );
}
