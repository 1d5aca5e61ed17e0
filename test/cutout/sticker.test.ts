import { skiaBytesInUse } from '../../bench/cutout/costs/skia-memory';
import { drawPhoto, pixelsOf, RED, setUp } from './workbench';

const WHITE = [255, 255, 255, 255];

/** The length of white along a ray from the centre. The subject must have no green in it. */
function whiteAlong({ at, width, height }, angle) {
  let length = 0;
  for (let reach = 0.125; reach < width; reach += 0.25) {
    const [, green, , alpha] = at(
      width / 2 + reach * Math.cos(angle),
      height / 2 + reach * Math.sin(angle),
    );
    length += 0.25 * (green / 255) * (alpha / 255);
  }
  return length;
}

function chunksOf(png) {
  const bytes = Buffer.from(png);
  const names = new Set();
  for (let at = 8; at < bytes.length; at += bytes.readUInt32BE(at) + 12)
    names.add(bytes.toString('latin1', at + 4, at + 8));
  return [...names];
}

describe('the sticker of a disc', () => {
  let draft;
  let shown;
  beforeAll(async () => {
    const { extract, scratchFiles } = await setUp();
    const { photo, cut } = await extract(
      await drawPhoto(2400, 1600, `<circle cx="1100" cy="800" r="600" fill="${RED}"/>`),
    );
    const refined = await photo.refine(cut);
    draft = await photo.toDraft(refined);
    shown = await scratchFiles.readBytes(refined.pngPath);
  });

  it('is 1024 px with its outline, though the disc spans half the photo, with a 256 px thumbnail', async () => {
    const [image, thumbnail] = await Promise.all([draft.imagePng, draft.thumbPng].map(pixelsOf));
    expect(image).toMatchObject({ width: draft.width, height: draft.height });
    expect(Math.max(image.width, image.height)).toBe(1024);
    expect(Math.max(thumbnail.width, thumbnail.height)).toBe(256);
  });

  it('is saved exactly as it was shown', () => {
    expect(Buffer.from(draft.imagePng).equals(Buffer.from(shown))).toBe(true);
  });

  it('has a white outline of 3% of its long side, within 1 px all round', async () => {
    const image = await pixelsOf(draft.imagePng);
    for (let degrees = 0; degrees < 360; degrees += 7) {
      expect(Math.abs(whiteAlong(image, (degrees * Math.PI) / 180) - 0.03 * 1024)).toBeLessThan(1);
    }
  });

  it('has no fringe of background, no ghost and no dark rim', async () => {
    const { data } = await pixelsOf(draft.imagePng);
    let faults = 0;
    for (let at = 0; at < data.length; at += 4) {
      const alpha = data[at + 3];
      if (alpha === 255 ? data[at] < 215 : alpha > 0 && data[at + 1] < 250) faults++;
    }
    expect(faults).toBe(0);
  });

  it.each(['imagePng', 'thumbPng'])(
    'has no metadata, and no colour under clear pixels, in %s',
    async (name) => {
      const pixelChunks = ['IHDR', 'sBIT', 'sRGB', 'IDAT', 'IEND'];
      expect(chunksOf(draft[name]).filter((chunk) => !pixelChunks.includes(chunk))).toEqual([]);
      const { data } = await pixelsOf(draft[name]);
      const underClear = new Set();
      for (let at = 0; at < data.length; at += 4)
        if (data[at + 3] === 0) underClear.add(data.readUInt32BE(at));
      expect([...underClear]).toEqual([0]);
    },
  );

  it('records its die-cut shape in a few whole points', () => {
    const [ring, ...others] = draft.outline;
    expect(others).toEqual([]);
    expect(ring.length / 2).toBeGreaterThanOrEqual(30);
    expect(ring.length / 2).toBeLessThanOrEqual(64);
    expect(ring.every(Number.isInteger)).toBe(true);
    for (let at = 0; at < ring.length; at += 2) {
      expect(Math.abs(Math.hypot(ring[at] - 512, ring[at + 1] - 512) - 512)).toBeLessThan(4);
    }
  });
});

it('makes a whole photo a rounded rectangle with the same outline, without the model', async () => {
  const { cutout, run } = await setUp();
  const photo = await cutout.open(await drawPhoto(1200, 600, '', RED));
  const draft = await photo.toDraft(await photo.cutWhole());
  const image = await pixelsOf(draft.imagePng);
  expect(draft).toMatchObject({ kind: 'wholePhoto', width: 1024 });
  for (const angle of [0, Math.PI / 2])
    expect(Math.abs(whiteAlong(image, angle) - 30.72)).toBeLessThan(1);
  expect(image.at(8, 8)[3]).toBe(0);
  expect(image.at(34, 34)).toEqual(WHITE);
  expect(run).not.toHaveBeenCalled();
});

it.each([
  [1, 1],
  [3000, 2],
])('makes a sticker of a whole photo of %i × %i px', async (width, height) => {
  const { extract } = await setUp();
  const { photo } = await extract(await drawPhoto(width, height, '', RED));
  const draft = await photo.toDraft(await photo.cutWhole());
  expect(draft.outline).toHaveLength(1);
  expect(Math.min(draft.width, draft.height)).toBeGreaterThan(44);
});

it('keeps the own edge of a picture with a clear background, small parts and all', async () => {
  const { extract, run } = await setUp();
  const shapes =
    '<rect x="100" y="100" width="300" height="300" fill="blue"/><rect x="540" y="240" width="30" height="20" fill="blue"/>';
  const { photo, cut } = await extract(await drawPhoto(700, 500, shapes, null));
  const { at, width } = await pixelsOf((await photo.toDraft(await photo.refine(cut))).imagePng);
  const over = (x, y) =>
    at(...[x - cut.frame.x, y - cut.frame.y].map((side) => (side * width) / cut.frame.width));
  expect(run).not.toHaveBeenCalled();
  expect([over(102, 102), over(555, 250)]).toEqual(Array(2).fill([0, 0, 255, 255]));
  expect(over(98, 250)).toEqual(WHITE);
});

it('gives back all of Skia’s memory, sticker after sticker', async () => {
  const { cutout, extract } = await setUp();
  const file = await drawPhoto(
    400,
    300,
    `<ellipse cx="200" cy="150" rx="70" ry="25" fill="${RED}"/>`,
  );
  async function bytesAfter(count) {
    for (let made = 0; made < count; made++) {
      const { photo, cut } = await extract(file);
      await photo.toDraft(await photo.refine(cut));
      photo.touchUp(cut.mask, { tool: 'tap', point: { x: 200, y: 150 }, zoom: 1 });
      photo.touchUp(cut.mask, { tool: 'add', points: [{ x: 280, y: 150 }], width: 30 });
      await cutout.close(file);
    }
    return skiaBytesInUse();
  }
  const settled = await bytesAfter(1);
  // Less than one 256 px thumbnail, over five stickers.
  expect((await bytesAfter(5)) - settled).toBeLessThan(256 * 256 * 4);
});
