// Whether a gate lets this vehicle and these passports through at a given time.
import { instantOf, localTime } from '../time/localTime';
import { laneOf, type VehicleClass } from '../vehicle';
import type { Gate } from './gate';

export interface Traveller {
  vehicleClass: VehicleClass;
  /** Everyone aboard may use the gates that are limited by passport. */
  passportsQualify: boolean;
}

export type Obstacle =
  | { kind: 'vehicle' }
  | { kind: 'passport' }
  /** `opensAt` is null when the gate is closed until further notice. */
  | { kind: 'closed'; opensAt: number | null };

/** The first moment from `at` at which the gate is open; null if it stays shut. */
export function nextOpen(gate: Gate, at: number): number | null {
  if (!gate.active) {
    return null;
  }
  if (!gate.hours) {
    return at;
  }
  const today = localTime(gate.countryA, at);
  for (let daysLater = 0; daysLater <= 7; daysLater++) {
    const weekday = (today.weekday + daysLater) % 7;
    const opening = gate.hours.find(({ weekdays }) =>
      weekdays.includes(weekday),
    );
    const atHour = (hour: number) =>
      instantOf(gate.countryA, {
        ...today,
        day: today.day + daysLater,
        hour,
        minute: 0,
      });
    if (opening && at < atHour(opening.to)) {
      return Math.max(at, atHour(opening.from));
    }
  }
  return null;
}

/** What keeps the traveller from using the gate at that time, if anything. */
export function obstacleAt(
  gate: Gate,
  traveller: Traveller,
  at: number,
): Obstacle | null {
  if (!gate.vehicleClasses.includes(laneOf(traveller.vehicleClass))) {
    return { kind: 'vehicle' };
  }
  const opensAt = nextOpen(gate, at);
  if (opensAt !== at) {
    return { kind: 'closed', opensAt };
  }
  if (gate.passportLimited && !traveller.passportsQualify) {
    return { kind: 'passport' };
  }
  return null;
}
