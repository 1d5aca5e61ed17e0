import type { FileStore, KeyValueStore } from '@stickleaf/types';
import { createMemoryFiles, type MemoryFiles } from './memory-files';
import { createMemoryKeyValues, type MemoryKeyValues } from './memory-key-values';

/** How much of the unlucky write lands, and whether the app lives to see it fail. */
const FAULTS = {
  stop: { lands: 'all', fatal: true },
  stopHalfway: { lands: 'half', fatal: true },
  fail: { lands: 'none', fatal: false },
  failHalfway: { lands: 'half', fatal: false },
} as const;

export type Fault = keyof typeof FAULTS;
export const EVERY_FAULT = Object.keys(FAULTS) as Fault[];

const HUGE_DISK = 1e12;

const sum = (sized: Iterable<{ length: number } | null>) =>
  [...sized].reduce((total, each) => total + (each?.length ?? 0), 0);

/** A phone's storage as one run of the app sees it, with faults on demand. */
export class FaultyStorage {
  readonly keyValues: KeyValueStore;
  readonly files: FileStore;
  readonly cost = { calls: 0, charactersRead: 0, charactersWritten: 0 };
  /** The size of the disk. */
  capacity = HUGE_DISK;
  struck = false;
  stopped = false;
  private plan: { fault: Fault; writesLeft: number } | null = null;

  constructor(
    private readonly realKeyValues: MemoryKeyValues = createMemoryKeyValues(),
    private readonly realFiles: MemoryFiles = createMemoryFiles(),
  ) {
    const [keyValues, files] = [realKeyValues, realFiles];
    this.keyValues = {
      multiGet: (keys) => this.read(keyValues.multiGet(keys), (rows) => sum(rows.flat())),
      getAllKeys: () => this.read(keyValues.getAllKeys(), sum),
      setItem: (key, text) => this.write(text.length, () => keyValues.setItem(key, text)),
      // A database needs room for its log even to delete.
      multiRemove: (keys) => this.write(1, () => keyValues.multiRemove(keys)),
    };
    this.files = {
      readBytes: (path) => this.read(files.readBytes(path), (bytes) => sum([bytes])),
      readText: (path) => this.read(files.readText(path), (text) => sum([text])),
      list: (folder) => this.read(files.list(folder), sum),
      uri: files.uri,
      freeBytes: async () => this.freeBytes(),
      move: (from, to) => this.write(0, () => files.move(from, to)),
      write: (path, content) => {
        // A disk tears between any two bytes, also inside a character.
        const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
        return this.write(
          bytes.length,
          () => files.write(path, bytes),
          () => files.write(path, bytes.slice(0, Math.min(bytes.length / 2, this.freeBytes()))),
        );
      },
      remove: (path) =>
        this.write(
          0,
          () => files.remove(path),
          async () => {
            const inside = this.paths().filter((known) => known.startsWith(`${path}/`));
            inside.forEach((known, index) => index % 2 === 1 && files.contents.delete(known));
          },
        ),
    };
  }

  get records() {
    return this.realKeyValues.contents;
  }

  /** The files with no faults in the way, for a test to look into or damage. */
  get disk() {
    return this.realFiles;
  }

  paths() {
    return [...this.realFiles.contents.keys()].sort();
  }

  /** What the next launch finds. */
  copy() {
    const next = new FaultyStorage(
      createMemoryKeyValues(this.records),
      createMemoryFiles(this.disk.contents),
    );
    next.capacity = this.capacity;
    return next;
  }

  /** The fault strikes the nth write from now, counting from 1. */
  arm(fault: Fault, nthWrite: number) {
    this.plan = { fault, writesLeft: nthWrite };
    this.struck = false;
  }

  disarm() {
    this.plan = null;
  }

  /** Other apps take all the rest. */
  leaveFree(bytes: number) {
    this.capacity = this.usedBytes() + bytes;
  }

  private usedBytes() {
    return sum(this.records.values()) + sum(this.disk.contents.values());
  }

  private freeBytes() {
    return this.capacity === HUGE_DISK ? this.capacity : this.capacity - this.usedBytes();
  }

  private async read<T>(reading: Promise<T>, sizeOf: (result: T) => number) {
    if (this.stopped) throw new Error('The app has stopped');
    const result = await reading;
    this.cost.calls++;
    this.cost.charactersRead += sizeOf(result);
    return result;
  }

  private async write(size: number, all: () => Promise<void>, half?: () => Promise<void>) {
    if (this.stopped) throw new Error('The app has stopped');
    this.cost.calls++;
    this.cost.charactersWritten += size;
    if (size > this.freeBytes()) {
      await half?.();
      throw new Error('No space left on device');
    }
    if (!this.plan || --this.plan.writesLeft > 0) return all();

    const { lands, fatal } = FAULTS[this.plan.fault];
    [this.plan, this.struck, this.stopped] = [null, true, fatal];
    await { all, half, none: undefined }[lands]?.();
    throw new Error('The write failed');
  }
}
