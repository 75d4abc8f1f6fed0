// The fixed set of questions that the assistant understands.
import type { Country } from '../countries';
import type { Direction } from '../gates/gate';
import type { AmenityKind } from '../routes/requests';
import type { FuelType, VehicleClass } from '../vehicle';
import type { Missing } from './answer';
import type { NamedPlace } from './reading/names';
import type { When } from './when';

interface NamedTrip {
  origin: NamedPlace | 'me';
  destination: NamedPlace;
  stops: NamedPlace[];
  gateIds: string[];
  viaCountries: Country[];
}

/** `route` is the one that the driver has open. */
export type AskedTrip = NamedTrip | 'route';

export type Whereabouts =
  | { near: NamedPlace | 'me' }
  /** With countries, only the part of the trip that lies in them. */
  | { along: AskedTrip; countries: Country[] };

export type AskedGates =
  | { ids: string[] }
  | { countries: Country[] }
  /** Namesakes are all tried, since the one at a border may be the smaller. */
  | { near: NamedPlace[] | 'me' };

/** Null where the question does not say, so that the driver's setting holds. */
export type Heading =
  Direction | { role: 'from' | 'to'; country: Country } | null;

export type Question =
  | { topic: 'help' }
  | { topic: 'unclear'; missing: Missing }
  | { topic: 'waits'; gates: AskedGates; heading: Heading; when: When }
  /** `anyGate` sets aside the gates that the open route is fixed to. */
  | { topic: 'route'; trip: AskedTrip; when: When; anyGate: boolean }
  | { topic: 'tripCost'; trip: AskedTrip; when: When; bothWays: boolean }
  | { topic: 'stops'; amenity: AmenityKind; where: Whereabouts }
  | { topic: 'weather'; where: Whereabouts; when: When }
  | { topic: 'fuelPrices'; countries: Country[] | 'me' | 'route' }
  | { topic: 'roadCharges'; countries: Country[] | 'me' | 'route' };

export type QuestionOn<Topic> = Extract<Question, { topic: Topic }>;

/** What a question says of the vehicle. The driver's own fills the rest. */
export interface NamedVehicle {
  vehicleClass: VehicleClass | null;
  fuelTypes: FuelType[];
}

export const HELP: Question = { topic: 'help' };

export function unclear(missing: Missing): Question {
  return { topic: 'unclear', missing };
}
