import { useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { Text } from '../../../shared/components/Text';
import { VEHICLE_ICONS } from '../../../shared/constants/vehicleIcons';
import { useWords } from '../../../shared/hooks/useWords';
import { setPreferences, useSettings } from '../../../store/settings';
import { VehicleClassChoice } from '../../account/components/VehicleEditor';

/** Shows the remembered vehicle class, and changes it. */
export function VehicleButton() {
  const { t } = useWords();
  const [choosing, setChoosing] = useState(false);
  const vehicle = useSettings(settings => settings.vehicle);
  return (
    <>
      <Button
        kind="secondary"
        fill
        icon={VEHICLE_ICONS[vehicle.vehicleClass]}
        label={t(`vehicleClass.${vehicle.vehicleClass}`)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog
          title={t('borders.yourVehicle')}
          onDismiss={() => setChoosing(false)}
        >
          <VehicleClassChoice
            vehicle={vehicle}
            onChange={changed => {
              setPreferences({ vehicle: changed });
              setChoosing(false);
            }}
          />
          <Text tone="neutral">{t('borders.carLane')}</Text>
        </Dialog>
      )}
    </>
  );
}
