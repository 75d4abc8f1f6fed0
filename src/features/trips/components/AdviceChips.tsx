import type { Country } from '@kervan/domain/countries';
import {
  cheaperCorridor,
  type CheaperCorridor,
} from '@kervan/domain/trips/corridors';
import type { WayPlan } from '@kervan/domain/trips/plan';
import { Button } from '../../../shared/components/Button';
import { useWords, type Words } from '../../../shared/hooks/useWords';
import { roughDuration } from '../../borders/utils/waitWords';
import type { Alternatives } from '../hooks/useAlternatives';

function cheaperWords(
  { via, savedEur, longerMin }: CheaperCorridor,
  { t, format }: Words,
): string {
  return t(longerMin >= 1 ? 'trips.cheaperButLonger' : 'trips.cheaper', {
    via: via.map(format.country).join(', '),
    amount: format.money(savedEur, { digits: 0 }),
    duration: format.duration(longerMin),
  });
}

interface Props extends Alternatives {
  clock: Country;
  onTake(changes: Partial<WayPlan>): void;
}

/** A chip each for a better hour, a better day and a cheaper corridor, where there is one. */
export function AdviceChips({ departures, corridors, clock, onTake }: Props) {
  const words = useWords();
  const { t, format } = words;
  const cheaper = cheaperCorridor(corridors);
  return (
    <>
      {departures.map(({ kind, departureAt, savedMin }) => (
        <Button
          key={kind}
          kind="secondary"
          icon="clock-fast"
          label={t('trips.betterDeparture', {
            when:
              kind === 'day'
                ? format.day(departureAt, clock)
                : format.dayAndTime(departureAt, clock),
            duration: roughDuration(words, savedMin),
          })}
          onPress={() => onTake({ departureAt })}
        />
      ))}
      {cheaper && (
        <Button
          kind="secondary"
          icon="cash-multiple"
          label={cheaperWords(cheaper, words)}
          onPress={() => onTake(cheaper.steering)}
        />
      )}
    </>
  );
}
