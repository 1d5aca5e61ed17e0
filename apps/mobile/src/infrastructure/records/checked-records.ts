import type { FileStore, KeyValueStore } from '@stickleaf/types';
import { SET_ASIDE_FOLDER } from './journal-layout';
import { createMirroredKeys, type MirroredKeys } from './mirrored-keys';
import type { Codec } from './record-codec';

/** Mirrored keys whose records are checked, and mended, where they are read. */
export interface CheckedRecords extends MirroredKeys {
  read<T>(key: string, codec: Codec<T>): Promise<T | null>;
  readMany<T>(keys: readonly string[], codec: Codec<T>): Promise<(T | null)[]>;
  whenSetAside(): Promise<void>;
}

export function createCheckedRecords(keyValues: KeyValueStore, files: FileStore): CheckedRecords {
  const mirrored = createMirroredKeys(keyValues, files);
  let announceSetAside: () => void;
  const somethingSetAside = new Promise<void>((resolve) => (announceSetAside = resolve));

  /** Keeps the damaged copies under new names before anything is written over them. */
  async function setAside<T>(key: string, copies: string[], codec: Codec<T>): Promise<T | null> {
    let number = (await files.list(SET_ASIDE_FOLDER)).length;
    for (const copy of new Set(copies)) {
      await files.write(`${SET_ASIDE_FOLDER}/${++number}-${key.replace('/', '-')}.txt`, copy);
    }
    const rest = codec.salvage(copies);
    await mirrored.commit({ [key]: rest === null ? null : codec.encode(rest) });
    announceSetAside();
    return rest;
  }

  async function recover<T>(
    key: string,
    stored: string | null,
    mirror: string | null,
    codec: Codec<T>,
  ): Promise<T | null> {
    const value = codec.decode(mirror);
    if (mirror !== null && value !== null) {
      // If this fails the mirror still has the record, and the next read tries again.
      await keyValues.setItem(key, mirror).catch(() => undefined);
      return value;
    }
    const copies = [stored, mirror].filter((copy) => copy !== null);
    return copies.length > 0 ? setAside(key, copies, codec) : null;
  }

  /** Android can't read back a very long row. Without the record store, only a sound copy counts. */
  async function readMirrorAlone<T>(key: string, codec: Codec<T>, failure: unknown): Promise<T> {
    const value = codec.decode(await mirrored.readMirror(key));
    if (value === null) throw failure;
    return value;
  }

  async function readMany<T>(keys: readonly string[], codec: Codec<T>): Promise<(T | null)[]> {
    let texts: (string | null)[];
    try {
      texts = await mirrored.readStored(keys);
    } catch (failure) {
      return Promise.all(keys.map((key) => readMirrorAlone(key, codec, failure)));
    }
    const found = await Promise.all(
      keys.map(async (key, index) => {
        const stored = texts[index] ?? null;
        const value = codec.decode(stored);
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
      values.push(value ?? (await recover(key, stored, mirror, codec)));
    }
    return values;
  }

  return {
    ...mirrored,
    readMany,
    read: async (key, codec) => (await readMany([key], codec))[0] ?? null,
    whenSetAside: () => somethingSetAside,
  };
}
