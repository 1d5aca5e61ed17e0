import type { ModelPass, Point, Size } from '@stickleaf/types';
import { flood, REACH } from './flood';
import { MODEL_SIDE } from './model-tensors';
import type { Raster } from './trace';

/** What a step from cell to cell costs, out of the flood's reach. */
const COST = {
  step: 5,
  /** For a change of colour between the two cells. */
  edge: 550,
  /** For straying from the colour that was tapped. */
  drift: 3,
  /** For a change in the model's sureness, which often hints at an edge that it didn't cut. */
  doubt: 80,
};
/** How far a tap overrules the model, in logits. */
const PUSH = 6;
const GREATEST_LOGIT = 9;
const GRAIN_RADIUS = 6;

export interface TapScene {
  grid: Raster;
  photo: Uint8Array;
  /** The subject as it stands, in the alpha of its pixels. */
  subject: Uint8Array;
  pass: ModelPass | null;
}

/** How sure the model was of a cell, either way. Worked out on demand: most taps reach few cells. */
function surenessOf({ grid, pass }: TapScene): (cell: number) => number {
  if (!pass) return () => GREATEST_LOGIT;
  const { width, height, frame } = grid;
  const toModel = (count: number, start: number, span: number, passSpan: number): number[] =>
    Array.from({ length: count }, (_, index) => {
      const share = (start + ((index + 0.5) * span) / count) / passSpan;
      return share >= 0 && share < 1 ? Math.floor(share * MODEL_SIDE) : NaN;
    });
  const columns = toModel(width, frame.x - pass.frame.x, frame.width, pass.frame.width);
  const rows = toModel(height, frame.y - pass.frame.y, frame.height, pass.frame.height);

  const known = new Float32Array(width * height);
  const workOut = (cell: number): number => {
    const index =
      (rows[(cell / width) | 0] as number) * MODEL_SIDE + (columns[cell % width] as number);
    const probability = pass.probabilities[index] ?? 0;
    return Math.min(GREATEST_LOGIT, Math.abs(Math.log(probability / (1 - probability))));
  };
  return (cell) => (known[cell] ||= workOut(cell));
}

/** The part of the photo that a tap means, as opaque RGBA pixels on the scene's grid. */
export function spreadTap(scene: TapScene, tap: Point, adding: boolean): Uint8Array {
  const { grid, photo, subject } = scene;
  const { width, height, frame } = grid;
  const sureness = surenessOf(scene);
  const isRightAlready = (cell: number): boolean =>
    (subject[cell * 4 + 3] as number) > 127 === adding;

  function colourChange(from: number, to: number): number {
    const red = (photo[from * 4] as number) - (photo[to * 4] as number);
    const green = (photo[from * 4 + 1] as number) - (photo[to * 4 + 1] as number);
    const blue = (photo[from * 4 + 2] as number) - (photo[to * 4 + 2] as number);
    return (red * red + green * green + blue * blue) / 255 ** 2;
  }

  const column = Math.min(width - 1, Math.floor(((tap.x - frame.x) / frame.width) * width));
  const row = Math.min(height - 1, Math.floor(((tap.y - frame.y) / frame.height) * height));
  const start = row * width + column;

  // An edge is judged against the grain round the tap: a faint one counts on china, but not on fur.
  const near = cellsAround(column, row, grid).filter(
    (cell) => ![cell, cell + 1, cell + width].some(isRightAlready),
  );
  const meanOf = (change: (cell: number) => number): number =>
    near.reduce((sum, cell) => sum + Math.sqrt(change(cell)) / near.length, 0);
  const grain =
    (meanOf((cell) => colourChange(cell, cell + 1)) +
      meanOf((cell) => colourChange(cell, cell + width))) /
    2;
  const edgeCost = COST.edge / (grain + 0.01);
  const driftCost = COST.drift / (meanOf((cell) => colourChange(start, cell)) + 0.05) ** 2;

  const costOf = (from: number, to: number): number =>
    isRightAlready(to)
      ? REACH
      : COST.step +
        edgeCost * colourChange(from, to) +
        driftCost * colourChange(start, to) +
        COST.doubt * Math.abs(sureness(from) - sureness(to));

  // The tap's push fades with distance, and wins where it outweighs the model's sureness.
  const push = sureness(start) + PUSH;
  const part = new Uint8Array(subject.length);
  flood(grid, start, costOf, (cell, distance) => {
    if (push * (1 - (distance / REACH) ** 2) > sureness(cell)) part[cell * 4 + 3] = 255;
  });
  return part;
}

function cellsAround(column: number, row: number, { width, height }: Size): number[] {
  const span = (middle: number, count: number): number[] =>
    Array.from(
      { length: 2 * GRAIN_RADIUS + 1 },
      (_, index) => middle - GRAIN_RADIUS + index,
    ).filter((index) => index >= 0 && index < count - 1);
  return span(row, height).flatMap((y) => span(column, width).map((x) => y * width + x));
}
