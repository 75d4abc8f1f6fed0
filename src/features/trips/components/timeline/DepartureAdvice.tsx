import { useDeferredValue, useMemo } from 'react';
import type { Way } from '@kervan/domain/costs/trip';
import type { Country } from '@kervan/domain/countries';
import { departureAdvice } from '@kervan/domain/trips/departureAdvice';
import type { Itineraries } from '@kervan/domain/trips/itinerary';
import { Button } from '../../../../shared/components/Button';
import { useWords } from '../../../../shared/hooks/useWords';
import { roughDuration } from '../../../borders/utils/waitWords';

interface Props {
  itineraries: Itineraries;
  way: Way;
  clock: Country;
  onTake(departureAt: number): void;
}

/** A chip for a better hour and one for a better day, where either saves time. */
export function DepartureAdvice({ itineraries, way, clock, onTake }: Props) {
  const words = useWords();
  // It drives the way some twenty times over, so the total is drawn first.
  const settled = useDeferredValue(itineraries);
  const advice = useMemo(
    () => departureAdvice(settled, way, Date.now()),
    [settled, way],
  );
  return advice.map(({ kind, departureAt, savedMin }) => (
    <Button
      key={kind}
      kind="secondary"
      icon="lightbulb-on-outline"
      label={words.t('trips.betterDeparture', {
        when:
          kind === 'day'
            ? words.format.day(departureAt, clock)
            : words.format.dayAndTime(departureAt, clock),
        duration: roughDuration(words, savedMin),
      })}
      onPress={() => onTake(departureAt)}
    />
  ));
}
