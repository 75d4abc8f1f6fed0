import type { Way } from '@kervan/domain/costs/trip';
import { clockOf, type CompleteDraft } from '@kervan/domain/trips/draft';
import type { Itinerary } from '@kervan/domain/trips/itinerary';
import { changeWay, type WayPlan } from '@kervan/domain/trips/plan';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useWords } from '../../../shared/hooks/useWords';
import type { WorkedOut } from '../../costs/hooks/useWorkedOut';
import { useAlternatives } from '../hooks/useAlternatives';
import { AdviceChips } from './AdviceChips';
import { Corridors } from './Corridors';
import { RoadsNotice } from './RoadsNotice';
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
export function WaySection({ plan, way, workedOut, onChange }: Props) {
  const { itineraries, roads } = workedOut;
  const itinerary = itineraries?.[way] ?? null;
  const alternatives = useAlternatives(plan, way, workedOut);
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
      <AdviceChips
        {...alternatives}
        clock={clockOf(plan, way)}
        onTake={change}
      />
      <Timeline
        plan={plan}
        way={way}
        itinerary={itinerary}
        loading={roads.loading}
        onChange={change}
      />
      <Corridors way={way} choices={alternatives.corridors} onSwitch={change} />
      {itinerary && <WayWeather itinerary={itinerary} />}
    </>
  );
}
