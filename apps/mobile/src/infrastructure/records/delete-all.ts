import {
  prefsAfterDeleteAll,
  type FileStore,
  type KeyValueStore,
  type Prefs,
} from '@stickleaf/types';
import type { CheckedRecords } from './checked-records';
import { formatChange } from './journal-format';
import {
  DELETED_FOLDER,
  imagesFolder,
  JOURNAL_FOLDER,
  mirrorFolder,
  mirrorPath,
  PREFS_KEY,
  RESERVE_NAME,
} from './journal-layout';
import { prefsRecord } from './record-schemas';

export interface DeleteAll {
  /** The one step that deletes the journal. A rename needs no free space. */
  commit(keptPrefs: Prefs): Promise<void>;
  /** Notices a delete that an earlier run began. */
  loadUnfinished(): Promise<void>;
  /** Until it is finished, the record store holds pages that must not be read. */
  isUnfinished(): boolean;
  finish(): Promise<void>;
}

/** These go first, to make room on a full phone for the writes that follow. */
const BULK = [
  `${DELETED_FOLDER}/${RESERVE_NAME}`,
  imagesFolder(DELETED_FOLDER),
  mirrorFolder('pages', DELETED_FOLDER),
];

export function createDeleteAll(
  records: CheckedRecords,
  keyValues: KeyValueStore,
  files: FileStore,
): DeleteAll {
  let unfinished: { keptPrefs?: Prefs } | null = null;

  async function prefsLeftBehind(): Promise<Prefs | null> {
    const copies = [
      ...(await records.readStored([PREFS_KEY])),
      await records.readMirror(PREFS_KEY),
      await files.readText(mirrorPath(PREFS_KEY, DELETED_FOLDER)),
    ].filter((copy) => typeof copy === 'string');
    if (copies.length === 0) return null;
    const prefs = copies.map(prefsRecord.decode).find(Boolean) ?? prefsRecord.salvage(copies);
    return prefs && prefsAfterDeleteAll(prefs);
  }

  return {
    isUnfinished: () => unfinished !== null,
    async commit(keptPrefs) {
      // An unfinished change may hold the newest prefs, but must not stand in the way.
      await records.finish().catch(() => undefined);
      await files.move(JOURNAL_FOLDER, DELETED_FOLDER);
      unfinished = { keptPrefs };
    },
    async loadUnfinished() {
      if ((await files.list('')).includes(DELETED_FOLDER)) unfinished ??= {};
    },
    async finish() {
      if (!unfinished) return;
      await records.loadUnfinished();
      for (const path of BULK) await files.remove(path);
      const keys = (await keyValues.getAllKeys()).filter((key) => key !== PREFS_KEY);
      if (keys.length > 0) await keyValues.multiRemove(keys);
      const prefs = unfinished.keptPrefs ?? (await prefsLeftBehind());
      await records.commit({ ...formatChange, [PREFS_KEY]: prefs && prefsRecord.encode(prefs) });
      await files.remove(DELETED_FOLDER);
      unfinished = null;
    },
  };
}
