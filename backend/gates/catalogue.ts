import { z } from 'zod';
import { gateSchema, type Gate } from '@kervan/domain/gates/gate';
import gates from './gates.json';

/** The gates as shipped. Whether one is closed today is known only to Firestore. */
export const bundledGates: Gate[] = z.array(gateSchema).parse(gates);

export function bundledGate(id: string): Gate {
  const gate = bundledGates.find(candidate => candidate.id === id);
  if (!gate) {
    throw new Error(`There is no gate "${id}".`);
  }
  return gate;
}
