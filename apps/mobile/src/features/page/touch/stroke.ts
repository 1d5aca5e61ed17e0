import type { Point } from '@stickleaf/types';
import type { Area, PosedShape, Stage } from './stage';

export interface Finger extends Point {
  id: number;
}

/** What the fingers land on. */
export interface Surface {
  stage: Stage;
  items: readonly PosedShape[];
  selected: PosedShape | undefined;
  handleArea: Area;
  /** On an earlier page a flick turns the page even over an item, so browsing moves nothing. */
  browsing: boolean;
}

/** One touch of the page, from the first finger down to the last one up. */
export interface Stroke {
  /** `undecided` has left its spot, but has not yet shown where it is going. */
  intent: 'tap' | 'undecided' | 'turnPage' | 'moveItem' | 'nothing';
  /** The item under the fingers, in the pose it had when they were at `anchors`. */
  item: PosedShape | undefined;
  /** By its handle, or by a pinch from `afar`, an item turns and scales where it lies. */
  grip: 'direct' | 'handle' | 'afar';
  anchors: Finger[];
  fingers: Finger[];
  startedAt: number;
  /** The first finger's latest places, oldest first. */
  trail: { x: number; at: number }[];
}
