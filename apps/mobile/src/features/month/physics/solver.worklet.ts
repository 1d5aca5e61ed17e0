'worklet';

import type { Contact, World } from './world';

const PASSES = 5;
const FRICTION = 0.3;

function applyImpulse(contact: Contact, push: number, rub: number): void {
  const { a, b, normalX, normalY } = contact;
  const x = push * normalX - rub * normalY;
  const y = push * normalY + rub * normalX;
  b.vx += x;
  b.vy += y;
  b.spin += b.inverseInertia * (push * contact.pushArmB + rub * contact.rubArmB);
  if (a.inverseMass === 0) return;
  a.vx -= x;
  a.vy -= y;
  a.spin -= a.inverseInertia * (push * contact.pushArmA + rub * contact.rubArmA);
}

function solveContact(contact: Contact): void {
  const { a, b, normalX, normalY, push: lastPush, rub: lastRub } = contact;
  const dvx = b.vx - a.vx;
  const dvy = b.vy - a.vy;
  const parting =
    dvx * normalX + dvy * normalY + b.spin * contact.pushArmB - a.spin * contact.pushArmA;
  let push = lastPush + (contact.partingSpeed - parting) * contact.pushMass;
  if (push <= 0) {
    if (lastPush === 0) return;
    push = 0;
  }

  const sliding =
    dvy * normalX - dvx * normalY + b.spin * contact.rubArmB - a.spin * contact.rubArmA;
  const grip = FRICTION * push;
  let rub = lastRub - sliding * contact.rubMass;
  if (rub > grip) rub = grip;
  else if (rub < -grip) rub = -grip;

  contact.push = push;
  contact.rub = rub;
  applyImpulse(contact, push - lastPush, rub - lastRub);
}

/** Sequential impulses. Starting from the last step's lets a few passes hold up a tall pile. */
export function solveContacts({ contacts }: World): void {
  const count = contacts.length;
  for (let index = 0; index < count; index++) {
    const contact = contacts[index] as Contact;
    if (contact.push > 0) applyImpulse(contact, contact.push, contact.rub);
  }
  for (let pass = 0; pass < PASSES; pass++) contacts.forEach(solveContact);
}
