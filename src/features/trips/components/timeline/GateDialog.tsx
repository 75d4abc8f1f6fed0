import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Country } from '@kervan/domain/countries';
import type { GateChoice } from '@kervan/domain/routes/alternatives';
import { gateChoices, gateIdsWith } from '@kervan/domain/trips/gates';
import type { Itinerary } from '@kervan/domain/trips/itinerary';
import { laneOf } from '@kervan/domain/vehicle';
import { Dialog } from '../../../../shared/components/Dialog';
import { Column } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { PassportSwitch } from '../../../borders/components/PassportSwitch';
import { directionText } from '../../../borders/utils/waitWords';
import { obstacleWords, waitWords } from '../../utils/planWords';
import { RadioRow } from '../RadioRow';

function ChoiceDetails({
  choice,
  itinerary,
}: {
  choice: GateChoice;
  itinerary: Itinerary;
}) {
  const words = useWords();
  const { t, format } = words;
  const { gate, direction, wait, obstacle } = choice.visit;
  if (obstacle) {
    const lane = laneOf(itinerary.course.traveller.vehicleClass);
    return <Text tone="bad">{obstacleWords(gate, lane, obstacle, words)}</Text>;
  }
  const longerMin = Math.round(choice.totalMin - itinerary.route.totalMin);
  return (
    <>
      {longerMin !== 0 && (
        <Text tone={longerMin > 0 ? 'warn' : 'good'}>
          {t(longerMin > 0 ? 'trips.gate.longer' : 'trips.gate.shorter', {
            duration: format.duration(Math.abs(longerMin)),
          })}
        </Text>
      )}
      <Text
        variant="bodySmall"
        tone="neutral"
      >{`${directionText(words, gate, direction)}\n${waitWords(wait, words)}`}</Text>
    </>
  );
}

interface Props {
  itinerary: Itinerary;
  into: Country;
  onChoose(gateIds: string[]): void;
  onDismiss(): void;
}

/** Every gate into a country, with what it does to the whole way. */
export function GateDialog({ itinerary, into, onChoose, onDismiss }: Props) {
  const { t, format } = useWords();
  const choices = useMemo(
    () =>
      gateChoices(itinerary).find(border => border.into === into)?.choices ??
      [],
    [itinerary, into],
  );
  const { chosenGateIds } = itinerary;
  const chosenElsewhere = chosenGateIds.filter(
    id => !choices.some(({ visit }) => visit.gate.id === id),
  );

  return (
    <Dialog
      title={t('trips.gate.title', { country: format.country(into) })}
      onDismiss={onDismiss}
    >
      <Column gap="none" style={styles.rows}>
        <RadioRow
          title={t('trips.gate.automatic')}
          chosen={chosenElsewhere.length === chosenGateIds.length}
          onPress={() => onChoose(chosenElsewhere)}
        >
          <Text variant="bodySmall" tone="neutral">
            {t('trips.gate.automaticDetail')}
          </Text>
        </RadioRow>
        {choices.map(choice => {
          const { id, name } = choice.visit.gate;
          return (
            <RadioRow
              key={id}
              title={name}
              chosen={chosenGateIds.includes(id)}
              onPress={() => onChoose(gateIdsWith(id, itinerary))}
            >
              <ChoiceDetails choice={choice} itinerary={itinerary} />
            </RadioRow>
          );
        })}
        {choices.some(({ visit }) => visit.gate.passportLimited) && (
          <PassportSwitch />
        )}
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });
