import { kmByCountry } from '@kervan/domain/costs/distances';
import type { Arithmetic, CostLine } from '@kervan/domain/costs/line';
import type { Validity } from '@kervan/domain/costs/validity';
import type { Country } from '@kervan/domain/countries';
import { legsOf } from '@kervan/domain/routes/journey';
import { utcOffset } from '@kervan/domain/time/localTime';
import { waysOf, type Itinerary } from '@kervan/domain/trips/itinerary';
import type { Warning } from '@kervan/domain/trips/warnings';
import type { Quote } from './quoteTrip';

const OBSTACLES = {
  closed: 'will be closed on arrival',
  vehicle: 'does not take this vehicle',
  passport: 'is limited by passport',
};

const gateIdsOf = ({ timeline }: Itinerary) =>
  timeline.borders.map(({ gate }) => gate.id);

function clockIn(country: Country, at: number): string {
  return new Date(at + utcOffset(country, at))
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}

function describeWarning(warning: Warning): string {
  switch (warning.kind) {
    case 'obstacle':
      return `${warning.border.gate.name} ${OBSTACLES[warning.obstacle.kind]}.`;
    case 'mayBeClosed':
      return `${warning.border.gate.name} will be closed if earlier waits are long.`;
    case 'peakWeeks':
      return `${warning.border.gate.name} is in its peak weeks.`;
    case 'gateOffRoute':
      return `${warning.gateId} is not on the way.`;
  }
}

/** `gates` are those of the way out; `kmByCountry` counts both ways. */
export function quoteAsJson({ itineraries, cost }: Quote) {
  const ways = waysOf(itineraries);
  const stretches = ways
    .flatMap(({ course, route }) => legsOf(course.journey, route.option))
    .flatMap(leg => leg.stretches);
  return {
    totalEur: cost.totalEur,
    complete: cost.complete,
    gates: gateIdsOf(itineraries.out),
    gatesBack: itineraries.back && gateIdsOf(itineraries.back),
    kmByCountry: Object.fromEntries(
      Array.from(kmByCountry(stretches), ([country, km]) => [
        country,
        Number(km.toFixed(1)),
      ]),
    ),
    warnings: ways.flatMap(way => way.warnings.map(describeWarning)),
    lines: cost.lines,
  };
}

function describeValidity(validity: Validity): string {
  if ('count' in validity) {
    return `${validity.count}-${validity.kind.replace(/s$/, '')}`;
  }
  return validity.kind === 'weekend' ? 'weekend' : 'annual';
}

function describeSum(sum: Arithmetic, country: Country | null): string {
  switch (sum.type) {
    case 'fuel':
      return `${sum.km.toFixed(0)} km × ${sum.consumption}/100 × ${sum.unitEur ?? '?'} EUR`;
    case 'section':
      return sum.share < 1
        ? `${Math.round(sum.share * 100)}% of ${sum.name}`
        : sum.name;
    case 'distance':
      return `${sum.km.toFixed(0)} km × ${sum.amountPerKm ?? '?'}`;
    case 'vignette':
      return [
        sum.validity && describeValidity(sum.validity),
        country && `from ${clockIn(country, sum.from)}`,
        sum.forTrailer && 'for the trailer',
      ]
        .filter(Boolean)
        .join(' ');
    case 'nights':
    case 'extra':
      return sum.label;
    case 'noTariffs':
      return 'no tariffs';
  }
}

function describeLine({
  country,
  way,
  kind,
  eur,
  local,
  arithmetic,
  evidence,
}: CostLine): string {
  const details = [
    describeSum(arithmetic, country),
    'vatPercent' in arithmetic &&
      arithmetic.vatPercent > 0 &&
      `plus ${arithmetic.vatPercent}% VAT`,
    local && local.currency !== 'EUR' && `${local.amount} ${local.currency}`,
    evidence?.earlierYear && `${evidence.earlierYear} price`,
    evidence?.basis !== 'published' && evidence?.basis,
    ...(evidence?.assumptions ?? []),
  ];
  const amount = (eur?.toFixed(2) ?? 'missing').padStart(8);
  return `${country}  ${way.padEnd(4)}  ${kind.padEnd(8)} ${amount}  ${details.filter(Boolean).join('; ')}`;
}

function describeWay(itinerary: Itinerary): string[] {
  const { route, timeline, warnings } = itinerary;
  const ends = [timeline.departure, timeline.arrival].map(
    ({ label, country, at }) => `${label} (${country}) ${clockIn(country, at)}`,
  );
  const gates = gateIdsOf(itinerary).join(', ') || 'no gate';
  return [
    `${ends.join(' to ')}: ${route.distanceKm.toFixed(0)} km by ${gates}`,
    ...warnings.map(warning => `  ${describeWarning(warning)}`),
  ];
}

export function quoteAsText({ itineraries, cost }: Quote): string {
  const missing = new Set(
    cost.missing.map(({ kind, country }) => `${kind} in ${country}`),
  );
  const total = `${cost.totalEur.toFixed(2)} EUR`;
  return [
    ...waysOf(itineraries).flatMap(describeWay),
    '',
    ...cost.byCountry.flatMap(({ lines }) => lines.map(describeLine)),
    '',
    ...cost.plannedVignettes.map(
      country => `${country} plans a vignette, which is not counted.`,
    ),
    cost.complete
      ? `Total: ${total}`
      : `Total: at least ${total}. Missing: ${[...missing].join(', ')}.`,
  ].join('\n');
}
