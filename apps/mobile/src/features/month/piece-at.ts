import type { Point } from '@stickleaf/types';
import { difference, nearestInShape, turnAndScale } from '../../shared/stickers/plane.worklet';
import type { BodyPose } from './physics/world';
import type { PilePiece } from './plan-pile';

function shows({ sticker, capsule, scale }: PilePiece, pose: BodyPose, point: Point): boolean {
  const arm = turnAndScale(difference(pose, point), capsule.angle - pose.angle, 1 / scale);
  const pixel = { x: capsule.x + arm.x, y: capsule.y + arm.y };
  const inPicture =
    pixel.x > 0 && pixel.y > 0 && pixel.x < sticker.width && pixel.y < sticker.height;
  return inPicture && nearestInShape(sticker.outline, pixel) === pixel;
}

/** The topmost sticker whose outline holds this point. */
export function pieceAt(
  pieces: readonly PilePiece[],
  poses: readonly BodyPose[],
  point: Point,
): PilePiece | undefined {
  return pieces.filter((piece, index) => shows(piece, poses[index] ?? piece.start, point)).at(-1);
}
