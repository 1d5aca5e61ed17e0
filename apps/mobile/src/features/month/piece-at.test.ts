import { oval } from '../../../../../test/pile/random-pile';
import { fitCapsule } from './fit-capsule';
import { pieceAt } from './piece-at';

const pieceOf = (id, { sticker }) => ({
  id,
  sticker,
  capsule: fitCapsule(sticker.outline),
  scale: 0.2,
});

// The pen is diagonal in its picture, and lies level across the cup.
const pieces = [pieceOf('cup', oval(500, 500)), pieceOf('pen', oval(1000, 100, 0.8))];
const poses = [
  { x: 200, y: 200, angle: 1 },
  { x: 200, y: 200, angle: 0 },
];

test.each([
  [200, 200, 'pen'],
  [290, 200, 'pen'],
  [200, 218, 'cup'],
  [245, 245, undefined],
  [NaN, NaN, undefined],
])('a touch at %d, %d finds %s', (x, y, id) => {
  expect(pieceAt(pieces, poses, { x, y })?.id).toBe(id);
});
