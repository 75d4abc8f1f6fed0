import type { Obstacle } from '@kervan/domain/gates/access';
import { sidesOf, type Direction, type Gate } from '@kervan/domain/gates/gate';
import type { Lane } from '@kervan/domain/vehicle';
import type { Estimate } from '@kervan/domain/waits/estimate';
import { inPeakWeeks } from '@kervan/domain/waits/expectedWait';
import type { Queue } from '@kervan/domain/waits/series';
import type { WaitRange } from '@kervan/domain/waits/expectedWait';
import type { Tone } from '../../../shared/constants/theme';
import type { Words } from '../../../shared/hooks/useWords';

const SHORT_WAIT_MINUTES = 45;
const LONG_WAIT_MINUTES = 120;

export function toneOfWait(minutes: number): Tone {
  if (minutes >= LONG_WAIT_MINUTES) {
    return 'bad';
  }
  return minutes > SHORT_WAIT_MINUTES ? 'warn' : 'good';
}

/** "Bulgaria → Türkiye". */
export function directionText(
  { format }: Words,
  border: Pick<Gate, 'countryA' | 'countryB'>,
  direction: Direction,
): string {
  const { from, to } = sidesOf(border, direction);
  return `${format.country(from)} → ${format.country(to)}`;
}

/** To the nearest five minutes, as befits a figure that nobody has observed. */
export function roughMinutes(minutes: number): number {
  return Math.round(minutes / 5) * 5;
}

export function roughDuration({ format }: Words, minutes: number): string {
  return format.duration(roughMinutes(minutes));
}

/** "40 min – 1 h 30", rounded outwards so that it still holds its figure. */
export function rangeText(
  { format }: Words,
  { low, high }: Pick<WaitRange, 'low' | 'high'>,
): string {
  const from = format.duration(Math.floor(low / 5) * 5);
  const to = format.duration(Math.ceil(high / 5) * 5);
  return from === to ? from : `${from} – ${to}`;
}

/** From the shortest to the longest of some hours' waits; null if none has one. */
export function spanText(
  words: Words,
  hours: (number | null)[],
): string | null {
  const waits = hours.filter(minutes => minutes !== null);
  return waits.length > 0
    ? rangeText(words, { low: Math.min(...waits), high: Math.max(...waits) })
    : null;
}

/** Where the allowance is known to fall short, a sentence that says so. */
export function allowanceCaveat(
  { t }: Words,
  gate: Gate,
  { direction, lane }: Queue,
  now: number,
): string | null {
  if (lane === 'truck') {
    return t('borders.trucksWaitLonger');
  }
  return inPeakWeeks(gate, direction, now) ? t('borders.peakWeeks') : null;
}

export function estimateText(
  { t, format }: Words,
  estimate: Estimate | null,
): string {
  if (!estimate) {
    return t('borders.noRecentData');
  }
  const duration = format.duration(estimate.minutes);
  return estimate.lowerBound
    ? t('borders.atLeastDuration', { duration })
    : duration;
}

/** Why a gate is of no use, in a sentence. Times are on the gate's clock. */
export function obstacleText(
  { t, format }: Words,
  gate: Gate,
  lane: Lane,
  obstacle: Obstacle,
): string {
  switch (obstacle.kind) {
    case 'vehicle':
      return t(`borders.notFor.${lane}`);
    case 'passport':
      return t('borders.passportLimited');
    case 'closed':
      return obstacle.opensAt === null
        ? t('borders.closedIndefinitely')
        : t('borders.opensAt', {
            time: format.time(obstacle.opensAt, gate.countryA),
          });
  }
}
