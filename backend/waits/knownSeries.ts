import type { Series } from '@kervan/domain/waits/series';
import { bundledGates } from '../gates/catalogue';

/** Why there is no such queue, in words for an operator; null if there is. */
export function seriesProblem({
  gateId,
  lane,
}: Omit<Series, 'direction'>): string | null {
  const gate = bundledGates.find(({ id }) => id === gateId);
  if (!gate) {
    return `there is no gate "${gateId}".`;
  }
  return gate.vehicleClasses.includes(lane)
    ? null
    : `${gate.name} has no ${lane} lane.`;
}
