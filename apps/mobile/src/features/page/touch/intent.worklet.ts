'worklet';

import type { Point } from '@stickleaf/types';
import { difference } from '../../../shared/stickers/plane.worklet';
import type { Stroke, Surface } from './stroke';

const TAP_SLOP = 6;
/** A thumb sets off on an arc, so its direction counts only after this many points. */
export const DECISIVE_TRAVEL = 44;
const FLICK_MS = 200;

export function travelOf({ anchors: [anchor], fingers: [finger] }: Stroke): Point {
  return anchor && finger ? difference(anchor, finger) : { x: 0, y: 0 };
}

export function intentOf(stroke: Stroke, surface: Surface, now: number): Stroke['intent'] {
  const { intent, item, startedAt } = stroke;
  const { x, y } = travelOf(stroke);
  const travel = Math.hypot(x, y);
  if ((intent !== 'tap' && intent !== 'undecided') || travel <= TAP_SLOP) return intent;

  const sideways = Math.abs(x) > Math.abs(y);
  if (!item) {
    if (sideways) return 'turnPage';
    return travel < DECISIVE_TRAVEL ? 'undecided' : 'nothing';
  }
  const mayBeFlick =
    surface.browsing && item.id !== surface.selected?.id && now - startedAt <= FLICK_MS;
  if (mayBeFlick && travel < DECISIVE_TRAVEL) return 'undecided';
  return mayBeFlick && sideways ? 'turnPage' : 'moveItem';
}
