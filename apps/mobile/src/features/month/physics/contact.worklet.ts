'worklet';

import { STEP } from './tuning.worklet';
import type { Body, Contact, World } from './world';

/** An overlap this deep is left alone, or a resting pile would tremble. */
const SLOP = 0.5;
/** Deeper ones open at this many times their depth a second, up to a limit. */
const OPENING_RATE = 14;
const MAX_OPENING_SPEED = 260;
/** Glossy stickers slide over each other at a slight tilt. */
const FRICTION = 0.06;
/** Walls grip a body as far as it is round: a cup rolls, and a leaning pen slips down. */
const WALL_FRICTION = 0.3;
const BOUNCE = 0.28;
const MIN_BOUNCING_SPEED = 220;

function createContact(world: World, a: Body, b: Body): Contact {
  return {
    a,
    b,
    friction: a === world.walls ? (WALL_FRICTION * b.radius) / (b.radius + b.half) : FRICTION,
    step: -1,
    normalX: 0,
    normalY: 0,
    pushArmA: 0,
    pushArmB: 0,
    rubArmA: 0,
    rubArmB: 0,
    give: 0,
    pushMass: 0,
    rubMass: 0,
    partingSpeed: 0,
    closingSpeed: 0,
    push: 0,
    rub: 0,
  };
}

/** Lists the contact in `b`'s slot. Takes bare numbers, since objects would be garbage each step. */
export function addContact(
  world: World,
  a: Body,
  b: Body,
  slot: number,
  x: number,
  y: number,
  normalX: number,
  normalY: number,
  gap: number,
): void {
  const contact = (b.contacts[slot] ??= createContact(world, a, b));
  world.contacts.push(contact);
  const ax = x - a.x;
  const ay = y - a.y;
  const bx = x - b.x;
  const by = y - b.y;
  const pushArmA = (contact.pushArmA = ax * normalY - ay * normalX);
  const pushArmB = (contact.pushArmB = bx * normalY - by * normalX);
  const rubArmA = (contact.rubArmA = ax * normalX + ay * normalY);
  const rubArmB = (contact.rubArmB = bx * normalX + by * normalY);
  const give = a.inverseMass + b.inverseMass;
  const turnA = a.inverseInertia;
  const turnB = b.inverseInertia;
  contact.pushMass = 1 / (give + turnA * pushArmA * pushArmA + turnB * pushArmB * pushArmB);
  contact.rubMass = 1 / (give + turnA * rubArmA * rubArmA + turnB * rubArmB * rubArmB);
  // Masses change with depth, so the last impulses are carried over as speeds.
  let carried = contact.step === world.step - 1 ? contact.give / give : 0;
  contact.step = world.step;
  contact.give = give;
  contact.normalX = normalX;
  contact.normalY = normalY;

  if (contact.closingSpeed > MIN_BOUNCING_SPEED && contact.push * carried > 0 && gap < SLOP) {
    // The last step stopped a blow. Its force is no guide to this step's.
    contact.partingSpeed = BOUNCE * contact.closingSpeed;
    carried = 0;
  } else if (gap > 0) {
    contact.partingSpeed = -gap / STEP;
  } else {
    const opening = (-gap - SLOP) * OPENING_RATE;
    contact.partingSpeed = opening < 0 ? 0 : Math.min(opening, MAX_OPENING_SPEED);
  }
  contact.push *= carried;
  contact.rub *= carried;
  contact.closingSpeed =
    (a.vx - b.vx) * normalX + (a.vy - b.vy) * normalY + a.spin * pushArmA - b.spin * pushArmB;
}
