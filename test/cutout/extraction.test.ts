import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { boundsOf } from '@stickleaf/mobile/src/infrastructure/cutout/shapes/boxes';
import { contains } from '@stickleaf/mobile/src/infrastructure/cutout/shapes/rings';
import { MODEL_PATH } from '../../scripts/cutout/node-tools';
import { drawPhoto, findRed, RED, setUp } from './workbench';

const disc = (x, radius, fill = RED) => `<circle cx="${x}" cy="150" r="${radius}" fill="${fill}"/>`;
const photoOf = (...shapes) => drawPhoto(400, 300, shapes.join(''));
const holds = (mask, ...xs) => xs.map((x) => contains(mask.rings, { x, y: 150 }));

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

  it('keeps the first pass when the second would be sliced at its crop', async () => {
    const { extract, run } = await setUp();
    const { photo, cut } = await extract(await photoOf(disc(200, 40)));
    run.mockResolvedValue(new Float32Array(320 * 320).fill(1));
    const unsure = { ...cut, mask: { ...cut.mask, pass: { ...cut.mask.pass, confidence: 0.5 } } };
    expect(await photo.refine(unsure)).toBe(unsure);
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

describe('touch up', () => {
  const tap = (x) => ({ tool: 'tap', point: { x, y: 150 }, zoom: 1 });
  const brush = (tool, width, ...points) => ({
    tool,
    width,
    points: points.map(([x, y]) => ({ x, y })),
  });
  const block = (x, fill) => `<rect x="${x}" y="100" width="100" height="100" fill="${fill}"/>`;
  let photo;
  let mask;
  beforeAll(async () => {
    const { extract } = await setUp();
    ({
      photo,
      cut: { mask },
    } = await extract(await photoOf(block(50, '#e0e000'), block(150, RED), block(250, '#0000ff'))));
  });

  it('adds the part that is tapped, up to its edges, with no seam', () => {
    expect(holds(mask, 100, 200, 300)).toEqual([true, true, false]);
    const { rings } = photo.touchUp(mask, tap(290));
    expect(rings).toHaveLength(1);
    const { x, y, width, height } = boundsOf(rings[0]);
    expect(
      Math.max(...[x - 50, y - 100, x + width - 350, y + height - 200].map(Math.abs)),
    ).toBeLessThan(3);
  });

  it('takes away the part that is tapped, leaving no rim of it', () => {
    const { rings } = photo.touchUp(mask, tap(100));
    expect(Math.abs(boundsOf(rings.flat()).x - 150)).toBeLessThan(3);
  });

  it('never drops a small part when adding another beside it', () => {
    const dotted = photo.touchUp(mask, brush('add', 16, [368, 150]));
    expect(holds(photo.touchUp(dotted, tap(290)), 300, 368)).toEqual([true, true]);
  });

  it('paints and erases exactly, and a touch that never moved leaves a dot', () => {
    const erased = photo.touchUp(mask, brush('erase', 20, [120, 50], [120, 250]));
    expect(holds(erased, 109, 111, 129, 131)).toEqual([true, false, false, true]);
    const dotted = photo.touchUp(erased, brush('add', 10, [370, 150]));
    expect(holds(dotted, 111, 364, 366, 374, 376)).toEqual([false, false, true, true, false]);
  });

  it('paints nothing beyond the photo', () => {
    const { rings } = photo.touchUp(mask, brush('add', 20, [100, 150], [-80, 150]));
    expect(boundsOf(rings.flat()).x).toBeCloseTo(0, 0);
    expect(photo.touchUp(mask, brush('add', 20, [-80, 150])).rings).toBe(mask.rings);
  });
});
