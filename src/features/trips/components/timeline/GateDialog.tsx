import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Country } from '@kervan/domain/countries';
import type { GateChoice } from '@kervan/domain/routes/alternatives';
import { gateChoices, gateIdsWith } from '@kervan/domain/trips/gates';
import type { Itinerary } from '@kervan/domain/trips/itinerary';
import { laneOf } from '@kervan/domain/vehicle';
import { Dialog } from '../../../../shared/components/Dialog';
import { Column } from '../../../../shared/components/Layout';
import { ListRow } from '../../../../shared/components/ListRow';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { PassportSwitch } from '../../../borders/components/PassportSwitch';
import { directionText } from '../../../borders/utils/waitWords';
import { obstacleWords, waitWords } from '../../utils/planWords';
import { RadioRow } from '../RadioRow';

const SHOWN_AT_FIRST = 4;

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
      {choice.option === itinerary.route.option && (
        <Text tone="accent">{t('trips.gate.current')}</Text>
      )}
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
      >{`${directionText(words, gate, direction)}\n${waitWords(wait, words).join(' · ')}`}</Text>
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
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? choices : choices.slice(0, SHOWN_AT_FIRST);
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
        {shown.map(choice => {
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
        {shown.length < choices.length && (
          <ListRow
            icon="chevron-down"
            tone="accent"
            end={false}
            title={t('borders.moreGates', {
              count: choices.length - shown.length,
            })}
            onPress={() => setUnfolded(true)}
          />
        )}
        {shown.some(({ visit }) => visit.gate.passportLimited) && (
          <PassportSwitch />
        )}
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });
