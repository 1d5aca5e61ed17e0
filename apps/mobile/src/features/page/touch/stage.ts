import type { Pose, Size } from '@stickleaf/types';
import type { Shape } from '../../../shared/stickers/artwork';

export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The page as the touch rules see it, in points. */
export interface Stage extends Size {
  pointsPerUnit: number;
  minScale: number;
  maxScale: number;
  touchTarget: number;
  /** The parts of the page that no button covers. */
  clearAreas: Area[];
}

export interface PosedShape {
  id: string;
  pose: Pose;
  shape: Shape;
}
