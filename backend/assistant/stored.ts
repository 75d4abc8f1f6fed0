// Reads the documents that the screens follow, so that both give the same figures.
import type { Firestore } from 'firebase-admin/firestore';
import {
  COUNTRY_COSTS,
  countryCostSchema,
  type CountryCost,
} from '@kervan/domain/costs/tariff';
import type { Country } from '@kervan/domain/countries';
import type { Gate } from '@kervan/domain/gates/gate';
import { laneOf } from '@kervan/domain/vehicle';
import {
  gateEstimatesSchema,
  type EstimatesByGate,
} from '@kervan/domain/waits/gateEstimates';
import {
  PATTERNS_PATH,
  patternsDocumentSchema,
} from '@kervan/domain/waits/pattern';
import { waitAtFrom } from '@kervan/domain/waits/waitAt';
import { bundledGates } from '../gates/catalogue';
import type { Inquiry } from './inquiry';

async function readExisting(db: Firestore, paths: string[]) {
  const refs = paths.map(path => db.doc(path));
  const documents = refs.length > 0 ? await db.getAll(...refs) : [];
  return documents.flatMap(document => document.data() ?? []);
}

export async function readGates(db: Firestore): Promise<Gate[]> {
  const { docs: closed } = await db
    .collection('crossings')
    .where('active', '==', false)
    .get();
  return bundledGates.map(gate => ({
    ...gate,
    active: !closed.some(({ id }) => id === gate.id),
  }));
}

export async function readWaits(
  gateIds: string[],
  { db, vehicle, now }: Inquiry,
) {
  const [ofGates, [learned]] = await Promise.all([
    readExisting(
      db,
      gateIds.map(id => `estimates/${id}`),
    ),
    readExisting(db, [PATTERNS_PATH]),
  ]);
  const estimates: EstimatesByGate = Object.fromEntries(
    gateEstimatesSchema
      .array()
      .parse(ofGates)
      .map(ofGate => [ofGate.gateId, ofGate]),
  );
  const patterns = learned ? patternsDocumentSchema.parse(learned) : {};
  const lane = laneOf(vehicle.vehicleClass);
  return { estimates, waitAt: waitAtFrom({ estimates, patterns, lane, now }) };
}

export async function readTariffs(
  db: Firestore,
  countries: Country[],
): Promise<CountryCost[]> {
  const paths = countries.map(country => `${COUNTRY_COSTS}/${country}`);
  const tariffs = await readExisting(db, paths);
  if (tariffs.length < countries.length) {
    throw new Error('Tariffs are missing. Run "npm run data:load".');
  }
  return countryCostSchema.array().parse(tariffs);
}
