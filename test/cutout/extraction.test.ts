import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { contains } from '@stickleaf/mobile/src/infrastructure/cutout/shapes/rings';
import { MODEL_PATH } from '../../scripts/cutout/node-tools';
import { drawPhoto, findRed, holds, pixelsOf, RED, setUp } from './workbench';

const disc = (x, radius, fill = RED) => `<circle cx="${x}" cy="150" r="${radius}" fill="${fill}"/>`;
const photoOf = (...shapes) => drawPhoto(400, 300, shapes.join(''));

it('ships the published U²-Netp', () => {
  expect(createHash('sha256').update(readFileSync(MODEL_PATH)).digest('hex')).toBe(
    '309c8469258dda742793dce0ebea8e6dd393174f89934733ecc8b14c76f4ddd8',
  );
});

describe('extract', () => {
  it('gives "none" when the model is sure of nothing', async () => {
    const { cutout } = await setUp();
    expect(await cutout.extract(await photoOf(disc(200, 100, '#a00000')))).toBe('none');
  });

  it('gives "unsupported" where there is no model runtime', async () => {
    const { cutout } = await setUp({ loadSubjectModel: async () => 'unsupported' });
    expect(await cutout.extract(await photoOf(disc(200, 100)))).toBe('unsupported');
  });

  it('calls a subject doubtful when the model is unsure of much of it', async () => {
    const { cutout } = await setUp();
    expect(
      await cutout.extract(await photoOf(disc(200, 100, '#a00000'), disc(200, 50))),
    ).toMatchObject({ doubtful: true });
  });

  it('decodes the photo once on the way to the preview', async () => {
    const { cutout } = await setUp();
    const decode = jest.spyOn(CanvasKit, 'MakeImageFromEncoded');
    await cutout.extract(await photoOf(disc(200, 100)));
    expect(decode).toHaveBeenCalledTimes(1);
    decode.mockRestore();
  });

  it('rejects a file that is no photo, and writes nothing', async () => {
    const { cutout, scratchFiles } = await setUp();
    await expect(cutout.extract(__filename)).rejects.toMatchObject({ reason: 'unreadable' });
    expect(await scratchFiles.list('')).toEqual([]);
  });

  it('loads the model only when asked, again after a failure, and then no more', async () => {
    const loadSubjectModel = jest
      .fn()
      .mockRejectedValueOnce(new Error('No memory'))
      .mockResolvedValue({ run: findRed });
    const { cutout } = await setUp({ loadSubjectModel });
    expect(loadSubjectModel).not.toHaveBeenCalled();
    await expect(cutout.extract(await photoOf())).rejects.toThrow('No memory');
    cutout.warmUp();
    expect(await cutout.extract(await photoOf())).toBe('none');
    expect(loadSubjectModel).toHaveBeenCalledTimes(2);
  });

  it.each(['the model runs', 'the sticker is written'])(
    'leaves no file when closed while %s',
    async (moment) => {
      const { cutout, run, scratchFiles } = await setUp();
      const file = await photoOf(disc(200, 100));
      await cutout.open(file);
      const closingFirst =
        (work) =>
        (...args) =>
          cutout.close(file).then(() => work(...args));
      if (moment === 'the model runs') run.mockImplementation(closingFirst(findRed));
      else scratchFiles.write = closingFirst(scratchFiles.write);
      await expect(cutout.extract(file)).rejects.toThrow('closed');
      expect(await scratchFiles.list('')).toEqual([]);
    },
  );
});

