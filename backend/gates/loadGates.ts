import type { Firestore } from 'firebase-admin/firestore';
import { bundledGates } from './catalogue';

/** Writes the catalogue. A gate that an operator has closed stays closed. */
export async function loadGates(db: Firestore): Promise<number> {
  const crossings = db.collection('crossings');
  await db.runTransaction(async transaction => {
    const closed = await transaction.get(
      crossings.where('active', '==', false),
    );
    const closedIds = new Set(closed.docs.map(({ id }) => id));
    for (const gate of bundledGates) {
      transaction.set(crossings.doc(gate.id), {
        ...gate,
        active: gate.active && !closedIds.has(gate.id),
      });
    }
  });
  return bundledGates.length;
}
