import type { KeyValueStorage } from '@/platform/appServices';

/** Creates a storage that keeps its entries in `values`. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => {
      values.set(key, value);
    },
  };
}
