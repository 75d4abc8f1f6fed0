import type { Way } from '@kervan/domain/costs/trip';
import type { Obstacle } from '@kervan/domain/gates/access';
import type { Gate } from '@kervan/domain/gates/gate';
import { clockOf, type Draft } from '@kervan/domain/trips/draft';
import type { Lane } from '@kervan/domain/vehicle';
import type { ExpectedWait } from '@kervan/domain/waits/expectedWait';
import type { Words } from '../../../shared/hooks/useWords';
import {
  obstacleText,
  rangeText,
  roughDuration,
} from '../../borders/utils/waitWords';
import { tripName } from '../../routes/utils/adviceWords';

/** "Köln → Kayseri". */
export function planTitle(
  { origin, destination }: Draft,
  { t }: Words,
): string {
  return origin && destination
    ? tripName({ origin, destination })
    : t('trips.unnamed');
}

/** "17 Jul 2027 – 21 Aug 2027". */
export function planDates(plan: Draft, { format }: Words): string {
  const dateOf = (way: Way) => {
    const wayPlan = plan[way];
    return wayPlan ? format.date(wayPlan.departureAt, clockOf(plan, way)) : [];
  };
  return [dateOf('out'), dateOf('back')].flat().join(' – ');
}

/** An allowance leads with its range, since its one figure is only for planning. */
export function waitWords(
  wait: ExpectedWait,
  words: Words,
): [figure: string, grounds: string] {
  const kind = words.t(`borders.kind.${wait.kind}`);
  const duration = roughDuration(words, wait.minutes);
  const range = rangeText(words, wait);
  return wait.kind === 'allowance'
    ? [range, `${kind} (${words.t('trips.planned', { duration })})`]
    : [duration, `${kind} (${range})`];
}

export function obstacleWords(
  gate: Gate,
  lane: Lane,
  obstacle: Obstacle,
  words: Words,
): string {
  const text = obstacleText(words, gate, lane, obstacle);
  return obstacle.kind === 'closed' && obstacle.opensAt !== null
    ? words.t('trips.warning.closed', { opening: text })
    : text;
}
