import { boxOfDrag, moved, pinchOf, subjectView, toPhoto, wholeView } from './viewport.worklet';

const photo = { width: 1000, height: 500 };
/** Between its margins it shows 400 by 400. */
const stage = { width: 456, height: 400 };
const whole = wholeView(photo, stage);
const pinched = (from, to) => moved(whole, pinchOf(from, to), photo, stage);
const fingers = (left, right) => [
  { x: left, y: 200 },
  { x: right, y: 200 },
];

it('zooms about the fingers, true to them', () => {
  const [from, to] = [fingers(100, 200), fingers(80, 280)];
  const zoomed = pinched(from, to);
  expect(to.map((finger) => toPhoto(zoomed, finger))).toEqual(
    from.map((finger) => toPhoto(whole, finger)),
  );
});

it('zooms out no further than the whole photo, and never loses it off the stage', () => {
  expect(pinched(fingers(0, 400), fingers(10, 20))).toEqual({ x: 28, y: 100, scale: 0.4 });
  expect(pinched(fingers(0, 10), fingers(2000, 2020)).x).toBe(228);
});

describe('the view that Touch up opens on', () => {
  const viewOf = (x, y, side) => subjectView({ x, y, width: side, height: side }, photo, stage);

  it('has the subject in the middle, over half as wide as the window', () => {
    const view = viewOf(600, 150, 200);
    const middle = toPhoto(view, { x: 228, y: 200 });
    expect([middle.x, middle.y, 200 * view.scale].map(Math.round)).toEqual([700, 250, 222]);
  });

  it('stays on the photo for a speck in its corner, and leaves room to zoom in', () => {
    expect(viewOf(0, 0, 10)).toEqual({ x: 28, y: 0, scale: 4 * whole.scale });
  });

  it('is the whole photo for a subject that fills it', () => {
    expect(subjectView({ x: -20, y: -20, width: 1040, height: 540 }, photo, stage)).toEqual(whole);
  });
});

it('reads a drag in any direction as a box on the photo', () => {
  const drag = [
    { x: 1200, y: 400 },
    { x: 0, y: 0 },
    { x: 600, y: -50 },
  ];
  expect(boxOfDrag(drag, photo)).toEqual({ x: 600, y: 0, width: 400, height: 400 });
});
