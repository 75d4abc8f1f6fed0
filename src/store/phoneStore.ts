import type { z } from 'zod';
import { create } from 'zustand';
import { readStored, writeStored } from '../shared/services/storage';
import { logFailure } from '../shared/utils/log';

/** A zustand store of plain data that is saved on every change. List it in stores.ts. */
export function createPhoneStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
) {
  const key = `store/${name}`;
  const store = create<State>(() => initial);
  store.subscribe(state =>
    writeStored(key, state).catch(logFailure(`Storing ${name}`)),
  );

  return Object.assign(store, {
    load: async () =>
      store.setState((await readStored(key, schema)) ?? initial, true),
    reset: () => store.setState(initial, true),
  });
}
