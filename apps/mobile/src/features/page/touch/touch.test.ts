import fc from 'fast-check';
import { layOutSelection, openBandOf, stageOf } from '../page-layout';
import { handlePoint } from './frame.worklet';
import { clampToArea, toArtwork, toPage } from './geometry.worklet';
import { itemAt, itemToDrag } from './hit-test.worklet';
import { turnDirection } from './page-turn.worklet';
import { followPinch, withinReach } from './poses.worklet';
import { addFinger, beginStroke, heldItem, keepFinger, moveFingers } from './stroke.worklet';

const page = { width: 400, height: 800 };
const band = openBandOf(page, { top: 40, aboveTabs: 100 });
const stage = stageOf(page, band, 1);

const square = { width: 160, height: 160, rings: [[-80, -80, 80, -80, 80, 80, -80, 80]] };
const diamond = { width: 160, height: 160, rings: [[0, -80, 80, 0, 0, 80, -80, 0]] };
const pen = { width: 160, height: 8, rings: [[-80, -4, 80, -4, 80, 4, -80, 4]] };

const centred = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
const item = (id, shape, pose = {}) => ({ id, shape, pose: { ...centred, ...pose } });
const finger = (x, y, id = 0) => ({ id, x, y });
const near = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 5)]));

function surfaceOf(items, { selected, browsing = false } = {}) {
  return { stage, items, selected, browsing, ...layOutSelection(selected, stage, band) };
}

describe('hit tests', () => {
  const [under, over] = [item('under', square), item('over', diamond)];

  test('a tap goes through a clear corner to the item that shows there', () => {
    expect(itemAt([under, over], { x: 270, y: 330 }, stage)).toBe(under);
    expect(itemAt([under, over], { x: 200, y: 400 }, stage)).toBe(over);
    expect(itemAt([over], { x: 270, y: 330 }, stage)).toBeUndefined();
  });

  test('the shape turns and scales with its item', () => {
    const turned = item('a', diamond, { rotation: Math.PI / 4, scale: 2 });
    expect(itemAt([turned], { x: 305, y: 505 }, stage)).toBe(turned);
    expect(itemAt([turned], { x: 330, y: 400 }, stage)).toBeUndefined();
  });

  test.each([
    ['thin', item('a', pen)],
    ['small', item('a', square, { scale: 0.2 })],
  ])('a %s item has 44 pt to hit', (_, slight) => {
    expect(itemAt([slight], { x: 200, y: 421.5 }, stage)).toBe(slight);
    expect(itemAt([slight], { x: 200, y: 435 }, stage)).toBeUndefined();
  });

  test('the selected item wins a drag from beneath another', () => {
    expect(itemToDrag([under, over], under, { x: 200, y: 400 }, stage)).toBe(under);
  });
});

describe('a stroke', () => {
  const sticker = item('a', square);
  const surface = surfaceOf([sticker]);
  const poseOf = (stroke) => heldItem(stroke, stage).pose;
  const dragged = (from, to, on = surface, ms = 50) =>
    moveFingers(beginStroke(from, on, 0), [to], on, ms);

  test('is a tap while the finger only trembles', () => {
    expect(dragged(finger(200, 400), finger(203, 402)).intent).toBe('tap');
  });

  test('moves an item by all of the finger’s travel', () => {
    const stroke = dragged(finger(210, 410), finger(250, 330));
    expect(poseOf(stroke)).toEqual(near({ ...centred, x: 0.6, y: 0.4 }));
  });

  test('turns the page from paper', () => {
    expect(dragged(finger(350, 200), finger(300, 200)).intent).toBe('turnPage');
  });

  test('takes a second finger anywhere, and does not jump when either lifts', () => {
    let stroke = addFinger(beginStroke(finger(200, 400), surface, 0), finger(300, 400, 1), surface);
    stroke = moveFingers(stroke, [finger(200, 600, 1)], surface, 50);
    const pinched = { ...centred, scale: 2, rotation: Math.PI / 2 };
    expect(poseOf(stroke)).toEqual(near(pinched));

    stroke = keepFinger(stroke, finger(200, 600, 1), stage);
    expect(poseOf(stroke)).toEqual(near(pinched));
    stroke = moveFingers(stroke, [finger(240, 600, 1)], surface, 60);
    expect(poseOf(stroke)).toEqual(near({ ...pinched, x: 0.6 }));
  });

  test('pinches a small item from both sides of it', () => {
    const small = surfaceOf([item('a', square, { scale: 0.2 })]);
    const stroke = addFinger(beginStroke(finger(140, 400), small, 0), finger(260, 400, 1), small);
    expect(heldItem(stroke, stage).id).toBe('a');
  });

  test('still pinches when the first finger has slid a little on paper', () => {
    const stroke = addFinger(
      dragged(finger(90, 400), finger(80, 400)),
      finger(200, 400, 1),
      surface,
    );
    expect(heldItem(stroke, stage).id).toBe('a');
  });

  test('pinches the selected item, not the one that the first finger found beneath it', () => {
    const note = item('note', square, { scale: 0.3 });
    const layered = surfaceOf([sticker, note], { selected: note });
    const stroke = addFinger(
      beginStroke(finger(140, 400), layered, 0),
      finger(200, 400, 1),
      layered,
    );
    expect(heldItem(stroke, stage).id).toBe('note');
  });

  test('pinches the selected item in place from distant paper', () => {
    const selected = surfaceOf([sticker], { selected: sticker });
    const pinch = addFinger(
      beginStroke(finger(50, 200), selected, 0),
      finger(100, 200, 1),
      selected,
    );
    const stroke = moveFingers(pinch, [finger(150, 200, 1)], selected, 50);
    expect(poseOf(stroke)).toEqual(near({ ...centred, scale: 2 }));
  });

  test('that flicks on an arc over an earlier page moves nothing', () => {
    const earlier = surfaceOf([sticker], { browsing: true });
    const setOff = dragged(finger(200, 400), finger(210, 386), earlier, 20);
    expect(moveFingers(setOff, [finger(370, 380)], earlier, 60).intent).toBe('turnPage');
  });

  test('on the handle scales and turns about the centre', () => {
    const selected = surfaceOf([sticker], { selected: sticker });
    const stroke = dragged(finger(286, 314), finger(243, 443), selected);
    expect(poseOf(stroke)).toEqual(near({ ...centred, scale: 0.5, rotation: Math.PI / 2 }));
  });

  test.each([
    ['a quick flick on an earlier page', { browsing: true }, 80, 'turnPage'],
    ['a slow drag on an earlier page', { browsing: true }, 400, 'moveItem'],
    ['a flick of the selected item', { browsing: true, selected: sticker }, 80, 'moveItem'],
    ['a flick on today’s page', {}, 80, 'moveItem'],
  ])('over an item: %s', (_, options, ms, intent) => {
    const stroke = dragged(finger(200, 400), finger(120, 405), surfaceOf([sticker], options), ms);
    expect(stroke.intent).toBe(intent);
  });
});

