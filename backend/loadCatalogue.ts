import type { Firestore } from 'firebase-admin/firestore';
import { loadTariffs } from './costs/store';
import { loadGates } from './gates/loadGates';

/** Puts the bundled data into Firestore. It is safe to repeat. */
export async function loadCatalogue(db: Firestore): Promise<void> {
  await loadGates(db);
  await loadTariffs(db);
}
