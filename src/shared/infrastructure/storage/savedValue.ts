import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../application/ports/KeyValueStorage';
import type { Saved } from '../../application/ports/Observed';
import { JsonStorage } from './JsonStorage';

/** A small value kept under one key. Fields that were never saved keep their defaults. */
export function savedValue<Value extends object>(
  storage: KeyValueStorage,
  key: string,
  defaults: Value,
): Saved<Value> {
  const json = new JsonStorage(storage);
  const store = createStore<Value>(() => defaults);
  const lock = new Mutex();
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    load: () =>
      lock.runExclusive(async () =>
        store.setState((await json.read<Value>(key)) ?? {}),
      ),
    save: changes =>
      lock.runExclusive(async () => {
        await json.write({ [key]: { ...store.getState(), ...changes } });
        store.setState(changes);
      }),
  };
}
