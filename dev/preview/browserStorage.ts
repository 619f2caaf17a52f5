import {
  clear,
  createStore,
  delMany,
  getMany,
  keys,
  setMany,
} from 'idb-keyval';
import type { KeyValueStorage } from '../../src/shared/application/ports/KeyValueStorage';

export function openBrowserStorage(name: string): KeyValueStorage {
  const store = createStore(name, 'values');
  return {
    getAllKeys: () => keys<string>(store),
    getMany: async wanted => {
      const values = await getMany<string>(wanted, store);
      return Object.fromEntries(
        wanted.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: values => setMany(Object.entries(values), store),
    removeMany: unwanted => delMany(unwanted, store),
    clear: () => clear(store),
  };
}
