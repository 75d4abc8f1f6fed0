// Each gate's usual extra driving against its border's main gate.
import { least } from 'd3-array';
import { borderOf, type BorderId, type Gate } from '@kervan/domain/gates/gate';
import type { Detour } from '@kervan/domain/routes/detour';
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

  async function drive(from: string, to: string, gate: Gate) {
    const reply = await routing.planJourney({
      origin: await town(from),
      destination: await town(to),
      stops: [],
      vehicleClass: 'car',
      gateIds: [gate.id],
    });
    const quickest = reply.ok ? reply.journey.options[0] : undefined;
    return reply.ok && quickest ? outlineOf(reply.journey, quickest) : null;
  }

  async function detourOf(gate: Gate): Promise<Detour[]> {
    const trip = USUAL_TRIPS[borderOf(gate)];
    const neighbours = bundledGates.filter(
      other => borderOf(other) === borderOf(gate),
    );
    const main = least(neighbours, ({ rank }) => rank) ?? gate;
    if (!trip || main === gate) {
      return [];
    }
    const here = await drive(trip.from, trip.to, gate);
    const usual = await drive(trip.from, trip.to, main);
    if (!here || !usual) {
      return [];
    }
    const extraKm = Math.round(here.distanceKm - usual.distanceKm);
    const extraMin = Math.round(here.durationMin - usual.durationMin);
    return [
      { gateId: gate.id, mainGateId: main.id, ...trip, extraKm, extraMin },
    ];
  }

  return (await Promise.all(bundledGates.map(detourOf))).flat();
}
