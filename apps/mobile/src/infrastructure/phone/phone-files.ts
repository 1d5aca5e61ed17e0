import type { FileStore } from '@stickleaf/types';
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { excludeFromBackup } from '../../../modules/backup-exclusion';

const IF_MISSING = { intermediates: true, idempotent: true };

/** Files in one folder that no backup takes. */
export function createPhoneFiles(place: 'document' | 'cache', name: string): FileStore {
  const root = new Directory(Paths[place], name);
  let excluded = false;

  // A new folder starts without the no-backup mark, and setting it again does no harm.
  function readyRoot(): Directory {
    excluded &&= root.exists;
    if (!excluded) {
      root.create(IF_MISSING);
      excludeFromBackup(root.uri);
      excluded = true;
    }
    return root;
  }

  const fileAt = (path: string): File => new File(readyRoot(), path);
  const folderAt = (path: string): Directory => new Directory(readyRoot(), path);
  const ifThere = <T extends File | Directory>(entry: T): T | null => (entry.exists ? entry : null);
  const entryAt = (path: string): File | Directory | null =>
    ifThere(folderAt(path)) ?? ifThere(fileAt(path));
  const readBytes: FileStore['readBytes'] = async (path) => ifThere(fileAt(path))?.bytes() ?? null;

  return {
    readBytes,
    async readText(path) {
      // On iOS `File.text` throws if a torn write ended inside a character.
      const bytes = await readBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },
    async write(path, content) {
      const file = fileAt(path);
      file.parentDirectory.create(IF_MISSING);
      file.write(content);
    },
    async move(from, to) {
      const source = entryAt(from);
      // The library would put a folder inside an existing one, rather than refuse.
      if (!source || entryAt(to)) throw new Error(`Cannot move ${from} to ${to}`);
      const target = source instanceof File ? fileAt(to) : folderAt(to);
      target.parentDirectory.create(IF_MISSING);
      await source.move(target);
    },
    remove: async (path) => entryAt(path)?.delete(),
    async list(path) {
      const folder = folderAt(path);
      // `Directory.list` would block this thread while it makes an object for each of thousands.
      return folder.exists ? readDirectoryAsync(folder.uri) : [];
    },
    // iOS doesn't always know.
    freeBytes: async () => Paths.availableDiskSpace ?? null,
    uri: async (path) => ifThere(fileAt(path))?.uri ?? null,
  };
}