describe('refine', () => {
  it('runs no second pass on a large, sure subject', async () => {
    const { extract, run } = await setUp();
    const { photo, cut } = await extract(await photoOf(disc(200, 130)));
    expect(cut.doubtful).toBe(false);
    expect(await photo.refine(cut)).toBe(cut);
    expect(run).toHaveBeenCalledTimes(1);
  });

  it('looks again at a small subject, and finds it in the same place', async () => {
    const { extract, run } = await setUp();
    const { photo, cut } = await extract(await photoOf(disc(80, 30), disc(120, 15)));
    const { mask } = await photo.refine(cut);
    expect(run).toHaveBeenCalledTimes(2);
    expect(mask).not.toBe(cut.mask);
    expect(holds(mask, 49, 51, 134, 136)).toEqual([false, true, true, false]);
    expect([75, 110].map((x) => contains(mask.rings, { x, y: 125 }))).toEqual([true, false]);
  });

  /** Whether a second pass is taken, when it is the surer one and sees these shapes in its crop. */
  async function takesSecondPass(...shapes) {
    const { extract, run } = await setUp();
    const { photo, cut } = await extract(await photoOf(disc(200, 40)));
    const { data } = await pixelsOf(readFileSync(await drawPhoto(320, 320, shapes.join(''), null)));
    run.mockResolvedValue(new Float32Array(320 * 320).map((_, at) => data[at * 4 + 3] / 255));
    const unsure = { ...cut, mask: { ...cut.mask, pass: { ...cut.mask.pass, confidence: 0.5 } } };
    return (await photo.refine(unsure)) !== unsure;
  }
  // In the crop, the first pass's disc has a radius of 107.
  const middle = (radius) => `<circle cx="160" cy="160" r="${radius}"/>`;
  const handle = (end) => `<path d="M160 160H${end}" stroke="black" stroke-width="30"/>`;

  it('drops a second pass that runs into its crop, though it agrees with the first', async () => {
    expect(await takesSecondPass(middle(107), handle(305))).toBe(true);
    expect(await takesSecondPass(middle(107), handle(320))).toBe(false);
  });

  it('drops a second pass that disagrees with the first, though it fits its crop', async () => {
    expect(await takesSecondPass(middle(95))).toBe(true);
    expect(await takesSecondPass(middle(75))).toBe(false);
  });
});

it('cuts only what is in the user’s box', async () => {
  const { extract } = await setUp();
  const { photo, cut } = await extract(await photoOf(disc(100, 60), disc(300, 40)));
  expect(holds(cut.mask, 100, 300)).toEqual([true, true]);
  const chosen = await photo.extractWithin({ x: 240, y: 90, width: 200, height: 120 });
  expect(holds(chosen.mask, 100, 300)).toEqual([false, true]);
  expect(await photo.extractWithin({ x: 0, y: 0, width: 400, height: 60 })).toBe('none');
});

describe('a picture with a clear background', () => {
  const pictureOf = (...shapes) => drawPhoto(1000, 300, shapes.join(''), null);

  it('keeps its own edge within the user’s box, without the model', async () => {
    const { extract, run } = await setUp();
    const { photo } = await extract(await pictureOf(disc(100, 60, 'black'), disc(300, 40)));
    const { mask } = await photo.extractWithin({ x: -20, y: 60, width: 160, height: 180 });
    expect(holds(mask, 38, 42, 138, 142, 300)).toEqual([false, true, true, false, false]);
    expect(await photo.extractWithin({ x: 0, y: 0, width: 400, height: 60 })).toBe('none');
    expect(run).not.toHaveBeenCalled();
  });

  it('goes to the model when the box has no clear part, as in a window’s screenshot', async () => {
    const { extract } = await setUp();
    const pane = '<rect width="500" height="300" fill="#208060"/>';
    const { photo } = await extract(await pictureOf(pane, disc(300, 40)));
    const { mask } = await photo.extractWithin({ x: 240, y: 90, width: 120, height: 120 });
    expect(holds(mask, 250, 300)).toEqual([false, true]);
  });

  it('keeps every hairline, wherever it lies, and through a touch-up too', async () => {
    const heights = [40.5, 61.5, 82.5, 103.5, 125];
    const lines = heights.map((y) => `<path d="M20 ${y}h960" stroke="black" opacity="0.9"/>`);
    const { extract } = await setUp();
    const { photo, cut } = await extract(await pictureOf(...lines));
    const point = { x: 500, y: 250 };
    const brushed = photo.touchUp(cut.mask, { tool: 'add', points: [point], width: 40 });
    const tapped = photo.touchUp(brushed, { tool: 'tap', point, zoom: 1 });
    for (const { rings } of [cut.mask, brushed, tapped])
      expect(heights.filter((y) => contains(rings, { x: 500, y }))).toEqual(heights);
  });
});
