import type { FileStore } from '@stickleaf/types';
import { LRUCache } from 'lru-cache';
import { database } from './database';

const LAST_CHARACTER = '\uffff';
const MOST_OBJECT_URLS = 400;

const startingWith = (prefix: string): IDBKeyRange =>
  IDBKeyRange.bound(prefix, prefix + LAST_CHARACTER);

/** Files as rows keyed by path. A folder is the rows that share its prefix. */
export function createIndexedDbFiles(table: 'files' | 'scratch'): FileStore {
  const readBytes = async (path: string): Promise<Uint8Array | null> =>
    (await (await database).get(table, path)) ?? null;

  const objectUrls = new LRUCache<string, string>({
    max: MOST_OBJECT_URLS,
    dispose: (url) => URL.revokeObjectURL(url),
    async fetchMethod(path) {
      const bytes = await readBytes(path);
      return bytes ? URL.createObjectURL(new Blob([new Uint8Array(bytes)])) : undefined;
    },
  });

  function forgetUrlsUnder(path: string): void {
    for (const known of [...objectUrls.keys()]) {
      if (known === path || known.startsWith(`${path}/`)) objectUrls.delete(known);
    }
  }

  return {
    readBytes,
    async readText(path) {
      const bytes = await readBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },
    async write(path, content) {
      // Storing a view would store the whole buffer behind it.
      const bytes =
        typeof content === 'string' ? new TextEncoder().encode(content) : content.slice();
      await (await database).put(table, bytes, path);
    },
    async move(from, to) {
      const { store, done } = (await database).transaction(table, 'readwrite');
      const pathsAt = async (path: string): Promise<string[]> => [
        ...(await store.getAllKeys(path)),
        ...(await store.getAllKeys(startingWith(`${path}/`))),
      ];
      const [sources, taken] = await Promise.all([pathsAt(from), pathsAt(to)]);
      if (sources.length === 0 || taken.length > 0) throw new Error(`Cannot move ${from} to ${to}`);
      const moves = sources.map(async (path) => {
        const bytes = await store.get(path);
        if (bytes) await store.put(bytes, to + path.slice(from.length));
        await store.delete(path);
      });
      await Promise.all([...moves, done]);
      forgetUrlsUnder(from);
    },
    async remove(path) {
      const { store, done } = (await database).transaction(table, 'readwrite');
      await Promise.all([store.delete(path), store.delete(startingWith(`${path}/`)), done]);
      forgetUrlsUnder(path);
    },
    async list(folder) {
      const prefix = folder && `${folder}/`;
      const names = new Set<string>();
      const { store } = (await database).transaction(table);
      let cursor = await store.openKeyCursor(startingWith(prefix));
      while (cursor) {
        const [name = '', inside] = cursor.key.slice(prefix.length).split('/');
        names.add(name);
        // Like a real listing, it steps over a folder's contents.
        cursor = await cursor.continue(inside && `${prefix}${name}/${LAST_CHARACTER}`);
      }
      return [...names];
    },
    async freeBytes() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
    uri: async (path) => (await objectUrls.fetch(path)) ?? null,
  };
}
