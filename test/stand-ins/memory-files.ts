import { Buffer } from 'node:buffer';
import type { FileStore } from '@stickleaf/types';

export interface MemoryFiles extends FileStore {
  /** By path, for a test to look into or damage. */
  contents: Map<string, Uint8Array>;
}

const PLENTY_OF_BYTES = 10 * 1024 ** 3;

export function createMemoryFiles(initial: Iterable<[string, Uint8Array]> = []): MemoryFiles {
  const contents = new Map(initial);
  const pathsAt = (path: string): string[] =>
    contents.has(path)
      ? [path]
      : [...contents.keys()].filter((known) => known.startsWith(`${path}/`));

  return {
    contents,
    readBytes: async (path) => contents.get(path) ?? null,
    async readText(path) {
      const bytes = contents.get(path);
      return bytes ? Buffer.from(bytes).toString() : null;
    },
    async write(path, content) {
      contents.set(
        path,
        typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content,
      );
    },
    async move(from, to) {
      const sources = pathsAt(from);
      if (sources.length === 0 || pathsAt(to).length > 0)
        throw new Error(`Cannot move ${from} to ${to}`);
      for (const path of sources) {
        contents.set(to + path.slice(from.length), contents.get(path)!);
        contents.delete(path);
      }
    },
    async remove(path) {
      for (const known of pathsAt(path)) contents.delete(known);
    },
    async list(folder) {
      const prefix = folder && `${folder}/`;
      const inside = [...contents.keys()].filter((path) => path.startsWith(prefix));
      return [...new Set(inside.map((path) => path.slice(prefix.length).split('/')[0]!))];
    },
    freeBytes: async () => PLENTY_OF_BYTES,
    uri: async (path) => (contents.has(path) ? `memory:///${path}` : null),
  };
}
