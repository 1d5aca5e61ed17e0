import type { Point, Size } from '@stickleaf/types';

// Lengths are in points, times in seconds and angles in radians, clockwise. y runs down the box.

/** A capsule's centre, and the direction of its spine. */
export interface BodyPose extends Point {
  angle: number;
}

/** Every point within `radius` of a spine that runs `half` each way from the centre. */
export interface Capsule extends BodyPose {
  half: number;
  /** The spine is widened by this to each side, which gives a photo its corners. Else 0. */
  flank: number;
  radius: number;
  /** How far the picture sticks out beyond all that. The side walls keep it on screen. */
  fringe: number;
}

export interface Body extends Capsule {
  readonly id: number;
  /** Its moment of inertia for each unit of mass. */
  readonly spread: number;
  /** Its spine's two ends, or four corners with a flank, and how far they are from its centre. */
  readonly corners: readonly Point[];
  readonly span: number;
  /** The depth of its edge, a share of which can tuck under another's. */
  readonly rim: number;
  /** The pose one step ago, for frames that fall between two steps. */
  readonly before: BodyPose;
  /** Kept from step to step, by what they touch, so that each starts from its last force. */
  readonly contacts: (Contact | undefined)[];
  inverseMass: number;
  inverseInertia: number;
  vx: number;
  vy: number;
  spin: number;
  /** The cosine and sine of `angle`. */
  axisX: number;
  axisY: number;
  /** Half its width and its height, as it is turned now. */
  reachX: number;
  reachY: number;
  /** The speed that its spin gives a corner. */
  swing: number;
  /** The bounds of everywhere it can get to in this step. */
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** The sum of the pushes on it. */
  load: number;
}

/** A point at which `b` touches `a`, or may do within this step. */
export interface Contact {
  readonly a: Body;
  readonly b: Body;
  readonly friction: number;
  /** The last step in which it was found. */
  step: number;
  /** From `a` to `b`. */
  normalX: number;
  normalY: number;
  /** The levers by which a push along the normal, and a rub across it, turn each body. */
  pushArmA: number;
  pushArmB: number;
  rubArmA: number;
  rubArmB: number;
  /** The sum of the two inverse masses. */
  give: number;
  pushMass: number;
  rubMass: number;
  /** The least speed at which the two must part; negative while there is a gap to close. */
  partingSpeed: number;
  /** The speed at which they were closing when the step began. */
  closingSpeed: number;
  /** The impulses so far. */
  push: number;
  rub: number;
}

export interface World extends Size {
  readonly bodies: readonly Body[];
  /** The same bodies, highest first. */
  readonly byHeight: Body[];
  /** The immovable body that stands for all four walls. */
  readonly walls: Body;
  contacts: Contact[];
  /** The y of the top wall: above the box while stickers pour in, then 0. */
  lid: number;
  /** The direction of gravity, of length 1. */
  down: Point;
  step: number;
  /** Frame time that has not been simulated yet. */
  owedTime: number;
  /** Until this step, shaken stickers slip over one another. */
  looseUntil: number;
  /** Since the last tilt or shake. */
  stillTime: number;
  /** Since a body last moved. */
  restTime: number;
  randomState: number;
}
