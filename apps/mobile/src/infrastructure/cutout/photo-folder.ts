import type { FileStore } from '@stickleaf/types';

/** One photo's scratch files. Nothing is left once it is closed, not even by a write under way. */
export class PhotoFolder {
  private closed = false;
  private written = 0;

  constructor(
    private readonly files: FileStore,
    private readonly name: string,
  ) {}

  assertOpen(): void {
    if (this.closed) throw new Error('The photo was closed');
  }

  /** Gives the new file's path, which is never reused, since image views cache by it. */
  async add(fileName: string, bytes: Uint8Array): Promise<string> {
    this.assertOpen();
    const path = `${this.name}/${this.written++}-${fileName}`;
    await this.files.write(path, bytes);
    if (this.closed) await this.files.remove(this.name);
    this.assertOpen();
    return path;
  }

  async read(path: string): Promise<Uint8Array> {
    const bytes = await this.files.readBytes(path);
    if (!bytes) throw new Error('A scratch file is gone');
    return bytes;
  }

  close(): Promise<void> {
    this.closed = true;
    return this.files.remove(this.name);
  }
}
