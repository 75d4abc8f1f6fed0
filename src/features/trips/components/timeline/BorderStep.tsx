import type { BorderEvent } from '@kervan/domain/trips/events';
import type { Itinerary } from '@kervan/domain/trips/itinerary';
import { warningsAt, type BorderWarning } from '@kervan/domain/trips/warnings';
import { laneOf, type Lane } from '@kervan/domain/vehicle';
import { Badge } from '../../../../shared/components/Badge';
import { Row } from '../../../../shared/components/Layout';
import { Notice } from '../../../../shared/components/Notice';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { directionText, toneOfWait } from '../../../borders/utils/waitWords';
import { obstacleWords, waitWords } from '../../utils/planWords';
import { HaltRow, OnTheWay } from './Step';

function WarningNotice({
  warning,
  lane,
}: {
  warning: BorderWarning;
  lane: Lane;
}) {
  const words = useWords();
  return warning.kind === 'obstacle' ? (
    <Notice
      tone="bad"
      icon="cancel"
      text={obstacleWords(warning.border.gate, lane, warning.obstacle, words)}
    />
  ) : (
    <Notice
      tone="warn"
      icon="alert-outline"
      text={words.t(`trips.warning.${warning.kind}`)}
    />
  );
}

interface Props {
  border: BorderEvent;
  itinerary: Itinerary;
  onPress(): void;
}

export function BorderStep({ border, itinerary, onPress }: Props) {
  const words = useWords();
  const { t, format } = words;
  const { gate, direction, wait, obstacle } = border;
  const chosen = itinerary.chosenGateIds.includes(gate.id);
  const [figure, grounds] = waitWords(wait, words);
  const tone = obstacle ? 'bad' : toneOfWait(wait.minutes);
  return (
    <>
      <HaltRow
        icon="boom-gate"
        tone={tone}
        when={format.dayAndTime(border.at, border.country)}
        title={gate.name}
        onPress={onPress}
      >
        <Row wrap gap="xs">
          <Badge
            tone={toneOfWait(wait.minutes)}
            icon="timer-sand"
            label={figure}
          />
          <Text>{grounds}</Text>
        </Row>
        <Text variant="bodySmall" tone="neutral">
          {directionText(words, gate, direction)} ·{' '}
          {chosen ? t('trips.gate.chosen') : t('trips.gate.suggested')}
        </Text>
      </HaltRow>
      {warningsAt(border).map(warning => (
        <OnTheWay key={warning.kind}>
          <WarningNotice
            warning={warning}
            lane={laneOf(itinerary.course.traveller.vehicleClass)}
          />
        </OnTheWay>
      ))}
    </>
  );
}
