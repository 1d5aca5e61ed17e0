import { boxOfDrag, fitting, pinched, toPhoto } from './viewport.worklet';

const photo = { width: 1000, height: 500 };
const stage = { width: 400, height: 400 };
const whole = fitting(photo, stage, 0);
const fingers = (left, right) => [
  { x: left, y: 200 },
  { x: right, y: 200 },
];

it('zooms about the fingers, true to them', () => {
  const [from, to] = [fingers(100, 200), fingers(80, 280)];
  const zoomed = pinched(whole, from, to, photo, stage);
  expect(to.map((finger) => toPhoto(zoomed, finger))).toEqual(
    from.map((finger) => toPhoto(whole, finger)),
  );
});

it('zooms out no further than the whole photo, and never loses it off the stage', () => {
  expect(pinched(whole, fingers(0, 400), fingers(10, 20), photo, stage)).toEqual({
    x: 0,
    y: 100,
    scale: 0.4,
  });
  expect(pinched(whole, fingers(0, 10), fingers(2000, 2020), photo, stage).x).toBe(200);
});

it('reads a drag in any direction as a box on the photo', () => {
  const drag = [
    { x: 1200, y: 400 },
    { x: 0, y: 0 },
    { x: 600, y: -50 },
  ];
  expect(boxOfDrag(drag, photo)).toEqual({ x: 600, y: 0, width: 400, height: 400 });
});
