import type { ModelPass, Point } from '@stickleaf/types';
import { MODEL_SIDE } from './model-tensors';
import type { Raster } from './trace';

export const T = {
  step: 0.01,
  colour: 10,
  logit: 0.08,
  push: 6,
  limit: 9,
  grow: 1,
  blur: 1.5,
  cross: 0,
  lin: 0,
  cells: 160,
};

/** Distances are whole numbers up to this, so that a list per distance can serve as the queue. */
const REACH = 1000;

export interface TapScene {
  raster: Raster;
  rgba: Uint8Array;
  /** The subject as it stands, from 0 to 255. */
  coverage: Uint8Array;
  pass: ModelPass | null;
}

export function spreadTap(scene: TapScene, tap: Point, adding: boolean): Uint8Array {
  const { raster, rgba, coverage, pass } = scene;
  const { width, height, frame } = raster;
  const count = width * height;
  const resistances = new Float32Array(count).fill(NaN);
  function resistanceAt(cell: number): number {
    let logit = T.limit;
    if (pass) {
      const x = frame.x + (((cell % width) + 0.5) * frame.width) / width;
      const y = frame.y + ((Math.floor(cell / width) + 0.5) * frame.height) / height;
      const c = Math.floor(((x - pass.frame.x) / pass.frame.width) * MODEL_SIDE);
      const r = Math.floor(((y - pass.frame.y) / pass.frame.height) * MODEL_SIDE);
      if (c >= 0 && r >= 0 && c < MODEL_SIDE && r < MODEL_SIDE) {
        const p = pass.probabilities[r * MODEL_SIDE + c] as number;
        logit = Math.min(T.limit, Math.abs(Math.log(p / (1 - p))));
      }
    }
    return (resistances[cell] =
      (coverage[cell * 4 + 3] as number) > 127 === adding ? -logit : logit);
  }
  const column = Math.min(width - 1, Math.floor(((tap.x - frame.x) / frame.width) * width));
  const row = Math.min(height - 1, Math.floor(((tap.y - frame.y) / frame.height) * height));
  const start = row * width + column;
  const push = Math.abs(resistanceAt(start)) + T.push;
  const distances = new Uint16Array(count).fill(REACH);
  const queue: (number[] | undefined)[] = new Array(REACH);
  const part = new Uint8Array(count * 4);
  distances[start] = 0;
  queue[0] = [start];
  for (let distance = 0; distance < REACH; distance++) {
    for (const cell of queue[distance] ?? []) {
      if (distances[cell] !== distance) continue;
      const here = resistances[cell] as number;
      if (here >= 0 && push * (1 - (distance / REACH) ** 2) > here) part[cell * 4 + 3] = 255;
      const x = cell % width;
      for (const next of [
        x > 0 ? cell - 1 : -1,
        x < width - 1 ? cell + 1 : -1,
        cell - width,
        cell + width,
      ]) {
        if (next < 0 || next >= count || distances[next]! <= distance) continue;
        const r = rgba[cell * 4]! - rgba[next * 4]!,
          g = rgba[cell * 4 + 1]! - rgba[next * 4 + 1]!,
          b = rgba[cell * 4 + 2]! - rgba[next * 4 + 2]!;
        const there = resistances[next] || resistanceAt(next);
        const q = (r * r + g * g + b * b) / 65025;
        const d =
          distance +
          Math.round(
            REACH *
              (T.step +
                T.colour * q +
                T.lin * Math.sqrt(q) +
                T.logit * Math.abs(here - there) +
                (there < 0 ? T.cross : 0)),
          );
        if (d < distances[next]!) {
          distances[next] = d;
          (queue[d] ??= []).push(next);
        }
      }
    }
  }
  return part;
}
