import { useState } from 'react';
import type { Vehicle } from '@kervan/domain/vehicle';
import { Dialog } from '../../../../shared/components/Dialog';
import { FieldButton } from '../../../../shared/components/FieldButton';
import { HeldInDialog } from '../../../../shared/components/HeldInDialog';
import { VEHICLE_ICONS } from '../../../../shared/constants/vehicleIcons';
import { useWords } from '../../../../shared/hooks/useWords';
import { VehicleEditor } from '../../../account/components/VehicleEditor';
import { vehicleWords } from '../../utils/vehicleWords';

interface Props {
  vehicle: Vehicle;
  onChange(vehicle: Vehicle): void;
}

export function VehicleField({ vehicle, onChange }: Props) {
  const words = useWords();
  const [editing, setEditing] = useState(false);
  const label = words.t('account.vehicle');
  return (
    <>
      <FieldButton
        icon={VEHICLE_ICONS[vehicle.vehicleClass]}
        label={label}
        value={vehicleWords(vehicle, words)}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <Dialog title={label} onDismiss={() => setEditing(false)}>
          <HeldInDialog initial={vehicle} onChange={onChange}>
            {(held, change) => (
              <VehicleEditor vehicle={held} onChange={change} />
            )}
          </HeldInDialog>
        </Dialog>
      )}
    </>
  );
}
