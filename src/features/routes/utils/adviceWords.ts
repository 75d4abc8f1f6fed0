import type { Obstacle } from '@kervan/domain/gates/access';
import type { Gate } from '@kervan/domain/gates/gate';
import type { Advice } from '@kervan/domain/routes/advice';
import {
  NEAR_TIE_MIN,
  type Comparison,
} from '@kervan/domain/routes/comparison';
import type { GateVisit } from '@kervan/domain/routes/scoring';
import type { Waypoints } from '@kervan/domain/routes/stops';
import type { CountryOnRoute } from '@kervan/domain/routes/tollCountries';
import type { Lane } from '@kervan/domain/vehicle';
import type { ExpectedWait } from '@kervan/domain/waits/expectedWait';
import type { Tone } from '../../../shared/constants/theme';
import type { Words } from '../../../shared/hooks/useWords';
import {
  obstacleText,
  roughDuration,
  roughMinutes,
  toneOfWait,
} from '../../borders/utils/waitWords';

/** "Köln → Kayseri". */
export function tripName({
  origin,
  destination,
}: Pick<Waypoints, 'origin' | 'destination'>): string {
  return `${origin.label} → ${destination.label}`;
}

/** "Kelebija + Hamzabeyli". */
export function gateNames(visits: GateVisit[]): string {
  return [...new Set(visits.map(({ gate }) => gate.name))].join(' + ');
}

/** Names a way by the gates that set it apart. One that only avoids gates has none. */
function wayName(
  { t }: Words,
  takes: GateVisit[],
  avoids: GateVisit[],
): string {
  return takes.length > 0
    ? gateNames(takes)
    : t('routes.advice.without', { gates: gateNames(avoids) });
}

/** For a sentence about a comparison. The saving is that of the rounded parts, so the figures add up. */
export function comparisonValues(words: Words, comparison: Comparison) {
  const { takes, avoids, moreDrivingMin, lessWaitingMin } = comparison;
  return {
    gates: wayName(words, takes, avoids),
    others: wayName(words, avoids, takes),
    duration: words.format.duration(
      roughMinutes(lessWaitingMin) - roughMinutes(moreDrivingMin),
    ),
  };
}

/** "Against Kapıkule: 1 h 05 more driving, 2 h 25 less waiting." */
export function reasonText(words: Words, comparison: Comparison): string {
  const { t, format } = words;
  function difference(what: 'driving' | 'waiting', moreMinutes: number) {
    const minutes = Math.abs(moreMinutes);
    const sign = moreMinutes > 0 ? 'more' : 'less';
    return t(`routes.advice.${what}.${minutes === 0 ? 'same' : sign}`, {
      duration: format.duration(minutes),
    });
  }
  return t('routes.advice.reason', {
    others: comparisonValues(words, comparison).others,
    driving: difference('driving', roughMinutes(comparison.moreDrivingMin)),
    waiting: difference('waiting', -roughMinutes(comparison.lessWaitingMin)),
  });
}

interface AdviceFacts
  extends Pick<Advice, 'reason'>, Partial<Pick<Advice, 'mayBeQuicker'>> {
  visits: GateVisit[];
  /** The gates that the driver chose. */
  keptGateIds: string[];
}

/**
 * The shortest drive has won for want of figures: a silent way scores better
 * still, or its rival's wait is only an allowance, which proves no saving or tie.
 */
export function winsByDefault({
  reason,
  mayBeQuicker,
}: Pick<AdviceFacts, 'reason' | 'mayBeQuicker'>): boolean {
  const isShortest = !reason || reason.moreDrivingMin <= 0;
  const rivalIsSilent = reason?.avoids.some(
    ({ wait }) => wait.kind === 'allowance',
  );
  return isShortest && Boolean(mayBeQuicker || rivalIsSilent);
}

/** Which gate to take, and why. */
export function adviceText(
  words: Words,
  { reason, mayBeQuicker, visits, keptGateIds }: AdviceFacts,
): { headline: string; why?: string } {
  const { t } = words;
  const own = visits.filter(({ gate }) => keptGateIds.includes(gate.id));
  if (own.length > 0) {
    return {
      headline: t('routes.advice.yourChoice', { gates: gateNames(own) }),
    };
  }
  if (visits.length === 0) {
    return { headline: t('routes.advice.noGates') };
  }
  if (winsByDefault({ reason, mayBeQuicker })) {
    return {
      headline: t('routes.advice.keepTo', { gates: gateNames(visits) }),
      why: t('routes.advice.keepToWhy'),
    };
  }
  if (!reason) {
    return {
      headline: t('routes.advice.onlyWay', { gates: gateNames(visits) }),
    };
  }
  const sentence = reason.savedMin < NEAR_TIE_MIN ? 'nearTie' : 'saves';
  return {
    headline: t(`routes.advice.${sentence}`, comparisonValues(words, reason)),
    why: reasonText(words, reason),
  };
}

export function waitText(
  words: Words,
  { kind, minutes, doubt }: ExpectedWait,
): string {
  const { t, format } = words;
  if (kind !== 'live') {
    return t('routes.about', { duration: roughDuration(words, minutes) });
  }
  const duration = format.duration(minutes);
  return doubt === 'lowerBound'
    ? t('borders.atLeastDuration', { duration })
    : duration;
}

/** "Forecast · Low confidence". */
export function basisText(
  { t }: Words,
  { kind, confidence }: ExpectedWait,
): string {
  return `${t(`borders.kind.${kind}`)} · ${t(`borders.confidence.${confidence}`)}`;
}

/** For lists of options, which need not repeat that an allowance is unsure. */
export function briefBasisText(words: Words, wait: ExpectedWait): string {
  return wait.kind === 'allowance'
    ? words.t('borders.kind.allowance')
    : basisText(words, wait);
}

/** Only what has been observed gets a queue's colour. */
export function toneOfExpected({ kind, minutes }: ExpectedWait): Tone {
  return kind === 'live' ? toneOfWait(minutes) : 'neutral';
}

/** Why a gate would turn the driver away by the time they get there. */
export function turnedAwayText(
  words: Words,
  gate: Gate,
  lane: Lane,
  obstacle: Obstacle,
): string {
  const reason = obstacleText(words, gate, lane, obstacle);
  return obstacle.kind === 'closed' && obstacle.opensAt !== null
    ? words.t('routes.advice.closedOnArrival', { opens: reason })
    : reason;
}

/** "Vignette: AT, HU, BG · Tolls: RS, TR", or empty where nothing is known to be due. */
export function chargesText({ t }: Words, countries: CountryOnRoute[]): string {
  return (['vignette', 'tolls'] as const)
    .flatMap(charge => {
      const codes = countries
        .filter(country => country[charge])
        .map(({ country }) => country);
      return codes.length > 0
        ? `${t(`routes.countries.${charge}`)}: ${codes.join(', ')}`
        : [];
    })
    .join(' · ');
}
