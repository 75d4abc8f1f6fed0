import type { Firestore } from 'firebase-admin/firestore';
import type { Answer, Missing, Trip } from '@kervan/domain/assistant/answer';
import {
  MAX_QUESTION_LENGTH,
  type AssistantRequest,
} from '@kervan/domain/assistant/calls';
import type { Point } from '@kervan/domain/geo';
import type { FuelType } from '@kervan/domain/vehicle';
import type { Places } from '../places/places';
import type { Routing } from '../routing/routing';

export interface Sources {
  db: Firestore;
  places: Places;
  routing: Routing;
}

/** All that an answer can draw on. The vehicle is the one that the question means. */
export interface Inquiry extends Sources, AssistantRequest {
  namedFuels: FuelType[];
  now: number;
}

/** The phone has to ask again, with something that it keeps to itself until then. */
export class Needs extends Error {
  readonly what: 'position' | 'route';

  constructor(what: Needs['what']) {
    super(`The question needs the driver's ${what}.`);
    this.what = what;
  }
}

export function positionOf({ position }: Inquiry): Point {
  if (!position) {
    throw new Needs('position');
  }
  return position;
}

export function openRouteOf({ route }: Inquiry): Trip {
  if (!route) {
    throw new Needs('route');
  }
  return route;
}

export function askBack(missing: Missing, { text }: Inquiry): Answer {
  const unfinished = text.slice(0, MAX_QUESTION_LENGTH);
  return { kind: 'askBack', missing, unfinished };
}
