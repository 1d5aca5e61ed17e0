import type { KeyValueStore } from '@stickleaf/types';
import { database } from './database';

/** AsyncStorage's own browser version is localStorage, which holds only about 5 MB. */
export const indexedDbKeyValues: KeyValueStore = {
  async multiGet(keys) {
    const { store } = (await database).transaction('keyValues');
    return Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null] as const));
  },
  async setItem(key, value) {
    await (await database).put('keyValues', value, key);
  },
  async multiRemove(keys) {
    const { store, done } = (await database).transaction('keyValues', 'readwrite');
    await Promise.all([...keys.map((key) => store.delete(key)), done]);
  },
  async getAllKeys() {
    return (await database).getAllKeys('keyValues');
  },
};
