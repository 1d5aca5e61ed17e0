import { StorageFullError, type FileStore } from '@stickleaf/types';
import { JOURNAL_FOLDER, RESERVE_NAME } from './journal-layout';

const MEGABYTE = 1024 * 1024;
const LEAST_FREE_BYTES = 50 * MEGABYTE;

/** Even deleting takes a little room, so this file holds some back for a phone that fills up. */
const RESERVE_FILE = `${JOURNAL_FOLDER}/${RESERVE_NAME}`;

export interface FreeSpace {
  /** Under 50 MB free, refuses the write unless `isExempt` says that it adds nothing. */
  guard<T>(write: () => Promise<T>, isExempt?: () => Promise<boolean>): Promise<T>;
  /** Runs a write that must work however full the phone is. */
  makeRoomFor<T>(write: () => Promise<T>): Promise<T>;
  /** Call it when the journal folder, and so the reserve, has gone. */
  forgetReserve(): void;
}

export function createFreeSpace(files: FileStore): FreeSpace {
  let hasReserve = false;

  const isLow = async (): Promise<boolean> =>
    ((await files.freeBytes()) ?? Infinity) < LEAST_FREE_BYTES;

  async function keepReserve(): Promise<void> {
    if (hasReserve) return;
    try {
      const isWhole = (await files.readBytes(RESERVE_FILE))?.length === MEGABYTE;
      if (!isWhole) await files.write(RESERVE_FILE, new Uint8Array(MEGABYTE));
      hasReserve = true;
    } catch {
      // It holds nothing of the user's, and the next save tries again.
    }
  }

  async function lendReserve<T>(write: () => Promise<T>): Promise<T> {
    hasReserve = false;
    await files.remove(RESERVE_FILE);
    return write().finally(keepReserve);
  }

  return {
    async guard(write, isExempt) {
      if (!(await isLow())) return write().finally(keepReserve);
      if (await isExempt?.()) return lendReserve(write);
      throw new StorageFullError();
    },
    makeRoomFor: async (write) => ((await isLow()) ? lendReserve(write) : write()),
    forgetReserve() {
      hasReserve = false;
    },
  };
}
