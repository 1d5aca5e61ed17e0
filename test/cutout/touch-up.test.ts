import { boundsOf } from '@stickleaf/mobile/src/infrastructure/cutout/shapes/boxes';
import { drawPhoto, holds, RED, setUp } from './workbench';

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
  } = await extract(
    await drawPhoto(400, 300, block(50, '#e0e000') + block(150, RED) + block(250, '#0000ff')),
  ));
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

describe('a later touch', () => {
  const after = (...touches) => touches.reduce((last, touch) => photo.touchUp(last, touch), mask);

  it('with Add round the edge leaves an erased dot erased', () => {
    const roundTheEdge = brush('add', 26, [60, 100], [250, 100], [250, 200]);
    const touched = after(brush('erase', 12, [200, 150]), roundTheEdge);
    expect(holds(touched, 193, 195, 205, 207, 260)).toEqual([true, false, false, true, true]);
  });

  it.each([
    ['a dot that it would tidy', brush('erase', 12, [238, 150]), [233, 243]],
    ['a line that it would smooth over', brush('erase', 3, [244, 130], [244, 170]), [243, 245]],
    ['a notch that it would spread into', brush('erase', 30, [250, 150]), [236, 250, 264]],
  ])('that adds a part leaves erased %s', (_, erasure, places) => {
    const touched = after(erasure, tap(290));
    expect(holds(touched, ...places)).not.toContain(true);
    expect(holds(touched, 225, 270, 340)).toEqual([true, true, true]);
  });

  it('that takes a part away leaves a dot that was added beside it', () => {
    expect(holds(after(brush('add', 16, [34, 150]), tap(100)), 34, 100)).toEqual([true, false]);
  });

  it('on an erased place brings it back for good', () => {
    const erasure = brush('erase', 20, [235, 150]);
    for (const mend of [tap(235), brush('add', 30, [235, 150])])
      expect(holds(after(erasure, mend, tap(290)), 235, 243, 300)).toEqual([true, true, true]);
  });
});
