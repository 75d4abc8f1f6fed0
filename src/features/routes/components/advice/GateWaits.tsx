import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { sidesOf } from '@kervan/domain/gates/gate';
import { isFarAway } from '@kervan/domain/routes/advice';
import type { GateVisit } from '@kervan/domain/routes/scoring';
import { HOUR } from '@kervan/domain/time/units';
import { laneOf } from '@kervan/domain/vehicle';
import { RowsCard } from '../../../../shared/components/Card';
import { CountryOval } from '../../../../shared/components/CountryOval';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { useSettings } from '../../../../store/settings';
import type { GateConditions } from '../../hooks/useGateConditions';
import {
  basisText,
  toneOfExpected,
  turnedAwayText,
  waitText,
} from '../../utils/adviceWords';

function GateWait({
  visit,
  conditions,
}: {
  visit: GateVisit;
  conditions: GateConditions;
}) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { gate, direction, wait, waitOnArrival, arriveAt, obstacle } = visit;
  const { now, traveller } = conditions;

  function openGate() {
    useSettings.setState({ direction });
    navigation.navigate('BorderDetail', { gateId: gate.id });
  }

  return (
    <TouchableRipple role="button" onPress={openGate}>
      <Row gap="md" style={styles.row}>
        <CountryOval country={sidesOf(gate, direction).to} />
        <Column gap="none" fill>
          <Row wrap gap="none" style={styles.heading}>
            <Text variant="titleMedium">{gate.name}</Text>
            <Text variant="titleMedium" tone={toneOfExpected(wait)}>
              {waitText(words, wait)}
            </Text>
          </Row>
          <Text variant="bodySmall" tone="neutral">
            {basisText(words, wait)}
          </Text>
          {isFarAway(visit, now) && (
            <Text variant="bodySmall" tone="neutral">
              {t('routes.advice.onArrival', {
                hours: Math.round((arriveAt - now) / HOUR),
                wait: waitText(words, waitOnArrival),
                kind: t(`borders.kind.${waitOnArrival.kind}`),
              })}
            </Text>
          )}
          {obstacle && (
            <Text variant="labelMedium" tone="bad">
              {turnedAwayText(
                words,
                gate,
                laneOf(traveller.vehicleClass),
                obstacle,
              )}
            </Text>
          )}
        </Column>
      </Row>
    </TouchableRipple>
  );
}

/** The gates of the route on the map, each with its wait. */
export function GateWaits({
  visits,
  conditions,
}: {
  visits: GateVisit[];
  conditions: GateConditions;
}) {
  if (visits.length === 0) {
    return null;
  }
  return (
    <RowsCard>
      {visits.map((visit, index) => (
        <GateWait key={index} visit={visit} conditions={conditions} />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
  heading: { justifyContent: 'space-between', columnGap: space.sm },
});
