import type { Point, Size } from '@stickleaf/types';
import { fitCapsule } from './fit-capsule';
import type { PileItem } from './month-stickers';
import { nextRandom, randomWithin } from './physics/random.worklet';
import { WALL_GIVE } from './physics/tuning.worklet';
import type { Capsule } from './physics/world';

/** The share of the box that a pile covers, unless that would make its stickers too large. */
const FILL = 0.63;
/** Shares of the box's short side: the most that a round sticker, and that any sticker, spans. */
const MAX_DIAMETER = 0.33;
const MAX_LENGTH = 0.5;
/** A pen of the same area as a cup would dwarf it, so it stops at this many cups long. */
const MAX_STRETCH = 1.8;
/** Between the box and each side of the screen. */
export const SIDE_MARGIN = 4;
const MAX_START_TURN = 0.5;
const TRIES_FOR_A_GAP = 6;

export interface PilePiece extends PileItem {
  /** In the pixels of its picture. */
  capsule: Capsule;
  /** Points for each of those pixels. */
  scale: number;
  /** The capsule in points, where it waits above the box. */
  start: Capsule;
}

export interface PilePlan {
  box: Size;
  pieces: PilePiece[];
  seed: number;
}

type Disc = Point & { reach: number };

/** The lowest that a disc can wait at `x`, above `floor` and the discs already there. */
function stackedAt(x: number, reach: number, floor: number, waiting: readonly Disc[]): Disc {
  let y = floor - reach;
  for (const other of waiting) {
    const rise = (reach + other.reach) ** 2 - (x - other.x) ** 2;
    if (rise > 0) y = Math.min(y, other.y - Math.sqrt(rise));
  }
  return { x, y, reach };
}

/**
 * Gives the stickers equal areas that suit their number, and lines them up out of sight, at least
 * `drop` above the box, the first lowest.
 */
export function planPile(
  items: readonly PileItem[],
  box: Size,
  drop: number,
  seed: number,
): PilePlan {
  const shortSide = Math.min(box.width, box.height);
  const areaEach = (FILL * box.width * box.height) / items.length;
  const diameter = Math.min(2 * Math.sqrt(areaEach / Math.PI), MAX_DIAMETER * shortSide);
  const maxLength = Math.min(MAX_STRETCH * diameter, MAX_LENGTH * shortSide);
  const random = { randomState: seed };
  const waiting: Disc[] = [];

  const pieces = items.map((item) => {
    const capsule = fitCapsule(item.sticker.outline);
    const { angle, half, flank, radius } = capsule;
    const area = Math.PI * radius ** 2 + 4 * (half * flank + (half + flank) * radius);
    const ownReach = Math.hypot(half, flank) + radius;
    const scale = Math.min(diameter / Math.sqrt(area / Math.PI), maxLength / ownReach) / 2;
    const reach = ownReach * scale;
    const spot = Array.from({ length: TRIES_FOR_A_GAP }, () =>
      stackedAt(reach + nextRandom(random) * (box.width - 2 * reach), reach, -drop, waiting),
    ).reduce((lowest, other) => (other.y > lowest.y ? other : lowest));
    waiting.push(spot);
    // Most fall upright, as in their picture. A long one falls on its side.
    const level = half + radius > 3 * (flank + radius) ? 0 : angle;
    const start = {
      x: spot.x,
      y: spot.y,
      angle: level + randomWithin(random, MAX_START_TURN),
      half: half * scale,
      flank: flank * scale,
      radius: radius * scale,
      fringe: Math.max(0, capsule.fringe * scale + WALL_GIVE - SIDE_MARGIN),
    };
    return { ...item, capsule, scale, start };
  });
  return { box, pieces, seed };
}
