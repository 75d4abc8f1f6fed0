import { useState } from 'react';
import type { VehicleClass } from '@kervan/domain/vehicle';
import { RowsCard } from '../../../../shared/components/Card';
import { Icon } from '../../../../shared/components/Icon';
import { ListRow } from '../../../../shared/components/ListRow';
import { VEHICLE_ICONS } from '../../../../shared/constants/vehicleIcons';
import { useWords } from '../../../../shared/hooks/useWords';
import { usePlanner } from '../../../../store/planner';
import { tripName } from '../../utils/adviceWords';
import { TripForm } from './TripForm';

interface Props {
  vehicleClass: VehicleClass;
  /** The places must change before there can be a route. */
  unroutable: boolean;
}

/** The form, which folds to one line once the trip has both ends. */
export function TripPanel({ vehicleClass, unroutable }: Props) {
  const { t } = useWords();
  const [editing, setEditing] = useState(false);
  const { origin, destination, stops } = usePlanner();
  if (!origin || !destination || unroutable) {
    return <TripForm />;
  }
  if (editing) {
    return <TripForm onDone={() => setEditing(false)} />;
  }
  const trip = tripName({ origin, destination });
  return (
    <RowsCard>
      <ListRow
        icon={VEHICLE_ICONS[vehicleClass]}
        title={trip}
        detail={
          stops.length > 0
            ? t('routes.stops', { count: stops.length })
            : undefined
        }
        aria-label={t('routes.edit', { trip })}
        end={<Icon name="pencil-outline" tone="accent" />}
        onPress={() => setEditing(true)}
      />
    </RowsCard>
  );
}
