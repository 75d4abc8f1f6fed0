import type { Drive } from '@kervan/domain/trips/drives';
import type { Place } from '@kervan/domain/geo';
import type { LongDay } from '@kervan/domain/trips/longDays';
import { Button } from '../../../../shared/components/Button';
import { Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { roughDuration } from '../../../borders/utils/waitWords';
import { OnTheWay } from './Step';

interface NightOffer {
  /** Null when the plan has no room for another stop. */
  onSleepIn: ((town: Place, stopIndex: number) => void) | null;
}

function LongDayOffer({
  day: { drivingMin, town, stopIndex },
  onSleepIn,
}: NightOffer & { day: LongDay }) {
  const words = useWords();
  const { t } = words;
  return (
    <>
      <Text tone="warn">
        {t('trips.longDay', { duration: roughDuration(words, drivingMin) })}
      </Text>
      {town && onSleepIn && (
        <Row>
          <Button
            kind="secondary"
            icon="bed-outline"
            label={t('trips.sleepIn', { town: town.label })}
            onPress={() => onSleepIn(town, stopIndex)}
          />
        </Row>
      )}
    </>
  );
}

export function DriveStep({
  drive: { leg, breaks, entries, longDay },
  onSleepIn,
}: NightOffer & { drive: Drive }) {
  const words = useWords();
  const { t, format } = words;
  const details = [
    `${format.km(leg.distanceKm)} · ${format.duration(leg.durationMin)}`,
    entries
      .map(
        ({ at, country }) =>
          `${format.country(country)} ${format.time(at, country)}`,
      )
      .join(' · '),
    breaks.length > 0 &&
      t('trips.breaks', {
        count: breaks.length,
        times: breaks
          .map(({ at, country }) => format.time(at, country))
          .join(', '),
      }),
  ];
  return (
    <OnTheWay>
      <Text variant="bodySmall" tone="neutral">
        {details.filter(Boolean).join('\n')}
      </Text>
      {longDay && <LongDayOffer day={longDay} onSleepIn={onSleepIn} />}
    </OnTheWay>
  );
}
