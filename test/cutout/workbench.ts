import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCutout } from '@stickleaf/mobile/src/infrastructure/cutout/create-cutout';
import { contains } from '@stickleaf/mobile/src/infrastructure/cutout/shapes/rings';
import sharp from 'sharp';
import { loadNodeTools } from '../../scripts/cutout/node-tools';
import { createMemoryFiles } from '../stand-ins/memory-files';

export const RED = '#e00000';

const folder = mkdtempSync(path.join(tmpdir(), 'stickleaf-cutout-'));
let photosDrawn = 0;
afterAll(() => rmSync(folder, { recursive: true }));
jest.setTimeout(120_000);

/** Writes SVG shapes as a PNG, on green unless the background is `null`. */
export async function drawPhoto(width, height, shapes, background = '#208060') {
  const file = path.join(folder, `${photosDrawn++}.png`);
  const image = sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`));
  await image
    .flatten(background ? { background } : false)
    .withExif({ IFD0: { Artist: 'Private' } })
    .toFile(file);
  return file;
}

/** A model for which red is the subject, so that a test knows the right shape. */
export async function findRed(input) {
  return input
    .slice(0, 320 * 320)
    .map((red) => (red > 1.7 ? 1 : red < -1.5 ? 0 : (red + 1.5) / 3.2));
}

/** The shipped pipeline on real Skia. */
export async function setUp(changes = {}) {
  const run = jest.fn(findRed);
  const scratchFiles = createMemoryFiles();
  const tools = { ...(await loadNodeTools()), loadSubjectModel: async () => ({ run }) };
  const cutout = createCutout({ ...tools, scratchFiles, ...changes });
  const extract = async (file) => ({
    photo: await cutout.open(file),
    cut: await cutout.extract(file),
  });
  return { cutout, extract, run, scratchFiles };
}

/** Whether a mask holds each of these points, along the middle of a photo 300 px high. */
export const holds = (mask, ...xs) => xs.map((x) => contains(mask.rings, { x, y: 150 }));

export async function pixelsOf(png) {
  const { data, info } = await sharp(Buffer.from(png))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x, y) => {
    const inside = x >= 0 && y >= 0 && x < info.width && y < info.height;
    const start = (Math.floor(y) * info.width + Math.floor(x)) * 4;
    return inside ? [...data.subarray(start, start + 4)] : [0, 0, 0, 0];
  };
  return { ...info, data, at };
}
