import type { Way } from '@kervan/domain/costs/trip';
import { clockOf, type CompleteDraft } from '@kervan/domain/trips/draft';
import type { Itinerary } from '@kervan/domain/trips/itinerary';
import { changeWay, type WayPlan } from '@kervan/domain/trips/plan';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useWords } from '../../../shared/hooks/useWords';
import type { WorkedOut } from '../../costs/hooks/useWorkedOut';
import { Corridors } from './Corridors';
import { RoadsNotice } from './RoadsNotice';
import { DepartureAdvice } from './timeline/DepartureAdvice';
import { Timeline } from './timeline/Timeline';
import { WayWeather } from './WayWeather';

function GatesOffRoute({
  itinerary: { warnings, course },
  onForget,
}: {
  itinerary: Itinerary;
  onForget(): void;
}) {
  const { t } = useWords();
  const names = warnings
    .filter(warning => warning.kind === 'gateOffRoute')
    .map(
      ({ gateId }) =>
        course.gates.find(({ id }) => id === gateId)?.name ?? gateId,
    );
  if (names.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warn"
      icon="alert-outline"
      text={t('trips.warning.gateOffRoute', { gates: names.join(', ') })}
    >
      <Button kind="quiet" label={t('trips.understood')} onPress={onForget} />
    </Notice>
  );
}

interface Props {
  plan: CompleteDraft;
  way: Way;
  workedOut: WorkedOut;
  onChange(plan: CompleteDraft): void;
}

/** One way of the plan: its advice, its timeline, its other corridors and its weather. */
export function WaySection({
  plan,
  way,
  workedOut: { itineraries, prices, roads },
  onChange,
}: Props) {
  const itinerary = itineraries?.[way] ?? null;
  const change = (changes: Partial<WayPlan>) =>
    onChange(changeWay(plan, way, changes));
  return (
    <>
      <RoadsNotice error={roads.error} onRetry={roads.retry} />
      {itinerary && (
        <GatesOffRoute
          itinerary={itinerary}
          onForget={() => change({ gateIds: itinerary.chosenGateIds })}
        />
      )}
      {itineraries && (
        <DepartureAdvice
          itineraries={itineraries}
          way={way}
          clock={clockOf(plan, way)}
          onTake={departureAt => change({ departureAt })}
        />
      )}
      <Timeline
        plan={plan}
        way={way}
        itinerary={itinerary}
        loading={roads.loading}
        onChange={change}
      />
      {itineraries && prices && (
        <Corridors
          plan={plan}
          itineraries={itineraries}
          way={way}
          prices={prices}
          onSwitch={gateIds => change({ gateIds })}
        />
      )}
      {itinerary && <WayWeather itinerary={itinerary} />}
    </>
  );
}
