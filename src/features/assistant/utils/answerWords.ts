// The pieces of an answer that are both shown and spoken.
import type { AnswerOf, StopCard } from '@kervan/domain/assistant/answer';
import type { GateWait } from '@kervan/domain/assistant/gateFacts';
import type { Lane } from '@kervan/domain/vehicle';
import type { Words } from '../../../shared/hooks/useWords';
import {
  estimateText,
  obstacleText,
  rangeText,
} from '../../borders/utils/waitWords';

/** The figure for a gate, and what it rests on. */
export function waitWords(
  { gate, at, estimate, wait, obstacle }: GateWait,
  lane: Lane,
  now: number,
  words: Words,
): { figure: string; grounds: string | null } {
  const { t, format } = words;
  const range = rangeText(words, wait);
  const kind = t(`borders.kind.${wait.kind}`);
  const then = at === null ? null : format.dayAndTime(at, gate.countryA);
  if (obstacle) {
    const reason = obstacleText(words, gate, lane, obstacle);
    return obstacle.kind === 'closed'
      ? {
          figure: t('borders.closed'),
          grounds: then ? `${then}. ${reason}` : reason,
        }
      : { figure: reason, grounds: null };
  }
  if (then) {
    return { figure: range, grounds: `${kind} (${then})` };
  }
  return {
    figure: estimateText(words, estimate),
    grounds: estimate
      ? `${t(`borders.source.${estimate.source}`)}, ${format.age(estimate.updatedAt, now)}`
      : `${kind}: ${range}`,
  };
}

export function leastBusyWords(
  { waits, leastBusy }: AnswerOf<'waits'>,
  { t, format }: Words,
): string | null {
  const nameOf = (id: string) =>
    waits.find(({ gate }) => gate.id === id)?.gate.name;
  return (
    leastBusy &&
    t('assistant.leastBusy', {
      gate: nameOf(leastBusy.gateId),
      other: nameOf(leastBusy.comparedWith),
      duration: format.duration(leastBusy.savesMinutes),
    })
  );
}

export function totalsWords(
  { advice: { best } }: AnswerOf<'route'>,
  { t, format }: Words,
): string {
  const duration = t(
    best.visits.length > 0 ? 'routes.withWaits' : 'routes.driving',
    { duration: format.duration(best.totalMin) },
  );
  return `${duration}, ${format.km(best.distanceKm)}`;
}

export function vignettesWords(
  { vignettesFor }: AnswerOf<'tripCost'>,
  { t, format }: Words,
): string | null {
  return vignettesFor.length > 0
    ? t('assistant.vignettesFor', {
        countries: vignettesFor.map(format.country).join(', '),
      })
    : null;
}

export function stopsTitle(
  { amenity, where }: AnswerOf<'stops'>,
  { t }: Words,
): string {
  const what = t(`assistant.stops.${amenity}`);
  return typeof where === 'string'
    ? t(`assistant.stops.${where}`, { what })
    : t('assistant.stops.near', { what, place: where.label });
}

export function stopName(
  { is, place }: StopCard,
  { amenity }: AnswerOf<'stops'>,
  { t }: Words,
): string {
  return is === 'unnamed'
    ? t('assistant.stops.near', {
        what: t(`assistant.stop.${amenity}`),
        place: place.label,
      })
    : place.label;
}

/** Null for the very place that was asked about. */
export function stopDistance(
  { km }: StopCard,
  { where }: AnswerOf<'stops'>,
  { t, format }: Words,
): string | null {
  if (where === 'route') {
    return t('assistant.stop.along', { km: format.km(km) });
  }
  return km === 0
    ? null
    : t('assistant.stop.away', { km: format.km(Math.ceil(km)) });
}
