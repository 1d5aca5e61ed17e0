import type { FileStore } from '@stickleaf/types';
import { createTurns, type InTurn } from '../create-turns';
import { mirrorPath } from './journal-layout';
import type { MirroredKeys } from './mirrored-keys';
import type { Codec } from './record-codec';
import { leaveForLater } from './turns';

type Decoder = Pick<Codec<unknown>, 'decode'>;

/** Compares a text just read with its mirror, in the background, and rewrites one that differs. */
export type CheckMirror = (key: string, text: string, codec: Decoder) => void;

export function createMirrorCheck(
  mirrored: MirroredKeys,
  files: FileStore,
  inTurn: InTurn,
): CheckMirror {
  const checked = new Set<string>();
  const oneAtATime = createTurns();

  const mirrorHolds = async (key: string, text: string): Promise<boolean> =>
    (await mirrored.readMirror(key).catch(() => null)) === text;

  /** Reads both sides afresh, since the record may have been saved or deleted meanwhile. */
  async function rewrite(key: string, codec: Decoder): Promise<void> {
    const [text] = await mirrored.readStored([key]);
    if (!text || (await mirrorHolds(key, text)) || codec.decode(text) === null) return;
    await files.write(mirrorPath(key), text);
  }

  return (key, text, codec) => {
    if (checked.has(key)) return;
    checked.add(key);
    oneAtATime(async () => {
      // It lets whatever is waiting go first, and holds no turn while it looks.
      await inTurn(async () => undefined);
      if (!(await mirrorHolds(key, text))) await inTurn(() => rewrite(key, codec));
    }).catch(leaveForLater);
  };
}
