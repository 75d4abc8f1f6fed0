import { least, range, sum } from 'd3-array';
import { MINUTE } from '../time/units';
import type { RouteOutline } from './route';
import type { GateVisit } from './scoring';

const PARTS = 8;

/** Both ends and a few towns spread evenly between them, each with when it is reached without a rest. */
export function townsPassed(
  route: RouteOutline,
  visits: GateVisit[],
  departAt: number,
) {
  const { origin, destination, durationMin, stretches, towns, gates } = route;
  const waitAt = (gateId: string) =>
    visits.find(({ gate }) => gate.id === gateId)?.wait.minutes;
  const candidates = [
    { ...origin, country: stretches[0]?.country, atMin: 0 },
    { ...destination, country: stretches.at(-1)?.country, atMin: durationMin },
    ...towns.filter(
      ({ label }) => label !== origin.label && label !== destination.label,
    ),
  ];
  const spread = range(PARTS + 1).flatMap(
    part =>
      least(candidates, ({ atMin }) =>
        Math.abs(atMin - (durationMin * part) / PARTS),
      ) ?? [],
  );
  return [...new Set(spread)].map(({ label, lat, lng, country, atMin }) => {
    const waitedMin = sum(
      gates.filter(gate => gate.atMin < atMin),
      ({ gateId }) => waitAt(gateId),
    );
    return {
      label,
      lat,
      lng,
      country,
      at: departAt + Math.round((atMin + waitedMin) * MINUTE),
    };
  });
}
