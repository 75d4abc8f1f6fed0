import type { ArrivalEvent, DepartureEvent } from '@kervan/domain/trips/events';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { HaltRow } from './Step';

interface Props<Times> {
  label: string;
  /** Null until the roads are known. */
  times: Times | null;
}

export function DepartureStep({ label, times }: Props<DepartureEvent>) {
  const { format } = useWords();
  return (
    <HaltRow
      edge="first"
      icon="steering"
      when={times && format.dayAndTime(times.at, times.country)}
      title={label}
    />
  );
}

export function ArrivalStep({ label, times }: Props<ArrivalEvent>) {
  const { t, format } = useWords();
  return (
    <HaltRow
      edge="last"
      icon="flag-checkered"
      when={times && format.dayAndTime(times.at, times.country)}
      title={label}
    >
      {times && times.latestAt > times.at && (
        <Text variant="bodySmall" tone="neutral">
          {t('trips.latestArrival', {
            time: format.dayAndTime(times.latestAt, times.country),
          })}
        </Text>
      )}
    </HaltRow>
  );
}
