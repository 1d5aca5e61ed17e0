import type { KeyValueStore } from '@stickleaf/types';

export interface MemoryKeyValues extends KeyValueStore {
  /** For a test to look into, damage or wipe. */
  contents: Map<string, string>;
}

export function createMemoryKeyValues(initial: Iterable<[string, string]> = []): MemoryKeyValues {
  const contents = new Map(initial);
  return {
    contents,
    multiGet: async (keys) => keys.map((key) => [key, contents.get(key) ?? null] as const),
    async setItem(key, value) {
      contents.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) contents.delete(key);
    },
    getAllKeys: async () => [...contents.keys()],
  };
}
