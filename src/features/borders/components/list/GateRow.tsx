import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { obstacleAt } from '@kervan/domain/gates/access';
import type { Gate } from '@kervan/domain/gates/gate';
import {
  currentEstimate,
  type GateEstimates,
} from '@kervan/domain/waits/gateEstimates';
import { usualWait } from '@kervan/domain/waits/outlook';
import type { Patterns } from '@kervan/domain/waits/pattern';
import { Badge } from '../../../../shared/components/Badge';
import { Icon } from '../../../../shared/components/Icon';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { useSettings } from '../../../../store/settings';
import type { DetourWords } from '../../hooks/useDetours';
import { useTraveller } from '../../hooks/useTraveller';
import { obstacleText, roughDuration } from '../../utils/waitWords';
import { SourceAndAge, WaitFigure } from '../WaitFigure';
import { DetourLine } from './DetourLine';

// Plain values or unchanged objects, so that a new estimate redraws only its own row.
interface Props extends DetourWords {
  gate: Gate;
  estimates: GateEstimates | undefined;
  patterns: Patterns;
  now: number;
  /** The least busy mark's text, on the gate that has it. */
  mark: string | null;
}

function GateRowContent({
  gate,
  estimates,
  patterns,
  now,
  mark,
  ...detour
}: Props) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const traveller = useTraveller();
  const favourite = useSettings(({ favouriteGates }) =>
    favouriteGates.includes(gate.id),
  );

  // A passport limit is marked, but does not hide the wait.
  const obstacle = obstacleAt(
    gate,
    { ...traveller, passportsQualify: true },
    now,
  );
  const estimate = obstacle ? null : currentEstimate(estimates, traveller, now);
  const usual =
    obstacle || estimate
      ? null
      : usualWait({ ...traveller, gate, estimates, patterns }, now);

  return (
    <TouchableRipple
      role="button"
      style={styles.row}
      onPress={() => navigation.navigate('BorderDetail', { gateId: gate.id })}
    >
      <Column gap="xs">
        <Row wrap gap="none" style={styles.firstLine}>
          <Row wrap gap="none" style={styles.names}>
            {favourite && (
              <Icon
                name="star"
                size={18}
                tone="warn"
                label={t('borders.favourite')}
              />
            )}
            <Text variant="titleLarge">{gate.name}</Text>
            <Text variant="bodySmall" tone="neutral">
              {gate.otherName}
            </Text>
          </Row>
          {estimate && <WaitFigure estimate={estimate} />}
          {obstacle?.kind === 'closed' && (
            <Badge tone="bad" icon="boom-gate" label={t('borders.closed')} />
          )}
          {!estimate && !obstacle && (
            <Text tone="neutral" style={styles.noData}>
              {t('borders.noRecentData')}
            </Text>
          )}
        </Row>
        <Row wrap gap="xs" style={styles.facts}>
          {estimate && <SourceAndAge estimate={estimate} now={now} />}
          {estimate?.confidence === 'low' && (
            <Badge tone="warn" label={t('borders.confidence.low')} />
          )}
          {obstacle && (
            <Text variant="bodySmall" tone="neutral">
              {obstacleText(words, gate, traveller.lane, obstacle)}
            </Text>
          )}
          {usual && (
            <Text variant="bodySmall" tone="neutral">
              {t('borders.usually', {
                duration: roughDuration(words, usual.minutes),
              })}
            </Text>
          )}
          {gate.passportLimited && (
            <Badge icon="passport" label={t('borders.passportLimited')} />
          )}
        </Row>
        {mark !== null && (
          <Row>
            <Badge tone="good" icon="check-circle" label={mark} />
          </Row>
        )}
        {!obstacle && <DetourLine {...detour} />}
      </Column>
    </TouchableRipple>
  );
}

export const GateRow = memo(GateRowContent);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
  // A figure too long to stand beside the name moves under it.
  firstLine: { justifyContent: 'flex-end', columnGap: space.sm },
  names: { flexGrow: 1, flexBasis: '46%', columnGap: space.sm },
  facts: { columnGap: space.sm },
  noData: { maxWidth: '45%', textAlign: 'right' },
});