describe('a pinch', () => {
  const before = [finger(150, 380), finger(230, 450)];

  test('keeps the points it took hold of under the fingers', () => {
    const start = { x: 0.45, y: 0.52, scale: 1.3, rotation: 0.4 };
    const now = [finger(100, 500), finger(260, 420)];
    const pose = followPinch(start, before, now, stage);
    before.forEach((point, index) => {
      const { x, y } = now[index];
      expect(toPage(toArtwork(point, start, stage), pose, stage)).toEqual(near({ x, y }));
    });
  });

  test('stops at 0.2 and at 4', () => {
    expect(followPinch(centred, before, [finger(0, 0), finger(400, 800)], stage).scale).toBe(4);
    expect(followPinch(centred, before, [finger(9, 9), finger(9, 9)], stage).scale).toBe(0.2);
  });
});

test.each([
  ['far and slow', [[-150, 0, 2000]], 1],
  ['short and quick', [[50, 0, 80]], -1],
  ['short and slow', [[50, 0, 1000]], 0],
  ['a twitch', [[10, 0, 10]], 0],
  [
    'a flick after a rest',
    [
      [10, 0, 600],
      [90, 0, 660],
    ],
    -1,
  ],
  [
    'a peek, flung back',
    [
      [320, 0, 500],
      [110, 0, 600],
    ],
    0,
  ],
  [
    'mostly upwards',
    [
      [5, -50, 30],
      [60, -450, 150],
    ],
    0,
  ],
])('a swipe that is %s', (_, moves, direction) => {
  const blank = surfaceOf([]);
  const stroke = moves.reduce(
    (last, [x, y, at]) => moveFingers(last, [finger(x, y)], blank, at),
    beginStroke(finger(0, 0), blank, 0),
  );
  expect(turnDirection(stroke, moves.at(-1)[2], page.width)).toBe(direction);
});

describe('wherever an item is dropped', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const dropped = fc.record({
    id: fc.constant('a'),
    shape: fc.constantFrom(square, diamond, pen),
    pose: fc.record({
      x: between(-1, 2),
      y: between(-1, 2),
      scale: between(0.2, 4),
      rotation: between(-3.14, 3.14),
    }),
  });
  const clearSpots = Array.from({ length: 41 * 81 }, (_, index) => ({
    x: (index % 41) * 10,
    y: Math.floor(index / 41) * 10,
  })).filter(({ x, y }) => y < band.bottom && y > (x < 200 ? 40 : band.top));

  test('it can be tapped again, clear of every button', () => {
    const property = fc.property(dropped, (each) => {
      const rested = { ...each, pose: withinReach(each, stage) };
      return clearSpots.some((spot) => itemAt([rested], spot, stage));
    });
    expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
  });

  test('its handle is on screen and clear of the selection bar', () => {
    const property = fc.property(dropped, (each) => {
      const { barTop, handleArea } = layOutSelection(each, stage, band);
      const { x, y } = handlePoint(each, stage, handleArea);
      expect(clampToArea({ x, y }, stage.clearAreas[0])).toEqual({ x, y });
      expect(y < barTop - 20 || y > barTop + 78).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });

  test('it stays exactly there if it is in reach', () => {
    const huge = item('a', square, { x: 0.1, y: 0.95, scale: 4, rotation: 1 });
    expect(withinReach(huge, stage)).toEqual(huge.pose);
  });
});

test('the selection bar moves out of the selected item’s way', () => {
  const barTopFor = (y) => layOutSelection(item('a', square, { y }), stage, band).barTop;
  expect(barTopFor(0.5)).toBeGreaterThan(480);
  expect(barTopFor(0.75)).toBeLessThan(300);
});
