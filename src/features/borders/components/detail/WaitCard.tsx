import type { Obstacle } from '@kervan/domain/gates/access';
import type { Gate } from '@kervan/domain/gates/gate';
import { currentEstimate } from '@kervan/domain/waits/gateEstimates';
import { expectedWait, type Outlook } from '@kervan/domain/waits/outlook';
import { Badge } from '../../../../shared/components/Badge';
import { Card } from '../../../../shared/components/Card';
import { Icon } from '../../../../shared/components/Icon';
import { Row } from '../../../../shared/components/Layout';
import { Notice } from '../../../../shared/components/Notice';
import { Text } from '../../../../shared/components/Text';
import { VEHICLE_ICONS } from '../../../../shared/constants/vehicleIcons';
import { useWords } from '../../../../shared/hooks/useWords';
import {
  allowanceCaveat,
  directionText,
  obstacleText,
  rangeText,
  roughDuration,
} from '../../utils/waitWords';
import { LiveWait } from './LiveWait';

export interface OutlookProps {
  outlook: Outlook & { gate: Gate };
  now: number;
}

interface Props extends OutlookProps {
  obstacle: Obstacle | null;
}

function WithoutData({ outlook, now }: OutlookProps) {
  const words = useWords();
  const { t } = words;
  const wait = expectedWait(outlook, now, now);
  const duration = roughDuration(words, wait.minutes);
  const caveat =
    wait.kind === 'allowance'
      ? allowanceCaveat(words, outlook.gate, outlook, now)
      : null;
  return (
    <>
      <Text variant="headlineMedium">{t('borders.noRecentData')}</Text>
      <Row wrap>
        <Badge tone="accent" label={t(`borders.kind.${wait.kind}`)} />
        <Text variant="titleLarge">{rangeText(words, wait)}</Text>
      </Row>
      <Text tone="neutral">
        {wait.kind === 'forecast'
          ? t('borders.forecastExplained', { duration })
          : t('borders.allowanceExplained', { duration })}
      </Text>
      {caveat !== null && <Notice tone="warn" text={caveat} />}
      <Text>{t('borders.invitation')}</Text>
    </>
  );
}

function Answer({ outlook, obstacle, now }: Props) {
  const words = useWords();
  const { gate, lane } = outlook;

  if (obstacle) {
    return (
      <>
        {obstacle.kind === 'closed' && (
          <Text variant="headlineLarge" tone="bad">
            {words.t('borders.closed')}
          </Text>
        )}
        <Text variant="titleLarge">
          {obstacleText(words, gate, lane, obstacle)}
        </Text>
      </>
    );
  }
  const estimate = currentEstimate(outlook.estimates, outlook, now);
  return estimate ? (
    <LiveWait estimate={estimate} now={now} />
  ) : (
    <WithoutData outlook={outlook} now={now} />
  );
}

/** The one figure for the driver's own direction and vehicle. */
export function WaitCard({ outlook, obstacle, now }: Props) {
  const words = useWords();
  const { gate, direction, lane } = outlook;
  return (
    <Card>
      <Row>
        <Icon name={VEHICLE_ICONS[lane]} />
        <Text variant="titleSmall" tone="neutral">
          {words.t(`vehicleClass.${lane}`)} ·{' '}
          {directionText(words, gate, direction)}
        </Text>
      </Row>
      <Answer outlook={outlook} obstacle={obstacle} now={now} />
    </Card>
  );
}
