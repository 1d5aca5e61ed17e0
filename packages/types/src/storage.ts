/** The part of AsyncStorage that the journal uses. */
export interface KeyValueStore {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Files under one root. Paths are relative to it, with `/` between folders. */
export interface FileStore {
  /** `null` when there is no such file. */
  readBytes(path: string): Promise<Uint8Array | null>;
  readText(path: string): Promise<string | null>;
  /** Makes missing folders. Not atomic: a stop can leave part of the file. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Renames a file or folder in one step, making missing folders. Rejects if `to` exists. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** The names of the files and folders directly in a folder (`''` is the root). */
  list(folder: string): Promise<string[]>;
  /** `null` when the system doesn't say. */
  freeBytes(): Promise<number | null>;
  /** An address that expo-image can show, or `null` when there is no such file. */
  uri(path: string): Promise<string | null>;
}
