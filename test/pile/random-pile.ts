import type { PileItem } from '@stickleaf/mobile/src/features/month/month-stickers';
import { createWorld } from '@stickleaf/mobile/src/features/month/physics/create-world.worklet';
import { nextRandom } from '@stickleaf/mobile/src/features/month/physics/random.worklet';
import { isAsleep } from '@stickleaf/mobile/src/features/month/physics/rest.worklet';
import { step } from '@stickleaf/mobile/src/features/month/physics/step.worklet';
import type { World } from '@stickleaf/mobile/src/features/month/physics/world';
import { planPile } from '@stickleaf/mobile/src/features/month/plan-pile';
import type { Size, Sticker } from '@stickleaf/types';

/** The pile's box on a 390 × 844 screen, and how far down the screen it starts. */
export const PHONE_BOX = { width: 382, height: 646 };
const DROP = 120;

export function seededRandom(seed: number): () => number {
  const source = { randomState: seed * 7919 };
  return () => nextRandom(source);
}

function itemOf(size: Size, ring: number[][]): PileItem {
  const sticker = { ...size, outline: [ring.flat()] } as Sticker;
  return { id: 'item', day: '2027-07-04', sticker };
}

/** An oval sticker whose long axis lies at `angle` in its picture. */
export function oval(length: number, girth: number, angle = 0): PileItem {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const width = Math.hypot(length * cos, girth * sin);
  const height = Math.hypot(length * sin, girth * cos);
  const ring = Array.from({ length: 96 }, (_, index) => {
    const along = (length / 2) * Math.cos((index * Math.PI) / 48);
    const across = (girth / 2) * Math.sin((index * Math.PI) / 48);
    return [width / 2 + along * cos - across * sin, height / 2 + along * sin + across * cos];
  });
  return itemOf({ width, height }, ring);
}

/** A whole photo: a rectangle with slightly rounded corners. */
export function photo(width: number, height: number): PileItem {
  const corner = 0.1 * Math.min(width, height);
  const ring = Array.from({ length: 48 }, (_, index) => {
    const theta = ((index + 0.5) * Math.PI) / 24;
    const [cos, sin] = [Math.cos(theta), Math.sin(theta)];
    return [
      (cos > 0 ? width - corner : corner) + corner * cos,
      (sin > 0 ? height - corner : corner) + corner * sin,
    ];
  });
  return itemOf({ width, height }, ring);
}

/** A world in which these stickers are about to pour in. */
export function pileOf(items: PileItem[], seed = 1, box = PHONE_BOX): World {
  const starts = planPile(items, box, DROP, seed).pieces.map(({ start }) => start);
  return createWorld(box, starts, seed);
}

/** One pen and one cup in every six, and the rest anywhere between, after any whole photos. */
export function randomPile(count: number, seed: number, photos = 0): World {
  const random = seededRandom(seed);
  const items = Array.from({ length: count }, (_, index) => {
    if (index < photos) return photo(750, [750, 1000, 420][index % 3] as number);
    const girth = [130, 1000][(index + seed) % 6] ?? 400 + 600 * random();
    return oval(1000, girth, random() * Math.PI);
  });
  return pileOf(items, seed);
}

export function settled(world: World): World {
  while (!isAsleep(world)) {
    if (world.stillTime > 3) throw new Error('The pile is awake after 3 s of stillness');
    step(world);
  }
  return world;
}
