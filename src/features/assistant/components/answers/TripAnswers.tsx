import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import {
  WEEKS_AWAY,
  type AnsweredTrip,
  type AnswerOf,
} from '@kervan/domain/assistant/answer';
import type { Place } from '@kervan/domain/geo';
import { Button } from '../../../../shared/components/Button';
import { Card } from '../../../../shared/components/Card';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { Column } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useLocate } from '../../../../shared/hooks/useLocate';
import { useWords } from '../../../../shared/hooks/useWords';
import { openInPlanner } from '../../../../store/planner';
import { CostBar } from '../../../costs/components/CostBar';
import { PricedItem } from '../../../costs/components/PricedItem';
import { unitOf } from '../../../costs/utils/lineWords';
import { headlineWords } from '../../../costs/utils/totalWords';
import { adviceText, waitText } from '../../../routes/utils/adviceWords';
import { totalsWords, vignettesWords } from '../../utils/answerWords';

/** Names the trip that was understood, and opens it in the planner. */
function TripCard({
  trip,
  children,
}: PropsWithChildren<{ trip: AnsweredTrip }>) {
  const { t } = useWords();
  const navigation = useNavigation();
  const locating = useLocate();
  const here = { label: t('routes.search.myLocation') };
  const places = [trip.origin ?? here, ...trip.stops, trip.destination];

  function openFrom(origin: Place) {
    openInPlanner({ ...trip, origin });
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }
  const open = () =>
    trip.origin
      ? openFrom(trip.origin)
      : locating.mutate(undefined, {
          onSuccess: fix => openFrom({ ...fix, ...here }),
        });

  return (
    <Card>
      <Text variant="titleSmall" tone="neutral">
        {places.map(({ label }) => label).join(' → ')}
      </Text>
      {children}
      <FailureNotice error={locating.error} />
      <Button
        kind="secondary"
        icon="map-outline"
        label={t('assistant.openRoute')}
        busy={locating.isPending}
        onPress={open}
      />
    </Card>
  );
}

export function RouteAnswer({ answer }: { answer: AnswerOf<'route'> }) {
  const words = useWords();
  const { t, format } = words;
  const { trip, departAt, advice } = answer;
  const { visits } = advice.best;
  const { headline, why } = adviceText(words, {
    ...advice,
    visits,
    keptGateIds: trip.gateIds,
  });
  const notes = [
    departAt === null
      ? t('assistant.leavingNow')
      : t('assistant.leavingAt', { time: format.dayAndTime(departAt) }),
    advice.lookAgainAt.length > 0 && t('routes.advice.lookAgain'),
  ];
  return (
    <TripCard trip={trip}>
      <Text variant="headlineSmall" maxFontSizeMultiplier={1.3}>
        {totalsWords(answer, words)}
      </Text>
      {visits.map(({ gate, wait }, index) => (
        <PricedItem
          key={index}
          name={`${gate.name} · ${t(`borders.kind.${wait.kind}`)}`}
          amount={waitText(words, wait)}
        />
      ))}
      <Column gap="none">
        <Text variant="titleMedium">{headline}</Text>
        {why ? <Text tone="neutral">{why}</Text> : null}
      </Column>
      <Text variant="bodySmall" tone="neutral">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </TripCard>
  );
}

export function TripCostAnswer({ answer }: { answer: AnswerOf<'tripCost'> }) {
  const words = useWords();
  const { t, format } = words;
  const { trip, cost, vehicle, bothWays } = answer;
  const vignettes = vignettesWords(answer, words);
  const assumed = t('assistant.costAssumes', {
    vehicle: t(`vehicleClass.${vehicle.vehicleClass}`),
    fuel: t(`fuelType.${vehicle.fuelType}`),
    consumption: `${format.number(vehicle.consumption, 1)} ${unitOf(vehicle.fuelType)}`,
  });
  return (
    <TripCard trip={trip}>
      <Column gap="none">
        <Text variant="headlineLarge" maxFontSizeMultiplier={1.2}>
          {headlineWords(cost, words)}
        </Text>
        <Text tone="neutral">
          {bothWays
            ? t('assistant.bothWays', { weeks: WEEKS_AWAY })
            : t('costs.oneWay')}
        </Text>
      </Column>
      <CostBar cost={cost} />
      {vignettes !== null && <Text>{vignettes}</Text>}
      <Text variant="bodySmall" tone="neutral">
        {assumed}
      </Text>
    </TripCard>
  );
}
