// Questions for the assistant, and what it makes of one in a line that a test can compare.
import type { AssistantRequest } from '@kervan/domain/assistant/calls';
import type {
  AskedGates,
  AskedTrip,
  Heading,
  Question,
  Whereabouts,
} from '@kervan/domain/assistant/question';
import { understand } from '@kervan/domain/assistant/understand';
import { DEFAULT_VEHICLE } from '@kervan/domain/vehicle';
import { places } from './roads';

/** As a new phone asks it. */
export function questionOf(
  text: string,
  changes: Partial<AssistantRequest> = {},
): AssistantRequest {
  return {
    text,
    unfinished: null,
    installId: null,
    vehicle: DEFAULT_VEHICLE,
    direction: 'toTR',
    passportsQualify: false,
    hasRoute: false,
    route: null,
    position: null,
    ...changes,
  };
}

function tripGist(trip: AskedTrip): string {
  if (trip === 'route') {
    return 'own route';
  }
  const { origin, stops, gateIds, viaCountries, destination } = trip;
  return [
    origin === 'me' ? origin : origin.label,
    ...stops.map(({ label }) => label),
    ...gateIds,
    ...viaCountries,
    destination.label,
  ].join(' > ');
}

function whereGist(where: Whereabouts): string {
  if ('along' in where) {
    return ['along', tripGist(where.along), ...where.countries].join(' ');
  }
  return `near ${where.near === 'me' ? where.near : where.near.label}`;
}

function gatesGist(gates: AskedGates): string {
  if ('near' in gates) {
    return `near ${gates.near === 'me' ? gates.near : gates.near[0]?.label}`;
  }
  return ('ids' in gates ? gates.ids : gates.countries).join(' ');
}

function headingGist(heading: Heading): string {
  if (heading === null) {
    return '';
  }
  return typeof heading === 'string'
    ? `, ${heading}`
    : `, ${heading.role} ${heading.country}`;
}

function questionGist(question: Question): string {
  switch (question.topic) {
    case 'help':
      return 'help';
    case 'unclear':
      return `which ${question.missing}?`;
    case 'waits':
      return `waits ${gatesGist(question.gates)}${headingGist(question.heading)}`;
    case 'route':
      return `route ${tripGist(question.trip)}`;
    case 'tripCost':
      return `cost ${tripGist(question.trip)}${question.bothWays ? ' and back' : ''}`;
    case 'stops':
      return `${question.amenity} ${whereGist(question.where)}`;
    case 'weather':
      return `weather ${whereGist(question.where)}`;
    case 'fuelPrices':
    case 'roadCharges':
      return `${question.topic} ${[question.countries].flat().join(' ')}`;
  }
}

/** Such as "fuel near Sofia" or "route Köln > Kayseri". */
export async function gistOf(
  text: string,
  context: { hasRoute?: boolean; unfinished?: string } = {},
): Promise<string> {
  const asked = { text, hasRoute: false, unfinished: null, ...context };
  return questionGist((await understand(asked, places)).question);
}
