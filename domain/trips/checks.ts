// What is wrong with a plan, as a message code for each field. A number that
// could not be read from what was typed is passed in as NaN.
import type { z } from 'zod';
import {
  amountSchema,
  budgetSchema,
  extraSchema,
  MAX_EXTRAS,
  ownFuelPriceSchema,
  type Budget,
} from '../costs/budget';
import type { Way } from '../costs/trip';
import { countrySchema, type Country } from '../countries';
import { MAX_STOPS } from '../routes/requests';
import { DAY, MINUTE } from '../time/units';
import type { Vehicle } from '../vehicle';
import { consumptionRange } from './consumption';
import { stopSchema, type Plan } from './plan';

/** A path into the plan. */
export type PlanField =
  | 'vehicle.consumption'
  | `budget.${'people' | 'nightEur' | 'fuelEur' | 'extras'}`
  | `budget.fuelEurIn.${Country}`
  | `budget.extras.${number}.${'label' | 'eur'}`
  | `${Way}.${'departureAt' | 'stops'}`
  | `${Way}.stops.${number}.${'nights' | 'nightEur'}`;

export type ProblemCode =
  | 'consumptionMissing'
  | 'consumptionImplausible'
  | 'departureInPast'
  | 'departureTooFar'
  | 'returnBeforeArrival'
  | 'tooManyStops'
  | 'nightsOutOfRange'
  | 'peopleOutOfRange'
  | 'fuelPriceOutOfRange'
  | 'amountOutOfRange'
  | 'labelMissing'
  | 'tooManyExtras';

export interface Problem {
  field: PlanField;
  code: ProblemCode;
}

/** "Leave now" is still now by the time the rest is filled in. */
const JUST_NOW = 15 * MINUTE;
const FURTHEST_AHEAD = 2 * 365 * DAY;

function unless(fine: boolean, field: PlanField, code: ProblemCode): Problem[] {
  return fine ? [] : [{ field, code }];
}

const fits = (schema: z.ZodType, value: unknown) =>
  schema.safeParse(value).success;

const checkAmount = (eur: number | null, field: PlanField) =>
  unless(eur === null || fits(amountSchema, eur), field, 'amountOutOfRange');

const checkFuelPrice = (eur: number | null, field: PlanField) =>
  unless(
    eur === null || fits(ownFuelPriceSchema, eur),
    field,
    'fuelPriceOutOfRange',
  );

export function checkVehicle(vehicle: Vehicle): Problem[] {
  const { consumption } = vehicle;
  const { min, max } = consumptionRange(vehicle);
  return unless(
    consumption >= min && consumption <= max,
    'vehicle.consumption',
    consumption > 0 ? 'consumptionImplausible' : 'consumptionMissing',
  );
}

export function checkBudget(budget: Budget): Problem[] {
  const { people, nightEur, fuelEur, fuelEurIn, extras } = budget;
  return [
    unless(
      fits(budgetSchema.shape.people, people),
      'budget.people',
      'peopleOutOfRange',
    ),
    checkAmount(nightEur, 'budget.nightEur'),
    checkFuelPrice(fuelEur, 'budget.fuelEur'),
    countrySchema.options.flatMap(country =>
      checkFuelPrice(fuelEurIn[country] ?? null, `budget.fuelEurIn.${country}`),
    ),
    unless(extras.length <= MAX_EXTRAS, 'budget.extras', 'tooManyExtras'),
    extras.flatMap(({ label, eur }, index) => [
      ...unless(
        fits(extraSchema.shape.label, label),
        `budget.extras.${index}.label`,
        'labelMissing',
      ),
      ...checkAmount(eur, `budget.extras.${index}.eur`),
    ]),
  ].flat();
}

/** Of both ways together, which may be at most MAX_STOPS. */
export function stopCount({ out, back }: Plan): number {
  return out.stops.length + (back?.stops.length ?? 0);
}

function checkStops(plan: Plan, way: Way): Problem[] {
  const stops = plan[way]?.stops ?? [];
  const fewEnough = stops.length === 0 || stopCount(plan) <= MAX_STOPS;
  return [
    ...unless(fewEnough, `${way}.stops`, 'tooManyStops'),
    ...stops.flatMap(({ nights, nightEur }, index) => [
      ...unless(
        fits(stopSchema.shape.nights, nights),
        `${way}.stops.${index}.nights`,
        'nightsOutOfRange',
      ),
      ...checkAmount(nightEur, `${way}.stops.${index}.nightEur`),
    ]),
  ];
}

/** The problems that would make the total meaningless. */
export function checkFigures(plan: Plan): Problem[] {
  return [
    ...checkVehicle(plan.vehicle),
    ...checkBudget(plan.budget),
    ...checkStops(plan, 'out'),
    ...checkStops(plan, 'back'),
  ];
}

export interface DateContext {
  now: number;
  /** At the destination; null while there is no route. */
  arrivalAt: number | null;
  /** A saved departure may have passed: the trip is then under way. */
  savedDepartureAt?: number;
}

export function checkDates(
  { out, back }: Plan,
  { now, arrivalAt, savedDepartureAt }: DateContext,
): Problem[] {
  const leaveAt = out.departureAt;
  const ahead = leaveAt >= now - JUST_NOW || leaveAt === savedDepartureAt;
  const returnsLater = !back || back.departureAt > (arrivalAt ?? leaveAt);
  return [
    ...unless(ahead, 'out.departureAt', 'departureInPast'),
    ...unless(
      leaveAt <= now + FURTHEST_AHEAD,
      'out.departureAt',
      'departureTooFar',
    ),
    ...unless(returnsLater, 'back.departureAt', 'returnBeforeArrival'),
  ];
}
