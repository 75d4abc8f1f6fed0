import { StyleSheet } from 'react-native';
import {
  REPORT_COUNTS_FOR,
  type Estimate,
  type Figure,
} from '@kervan/domain/waits/estimate';
import { Icon } from '../../../../shared/components/Icon';
import { Column, Row } from '../../../../shared/components/Layout';
import { Notice } from '../../../../shared/components/Notice';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { rangeText } from '../../utils/waitWords';
import { SOURCE_ICONS, SourceAndAge, WaitFigure } from '../WaitFigure';

const CONFIDENCE_LOOKS = {
  high: { tone: 'good', icon: 'signal-cellular-3' },
  medium: { tone: 'neutral', icon: 'signal-cellular-2' },
  low: { tone: 'warn', icon: 'signal-cellular-1' },
} as const;

/** What most needs saying about how sure the estimate is. */
function mainReason(estimate: Estimate, now: number) {
  if (estimate.sourcesDisagree) {
    return 'disagree';
  }
  if (estimate.lowerBound) {
    return 'stillWaiting';
  }
  if (estimate.remoteOnly) {
    return 'remoteOnly';
  }
  if (now - estimate.updatedAt > REPORT_COUNTS_FOR) {
    return 'old';
  }
  return estimate.sampleCount === 1 && !estimate.measured
    ? 'oneReport'
    : estimate.confidence;
}

function SourceFigure({
  source,
  figure,
  now,
}: {
  source: 'measured' | 'community';
  figure: Figure | null;
  now: number;
}) {
  const { t, format } = useWords();
  return (
    <Column gap="none" fill accessible>
      <Row gap="xs">
        <Icon name={SOURCE_ICONS[source]} size={16} />
        <Text variant="labelMedium" tone="neutral">
          {t(`borders.source.${source}`)}
        </Text>
      </Row>
      <Text variant="titleLarge">
        {figure ? format.duration(figure.minutes) : '–'}
      </Text>
      <Text variant="bodySmall" tone="neutral">
        {figure
          ? `${t(`borders.count.${source}`, { count: figure.count })} · ${format.age(figure.updatedAt, now)}`
          : t('borders.noneLately')}
      </Text>
    </Column>
  );
}

export function LiveWait({
  estimate,
  now,
}: {
  estimate: Estimate;
  now: number;
}) {
  const words = useWords();
  const { t } = words;
  const { confidence } = estimate;
  return (
    <>
      <WaitFigure estimate={estimate} large />
      <Text variant="titleMedium">
        {t('borders.likely', { range: rangeText(words, estimate) })}
      </Text>
      <Row wrap>
        <SourceAndAge estimate={estimate} now={now} />
      </Row>
      <Notice
        {...CONFIDENCE_LOOKS[confidence]}
        text={`${t(`borders.confidence.${confidence}`)}. ${t(`borders.because.${mainReason(estimate, now)}`)}`}
      />
      <Row style={styles.sources}>
        <SourceFigure source="measured" figure={estimate.measured} now={now} />
        <SourceFigure
          source="community"
          figure={estimate.community}
          now={now}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ sources: { alignItems: 'flex-start' } });
