import type { FileStore, KeyValueStore } from '@stickleaf/types';
import { mirrorFolder, mirrorPath, PENDING_FILE, type KeyGroup } from './journal-layout';
import { changeRecord, type Change } from './record-schemas';

/** The record store, with every key copied to a file. A write must not overlap another. */
export interface MirroredKeys {
  /** What the record store holds: `null` for no record, and `undefined` where it doesn't answer. */
  readStored(keys: readonly string[]): Promise<(string | null | undefined)[]>;
  /** The keys that the record store names, if it answers. */
  listStored(): Promise<readonly string[]>;
  readMirror(key: string): Promise<string | null>;
  /** The keys that either side knows. */
  list(group: KeyGroup): Promise<string[]>;
  /** Makes all of a change or, if it rejects, none of it. */
  commit(change: Change): Promise<void>;
  /** Whether the last change stands but has not reached both sides. Reads already show it. */
  isUnfinished(): boolean;
  /** Picks up the change that the pending file holds, if any. */
  loadUnfinished(): Promise<void>;
  finish(): Promise<void>;
}

export function createMirroredKeys(keyValues: KeyValueStore, files: FileStore): MirroredKeys {
  let unfinished: Change | null = null;

  function latest<Written>(key: string, written: Written): Written | string | null {
    const pending = unfinished?.[key];
    return pending === undefined ? written : pending;
  }

  const readStored: MirroredKeys['readStored'] = async (keys) => {
    try {
      const stored = new Map(keys.length > 0 ? await keyValues.multiGet(keys) : []);
      return keys.map((key) => latest(key, stored.get(key) ?? null));
    } catch {
      if (keys.length === 1) return keys.map((key) => latest(key, undefined));
      // One bad row fails a whole call, and AsyncStorage merges calls that are made together.
      const texts = [];
      for (const key of keys) texts.push(...(await readStored([key])));
      return texts;
    }
  };

  const listStored: MirroredKeys['listStored'] = () => keyValues.getAllKeys().catch(() => []);

  // Every step can be repeated, and the pending file outlives them all, so a stop tears nothing.
  async function finish(): Promise<void> {
    if (!unfinished) return;
    const entries = Object.entries(unfinished);
    for (const [key, text] of entries) {
      await (text === null ? keyValues.multiRemove([key]) : keyValues.setItem(key, text));
    }
    for (const [key, text] of entries) {
      await (text === null ? files.remove(mirrorPath(key)) : files.write(mirrorPath(key), text));
    }
    await files.remove(PENDING_FILE);
    unfinished = null;
  }

  /** A change that the record store took none of can still be called off. */
  async function withdraw(change: Change): Promise<boolean> {
    const stored = await keyValues.multiGet(Object.keys(change));
    if (stored.some(([key, text]) => text === change[key])) return false;
    await files.remove(PENDING_FILE);
    unfinished = null;
    return true;
  }

  return {
    finish,
    isUnfinished: () => unfinished !== null,
    readStored,
    listStored,
    readMirror: async (key) => latest(key, await files.readText(mirrorPath(key))),
    async list(group) {
      const [stored, names] = await Promise.all([listStored(), files.list(mirrorFolder(group))]);
      const mirrored = names
        .filter((name) => name.endsWith('.json'))
        .map((name) => `${group}/${name.slice(0, -'.json'.length)}`);
      const known = new Set([...stored, ...mirrored, ...Object.keys(unfinished ?? {})]);
      return [...known].filter((key) => key.startsWith(`${group}/`) && unfinished?.[key] !== null);
    },
    async commit(change) {
      await finish();
      await files.write(PENDING_FILE, changeRecord.encode(change));
      unfinished = change;
      try {
        await finish();
      } catch (error) {
        if (await withdraw(change).catch(() => false)) throw error;
      }
    },
    async loadUnfinished() {
      const text = await files.readText(PENDING_FILE);
      // A torn pending file is a change that never began: finishing it only removes the file.
      unfinished = text === null ? null : (changeRecord.decode(text) ?? {});
    },
  };
}
