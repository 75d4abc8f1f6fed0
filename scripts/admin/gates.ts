import type { Firestore } from 'firebase-admin/firestore';
import type { Gate } from '@kervan/domain/gates/gate';
import { fold } from '@kervan/domain/input/fold';
import { bundledGates } from '../../backend/gates/catalogue';

function gateCalled(typed: string): Gate {
  const gate = bundledGates.find(({ id, name, otherName }) =>
    [id, name, otherName].map(fold).includes(fold(typed.trim())),
  );
  if (!gate) {
    const ids = bundledGates.map(({ id }) => id).join(', ');
    throw new Error(`There is no gate "${typed}". The gates are: ${ids}.`);
  }
  return gate;
}

/** Closes or reopens a gate, given by its id or either of its names. */
export async function setGateActive(
  db: Firestore,
  typed: string,
  active: boolean,
): Promise<Gate> {
  const gate = gateCalled(typed);
  const ref = db.collection('crossings').doc(gate.id);
  if (!(await ref.get()).exists) {
    throw new Error('The gates are not loaded. Run `npm run data:load` first.');
  }
  await ref.update({ active });
  return gate;
}
