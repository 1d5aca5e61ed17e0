import { openDB, type DBSchema } from 'idb';

interface Tables extends DBSchema {
  keyValues: { key: string; value: string };
  files: { key: string; value: Uint8Array };
  scratch: { key: string; value: Uint8Array };
}

export const database = openDB<Tables>('stickleaf', 1, {
  upgrade(db) {
    db.createObjectStore('keyValues');
    db.createObjectStore('files');
    db.createObjectStore('scratch');
  },
});
