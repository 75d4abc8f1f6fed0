import type { Gate } from '@kervan/domain/gates/gate';
import { RowsCard } from '../../../../shared/components/Card';
import { ListRow } from '../../../../shared/components/ListRow';
import { useWords } from '../../../../shared/hooks/useWords';

const clockHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

export function GateFacts({ gate }: { gate: Gate }) {
  const { t, format } = useWords();
  const hours = gate.hours?.map(({ weekdays, from, to }) => {
    const days =
      weekdays.length === 7
        ? t('borders.daily')
        : weekdays.map(format.weekday).join(', ');
    return `${days}: ${clockHour(from)}–${clockHour(to)}`;
  });
  return (
    <RowsCard>
      <ListRow
        icon="clock-outline"
        title={t('borders.hours')}
        detail={hours?.join('\n') ?? t('borders.alwaysOpen')}
      />
      <ListRow
        icon="car-multiple"
        title={t('borders.vehicles')}
        detail={gate.vehicleClasses
          .map(lane => t(`vehicleClass.${lane}`))
          .join(', ')}
      />
      {!gate.controlled && (
        <ListRow icon="passport" title={t('borders.noPassportControl')} />
      )}
    </RowsCard>
  );
}
