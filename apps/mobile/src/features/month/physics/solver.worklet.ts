'worklet';

import type { Contact } from './world';

/** With three, thin pens are squeezed across each other. Friction is slight, and needs only one. */
const PASSES = 4;
/** An error in speed below this waits for the last pass. */
const NEAR_ENOUGH = 1;

function applyImpulse(contact: Contact, push: number, rub: number): void {
  const { a, b, normalX, normalY } = contact;
  const x = push * normalX - rub * normalY;
  const y = push * normalY + rub * normalX;
  const giveA = a.inverseMass;
  const giveB = b.inverseMass;
  a.vx -= x * giveA;
  a.vy -= y * giveA;
  a.spin -= (push * contact.pushArmA + rub * contact.rubArmA) * a.inverseInertia;
  b.vx += x * giveB;
  b.vy += y * giveB;
  b.spin += (push * contact.pushArmB + rub * contact.rubArmB) * b.inverseInertia;
}

/** An interpreter spends much of a step here, so each field is read once. */
function correctImpulses(contacts: readonly Contact[], isLast: boolean): void {
  const count = contacts.length;
  for (let index = 0; index < count; index++) {
    const contact = contacts[index] as Contact;
    const { a, b, normalX, normalY, pushArmA, pushArmB } = contact;
    const { vx: vxA, vy: vyA, spin: spinA } = a;
    const { vx: vxB, vy: vyB, spin: spinB } = b;
    const dvx = vxB - vxA;
    const dvy = vyB - vyA;
    const parting = dvx * normalX + dvy * normalY + spinB * pushArmB - spinA * pushArmA;
    const lacking = contact.partingSpeed - parting;
    if (!isLast && lacking < NEAR_ENOUGH && lacking > -NEAR_ENOUGH) continue;
    const { push } = contact;
    if (push === 0 && lacking <= 0) continue;
    let wholePush = push + lacking * contact.pushMass;
    if (wholePush < 0) wholePush = 0;
    contact.push = wholePush;
    const more = wholePush - push;

    if (isLast) {
      const { rub } = contact;
      const turning = spinB * contact.rubArmB - spinA * contact.rubArmA;
      const grip = contact.friction * wholePush;
      let wholeRub = rub - (dvy * normalX - dvx * normalY + turning) * contact.rubMass;
      if (wholeRub > grip) wholeRub = grip;
      else if (wholeRub < -grip) wholeRub = -grip;
      contact.rub = wholeRub;
      applyImpulse(contact, more, wholeRub - rub);
    } else {
      const kickA = more * a.inverseMass;
      const kickB = more * b.inverseMass;
      a.vx = vxA - kickA * normalX;
      a.vy = vyA - kickA * normalY;
      a.spin = spinA - more * pushArmA * a.inverseInertia;
      b.vx = vxB + kickB * normalX;
      b.vy = vyB + kickB * normalY;
      b.spin = spinB + more * pushArmB * b.inverseInertia;
    }
  }
}

/** Sequential impulses: applies the last step's again, and then corrects them pass by pass. */
export function solveContacts(contacts: readonly Contact[]): void {
  for (let index = 0; index < contacts.length; index++) {
    const contact = contacts[index] as Contact;
    const { push } = contact;
    if (push > 0) applyImpulse(contact, push, contact.rub);
    else contact.rub = 0;
  }
  for (let pass = 1; pass <= PASSES; pass++) correctImpulses(contacts, pass === PASSES);
}
