import type { FileStore, KeyValueStore } from '@stickleaf/types';
import type { InTurn } from '../create-turns';
import { SET_ASIDE_FOLDER } from './journal-layout';
import { createMirrorCheck, type CheckMirror } from './mirror-checks';
import { createMirroredKeys, type MirroredKeys } from './mirrored-keys';
import type { Codec } from './record-codec';
import { leaveForLater } from './turns';

/** A codec whose salvage may look beyond the damaged copies. */
interface RecordKind<T> extends Omit<Codec<T>, 'salvage'> {
  salvage(copies: readonly string[]): T | null | Promise<T | null>;
}

/** Mirrored keys whose records are checked, and mended, where they are read. */
export interface CheckedRecords extends MirroredKeys {
  read<T>(key: string, kind: RecordKind<T>): Promise<T | null>;
  readMany<T>(keys: readonly string[], kind: RecordKind<T>): Promise<(T | null)[]>;
  checkMirror: CheckMirror;
  whenSetAside(): Promise<void>;
}

export function createCheckedRecords(
  keyValues: KeyValueStore,
  files: FileStore,
  inTurn: InTurn,
): CheckedRecords {
  const mirrored = createMirroredKeys(keyValues, files);
  const checkMirror = createMirrorCheck(mirrored, files, inTurn);
  let announceSetAside: () => void;
  const somethingSetAside = new Promise<void>((resolve) => (announceSetAside = resolve));

  /** Keeps the damaged copies under new names before anything is written over them. */
  async function setAside<T>(
    key: string,
    copies: string[],
    kind: RecordKind<T>,
  ): Promise<T | null> {
    let number = (await files.list(SET_ASIDE_FOLDER)).length;
    for (const copy of new Set(copies)) {
      await files.write(`${SET_ASIDE_FOLDER}/${++number}-${key.replace('/', '-')}.txt`, copy);
    }
    const rest = await kind.salvage(copies);
    await mirrored.commit({ [key]: rest === null ? null : kind.encode(rest) });
    announceSetAside();
    return rest;
  }

  async function recover<T>(
    key: string,
    stored: string | null | undefined,
    mirror: string | null,
    kind: RecordKind<T>,
  ): Promise<T | null> {
    const value = kind.decode(mirror);
    if (stored === undefined) {
      if (value !== null) return value;
      if (mirror === null && !(await mirrored.listStored()).includes(key)) return null;
      // The row may be sound, so nothing may take its place.
      throw new Error('Neither copy of the record can be read');
    }
    if (mirror !== null && value !== null) {
      await keyValues.setItem(key, mirror).catch(leaveForLater);
      return value;
    }
    const copies = [stored, mirror].filter((copy) => copy !== null);
    return copies.length > 0 ? setAside(key, copies, kind) : null;
  }

  async function readMany<T>(keys: readonly string[], kind: RecordKind<T>): Promise<(T | null)[]> {
    const texts = await mirrored.readStored(keys);
    const found = await Promise.all(
      keys.map(async (key, index) => {
        const stored = texts[index];
        const value = kind.decode(stored);
        if (stored && value !== null) checkMirror(key, stored, kind);
        return {
          key,
          stored,
          value,
          mirror: value === null ? await mirrored.readMirror(key) : null,
        };
      }),
    );
    const values: (T | null)[] = [];
    for (const { key, stored, value, mirror } of found) {
      values.push(value ?? (await recover(key, stored, mirror, kind)));
    }
    return values;
  }

  return {
    ...mirrored,
    readMany,
    read: async (key, kind) => (await readMany([key], kind))[0] ?? null,
    checkMirror,
    whenSetAside: () => somethingSetAside,
  };
}
