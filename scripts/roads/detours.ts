// Each gate's usual extra driving against its border's main gate.
import { sort } from 'd3-array';
import { borderOf, type BorderId, type Gate } from '@kervan/domain/gates/gate';
import type { Detour } from '@kervan/domain/routes/detour';
import { optionsThrough, type Journey } from '@kervan/domain/routes/journey';
import { outlineOf } from '@kervan/domain/routes/outline';
import { bundledGates } from '../../backend/gates/catalogue';
import { openPlaces } from '../../backend/places/places';
import { openRouting } from '../../backend/routing/routing';

/** For each border with a choice of gates, the towns where most drivers' ways part and meet again. */
const USUAL_TRIPS: Partial<Record<BorderId, { from: string; to: string }>> = {
  'HU-RS': { from: 'Budapest', to: 'Beograd' },
  'HR-RS': { from: 'Zagreb', to: 'Beograd' },
  'RS-BG': { from: 'Beograd', to: 'Plovdiv' },
  'MK-GR': { from: 'Skopje', to: 'Kavála' },
  'RO-BG': { from: 'Arad', to: 'Svilengrad' },
  'BG-TR': { from: 'Sofia', to: 'İstanbul' },
  'GR-TR': { from: 'Thessaloníki', to: 'İstanbul' },
};

function quickestThrough(journey: Journey, gate: Gate) {
  const [option] = optionsThrough(journey, [gate.id]);
  return option && outlineOf(journey, option);
}

/** A gate that the built roads don't reach, as in a small extract, gets no figure. */
export async function measureDetours(generatedDir: string): Promise<Detour[]> {
  const routing = openRouting(generatedDir);
  const places = openPlaces(generatedDir);

  async function town(name: string) {
    const [found] = await places.named(name);
    if (!found) {
      throw new Error(`There is no town "${name}".`);
    }
    return found;
  }

  async function detoursAt(
    border: string,
    trip: Pick<Detour, 'from' | 'to'>,
  ): Promise<Detour[]> {
    const reply = await routing.planJourney({
      origin: await town(trip.from),
      destination: await town(trip.to),
      stops: [],
      vehicleClass: 'car',
      gateIds: [],
    });
    const [main, ...others] = sort(
      bundledGates.filter(gate => borderOf(gate) === border),
      ({ rank }) => rank,
    );
    if (!reply.ok || !main) {
      return [];
    }
    const usual = quickestThrough(reply.journey, main);
    return others.flatMap(gate => {
      const here = quickestThrough(reply.journey, gate);
      if (!here || !usual) {
        return [];
      }
      const extraKm = Math.round(here.distanceKm - usual.distanceKm);
      const extraMin = Math.round(here.durationMin - usual.durationMin);
      return {
        gateId: gate.id,
        mainGateId: main.id,
        ...trip,
        extraKm,
        extraMin,
      };
    });
  }

  const borders = Object.entries(USUAL_TRIPS);
  return (
    await Promise.all(borders.map(([border, trip]) => detoursAt(border, trip)))
  ).flat();
}
