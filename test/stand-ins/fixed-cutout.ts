import type { Cut, Cutout, Extraction, FileStore, OpenPhoto } from '@stickleaf/types';

/** One white pixel. */
const PNG = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGP4DwQACfsD/fteaysAAAAASUVORK5CYII=',
    'base64',
  ),
);
const SIZE = { width: 100, height: 100 };
const SQUARE = [
  { x: 0, y: 0 },
  { x: 100, y: 0 },
  { x: 100, y: 100 },
  { x: 0, y: 100 },
];

/** A cutout that gives a fixed PNG for every photo, or "none", or "unsupported". */
export function createFixedCutout(
  scratchFiles: FileStore,
  outcome: 'subject' | 'none' | 'unsupported' = 'subject',
): Cutout {
  const cut: Cut = {
    ...SIZE,
    pngPath: 'fixed.png',
    kind: 'cutout',
    mask: { rings: [SQUARE], pass: null },
    frame: { x: 0, y: 0, ...SIZE },
    outline: [SQUARE.flatMap(({ x, y }) => [x, y])],
    doubtful: false,
  };
  const extraction: Extraction = outcome === 'subject' ? cut : outcome;
  const photo: OpenPhoto = {
    ...SIZE,
    path: cut.pngPath,
    refine: async (first) => first,
    extractWithin: async () => extraction,
    touchUp: (mask) => mask,
    cut: async () => cut,
    cutWhole: async () => ({ ...cut, kind: 'wholePhoto' }),
    toDraft: async ({ kind, outline }) => ({
      ...SIZE,
      kind,
      outline,
      imagePng: PNG,
      thumbPng: PNG,
    }),
  };
  const writePng = (): Promise<void> => scratchFiles.write(cut.pngPath, PNG);
  return {
    warmUp: () => undefined,
    open: () => writePng().then(() => photo),
    extract: () => writePng().then(() => extraction),
    close: () => scratchFiles.remove(cut.pngPath),
  };
}
