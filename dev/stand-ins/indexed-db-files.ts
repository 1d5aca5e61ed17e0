import type { FileStore } from '@stickleaf/types';
import { LRUCache } from 'lru-cache';
import { database } from './database';
import { freeBytes } from './indexed-db-free-bytes';

const LAST_CHARACTER = '\uffff';
const MOST_OBJECT_URLS = 400;
const ROWS_AT_ONCE = 200;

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
      const transaction = (await database).transaction(table, 'readwrite');
      const put = transaction.store.put(bytes, path);
      // Committed now, the write lands even if the page is reloaded before it hears back.
      transaction.commit();
      await Promise.all([put, transaction.done]);
      objectUrls.delete(path);
    },
    async move(from, to) {
      const { store, done } = (await database).transaction(table, 'readwrite');
      const pathsAt = async (path: string): Promise<string[]> => [
        ...(await store.getAllKeys(path)),
        ...(await store.getAllKeys(startingWith(`${path}/`))),
      ];
      const [sources, taken] = await Promise.all([pathsAt(from), pathsAt(to)]);
      if (sources.length === 0 || taken.length > 0) throw new Error(`Cannot move ${from} to ${to}`);
      async function moveRow(path: string): Promise<void> {
        const bytes = await store.get(path);
        await store.delete(path);
        if (bytes) await store.put(bytes, to + path.slice(from.length));
      }
      // A few at a time, so that a journal's images are never all in memory.
      async function moveRows(): Promise<void> {
        while (sources.length > 0) await Promise.all(sources.splice(0, ROWS_AT_ONCE).map(moveRow));
      }
      await Promise.all([moveRows(), done]);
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
      let [after, count] = [prefix, 1];
      for (;;) {
        const rest = IDBKeyRange.bound(after, prefix + LAST_CHARACTER, true);
        const paths = await store.getAllKeys(rest, count);
        if (paths.length === 0) return [...names];
        for (const path of paths) {
          const [name = '', inside] = path.slice(prefix.length).split('/');
          names.add(name);
          // Like a real listing, it steps over a folder's contents.
          [after, count] = inside
            ? [`${prefix}${name}/${LAST_CHARACTER}`, 1]
            : [path, ROWS_AT_ONCE];
        }
      }
    },
    freeBytes,
    uri: async (path) => (await objectUrls.fetch(path)) ?? null,
  };
}
