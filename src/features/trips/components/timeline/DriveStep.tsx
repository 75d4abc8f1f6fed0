import type { Drive } from '@kervan/domain/trips/drives';
import type { Place } from '@kervan/domain/geo';
import type { LongDay } from '@kervan/domain/trips/longDays';
import { Button } from '../../../../shared/components/Button';
import { Icon } from '../../../../shared/components/Icon';
import { Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import type { IconName } from '../../../../shared/types/icon';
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

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={14} />
      <Text variant="bodySmall" tone="neutral" fill>
        {text}
      </Text>
    </Row>
  );
}

export function DriveStep({
  drive: { leg, breaks, entries, longDay },
  onSleepIn,
}: NightOffer & { drive: Drive }) {
  const { t, format } = useWords();
  const entered = entries.map(
    ({ at, country }) => `${country}\u00a0${format.time(at, country)}`,
  );
  const times = breaks.map(({ at, country }) => format.time(at, country));
  return (
    <OnTheWay>
      <Detail
        icon="road-variant"
        text={`${format.km(leg.distanceKm)} · ${format.duration(leg.durationMin)}`}
      />
      {entered.length > 0 && (
        <Detail icon="flag-outline" text={entered.join(' · ')} />
      )}
      {times.length > 0 && (
        <Detail
          icon="coffee-outline"
          text={t('trips.breaks', {
            count: times.length,
            times: times.join(', '),
          })}
        />
      )}
      {longDay && <LongDayOffer day={longDay} onSleepIn={onSleepIn} />}
    </OnTheWay>
  );
}
