import { StyleSheet } from 'react-native';
import type { AnswerOf, StopCard } from '@kervan/domain/assistant/answer';
import type { Place } from '@kervan/domain/geo';
import { Button } from '../../../../shared/components/Button';
import { RowsCard } from '../../../../shared/components/Card';
import { CountryOval } from '../../../../shared/components/CountryOval';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { RoutingNotice } from '../../../routes/components/RoutingNotice';
import { useAddStop } from '../../hooks/useAddStop';
import { stopDistance, stopName, stopsTitle } from '../../utils/answerWords';

function AddToRoute({ place }: { place: Place }) {
  const { t } = useWords();
  const { isOnRoute, add, showRoute, adding, error } = useAddStop(place);
  if (isOnRoute) {
    return (
      <Button
        kind="quiet"
        icon="check"
        label={t('assistant.stop.added')}
        onPress={showRoute}
      />
    );
  }
  return (
    <>
      <RoutingNotice error={error} />
      <Button
        kind="secondary"
        icon="plus"
        label={t('assistant.stop.add')}
        busy={adding}
        onPress={add}
      />
    </>
  );
}

function Stop({ stop, answer }: { stop: StopCard; answer: AnswerOf<'stops'> }) {
  const words = useWords();
  const label = stopName(stop, answer, words);
  const details = [
    words.t(`assistant.stop.${stop.is === 'town' ? 'town' : answer.amenity}`),
    stopDistance(stop, answer, words),
  ];
  return (
    <Column style={styles.part}>
      <Row gap="md">
        <CountryOval country={stop.country} />
        <Column gap="none" fill>
          <Text variant="titleLarge">{label}</Text>
          <Text tone="neutral">{details.filter(Boolean).join(' · ')}</Text>
        </Column>
      </Row>
      <AddToRoute place={{ ...stop.place, label }} />
    </Column>
  );
}

export function StopsAnswer({ answer }: { answer: AnswerOf<'stops'> }) {
  const words = useWords();
  const { t } = words;
  const { stops, amenity } = answer;
  return (
    <RowsCard>
      <Column gap="xs" style={styles.part}>
        <Text variant="titleMedium">{stopsTitle(answer, words)}</Text>
        {stops.length === 0 && (
          <Text tone="neutral">{t('assistant.stops.none')}</Text>
        )}
        {stops.some(stop => stop.is === 'town') && (
          <Text tone="neutral">{t(`assistant.townInstead.${amenity}`)}</Text>
        )}
      </Column>
      {stops.map((stop, index) => (
        <Stop key={index} stop={stop} answer={answer} />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
});
