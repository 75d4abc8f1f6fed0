import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { AnswerOf } from '@kervan/domain/assistant/answer';
import type { GateWait } from '@kervan/domain/assistant/gateFacts';
import type { Lane } from '@kervan/domain/vehicle';
import { RowsCard } from '../../../../shared/components/Card';
import { Icon } from '../../../../shared/components/Icon';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useNow } from '../../../../shared/hooks/useNow';
import { useWords } from '../../../../shared/hooks/useWords';
import { useSettings } from '../../../../store/settings';
import { WaitFigure } from '../../../borders/components/WaitFigure';
import { directionText, rangeText } from '../../../borders/utils/waitWords';
import { leastBusyWords, waitWords } from '../../utils/answerWords';

interface RowProps {
  wait: GateWait;
  lane: Lane;
  alone: boolean;
}

function GateWaitRow({ wait, lane, alone }: RowProps) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { gate, direction, estimate, obstacle } = wait;
  const { figure, grounds } = waitWords(wait, lane, useNow(), words);
  const live = obstacle ? null : estimate;
  const shownFigure = live ? (
    <WaitFigure estimate={live} large={alone} />
  ) : (
    <Text
      variant={alone ? 'headlineSmall' : 'bodyMedium'}
      tone={obstacle ? 'bad' : undefined}
    >
      {figure}
    </Text>
  );

  function openGate() {
    useSettings.setState({ direction });
    navigation.navigate('BorderDetail', { gateId: gate.id });
  }

  return (
    <TouchableRipple role="button" onPress={openGate}>
      <Row style={styles.row}>
        <Column gap="none" fill>
          <Row wrap gap="none" style={styles.heading}>
            <Text variant="titleMedium">{gate.name}</Text>
            {!alone && shownFigure}
          </Row>
          {alone && shownFigure}
          {alone && live && (
            <Text>
              {t('assistant.likelyWait', { range: rangeText(words, live) })}
            </Text>
          )}
          <Text variant="bodySmall" tone="neutral">
            {t(`vehicleClass.${lane}`)} ·{' '}
            {directionText(words, gate, direction)}
          </Text>
          {grounds !== null && (
            <Text variant="bodySmall" tone="neutral">
              {grounds}
            </Text>
          )}
          {live?.confidence === 'low' && (
            <Text variant="bodySmall" tone="warn">
              {t('borders.confidence.low')}
            </Text>
          )}
          {gate.passportLimited && (
            <Text variant="bodySmall" tone="warn">
              {t('borders.passportLimited')}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </TouchableRipple>
  );
}

export function WaitsAnswer({ answer }: { answer: AnswerOf<'waits'> }) {
  const words = useWords();
  const { waits, lane } = answer;
  const leastBusy = leastBusyWords(answer, words);
  return (
    <RowsCard>
      {leastBusy !== null && (
        <Column gap="xs" style={styles.row}>
          <Text variant="titleLarge">{leastBusy}</Text>
          <Text tone="neutral">{words.t('assistant.detourNotCounted')}</Text>
        </Column>
      )}
      {waits.map(wait => (
        <GateWaitRow
          key={wait.gate.id}
          wait={wait}
          lane={lane}
          alone={waits.length === 1}
        />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
  heading: { justifyContent: 'space-between', columnGap: space.sm },
});
