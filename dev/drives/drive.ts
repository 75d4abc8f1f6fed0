// Seeded drives through a gate, as a phone's GPS would see them: noisy, with
// gaps and the odd wild fix. Tests and the dev replay share them.
import { bearing } from '@turf/bearing';
import { range, sum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import type { Direction, Gate } from '@kervan/domain/gates/gate';
import { kmBetween, lngLat, type Fix, type Point } from '@kervan/domain/geo';
import { entryOf } from '@kervan/domain/queue/whereabouts';
import { HOUR, MINUTE, SECOND } from '@kervan/domain/time/units';
import { shifted } from './shifted';

const FIX_EVERY = 10 * SECOND;
const NOISE_KM = 0.015;
const GAP = { chance: 0.005, longest: 6 * MINUTE };
const WILD_FIX = { chance: 0.005, km: 2, accuracyM: 900 };

/** Part of a drive. A standstill has no length, and driving back a negative one. */
export interface Move {
  km: number;
  duration: number;
}

export interface Drive {
  gate: Gate;
  direction: Direction;
  startAt: number;
  seed: number;
  /** How far to the side of the catalogue's points the road really runs. */
  asideKm?: number;
}

export const cruise = (km: number, kmh = 80): Move => ({
  km,
  duration: (Math.abs(km) / kmh) * HOUR,
});

export const stand = (minutes: number): Move => ({
  km: 0,
  duration: minutes * MINUTE,
});

/** Covers the distance in exactly that time, in uneven stops and short rolls. */
export function stopAndGo(km: number, minutes: number, seed: number): Move[] {
  const random = randomLcg(seed);
  const turns = range(Math.max(4, minutes / 4)).map(() => ({
    stop: 0.2 + random() ** 3 * 3,
    roll: 0.2 + random(),
  }));
  const rollingMinutes = Math.min(minutes / 2, km * 6);
  const stops = sum(turns, ({ stop }) => stop);
  const rolls = sum(turns, ({ roll }) => roll);
  return turns.flatMap(({ stop, roll }) => [
    stand(((minutes - rollingMinutes) * stop) / stops),
    cruise((km * roll) / rolls, (60 * km) / rollingMinutes),
  ]);
}

/** The road's point that far past the border line; before it if negative. */
function roadAt({ gate, direction, asideKm = 0 }: Drive, km: number): Point {
  const onwards = bearing(lngLat(gate), lngLat(gate.exits[direction]));
  const back = bearing(lngLat(gate), lngLat(entryOf(gate, direction)));
  const onLine = shifted(gate, Math.abs(km), km < 0 ? back : onwards);
  return shifted(onLine, asideKm, onwards + 90);
}

function* positions(startKm: number, moves: Move[]) {
  let km = startKm;
  let moveStart = 0;
  let elapsed = 0;
  for (const move of moves) {
    for (; elapsed < moveStart + move.duration; elapsed += FIX_EVERY) {
      const done = (elapsed - moveStart) / move.duration;
      yield { elapsed, km: km + done * move.km };
    }
    km += move.km;
    moveStart += move.duration;
  }
}

/** The fixes of a drive that begins that far before the border line. */
export function fixesOf(drive: Drive, kmBefore: number, moves: Move[]): Fix[] {
  const random = randomLcg(drive.seed);
  const noise = randomNormal.source(random)(0, NOISE_KM);
  const fixes: Fix[] = [];
  let silentUntil = 0;
  for (const { elapsed, km } of positions(-kmBefore, moves)) {
    if (elapsed < silentUntil) {
      continue;
    }
    const wild = random() < WILD_FIX.chance;
    const errorKm = wild ? WILD_FIX.km : noise();
    fixes.push({
      ...shifted(roadAt(drive, km), errorKm, 360 * random()),
      at: drive.startAt + elapsed,
      accuracyM: wild ? WILD_FIX.accuracyM : 1000 * NOISE_KM,
      speedKmh: null,
    });
    if (random() < GAP.chance) {
      silentUntil = elapsed + random() * GAP.longest;
    }
  }
  return fixes;
}

/**
 * Open road, a wait of exactly `minutes` (10 or more) from the tail of the queue
 * to the exit, and open road again. `joinedAt` is when the tail is reached.
 */
export function driveThroughQueue(
  drive: Drive,
  minutes: number,
): { fixes: Fix[]; joinedAt: number } {
  const tailKm = 0.2 + minutes / 100;
  const exitKm = kmBetween(drive.gate, drive.gate.exits[drive.direction]);
  const approach = cruise(12);
  const fromLastBooth = cruise(exitKm / 2, 40);
  const queueMinutes = minutes - fromLastBooth.duration / MINUTE;
  return {
    joinedAt: drive.startAt + approach.duration,
    fixes: fixesOf(drive, approach.km + tailKm, [
      approach,
      ...stopAndGo(tailKm + exitKm / 2, queueMinutes, drive.seed),
      fromLastBooth,
      cruise(10),
    ]),
  };
}
