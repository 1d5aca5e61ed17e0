'worklet';

import type { Contact } from './world';

const PASSES = 4;

/**
 * Sequential impulses. Pass 0 applies the last step's again, and each later pass corrects them.
 * It is one loop with no calls, because an interpreter spends most of a step here.
 */
export function solveContacts(contacts: readonly Contact[]): void {
  const count = contacts.length;
  for (let pass = 0; pass <= PASSES; pass++) {
    for (let index = 0; index < count; index++) {
      const contact = contacts[index] as Contact;
      const { a, b, normalX, normalY, pushArmA, pushArmB } = contact;
      let { push, rub } = contact;

      if (pass > 0) {
        const dvx = b.vx - a.vx;
        const dvy = b.vy - a.vy;
        const parting = dvx * normalX + dvy * normalY + b.spin * pushArmB - a.spin * pushArmA;
        let wholePush = push + (contact.partingSpeed - parting) * contact.pushMass;
        if (wholePush < 0) wholePush = 0;
        if (wholePush === push) continue;

        const turning = b.spin * contact.rubArmB - a.spin * contact.rubArmA;
        const grip = contact.friction * wholePush;
        let wholeRub = rub - (dvy * normalX - dvx * normalY + turning) * contact.rubMass;
        if (wholeRub > grip) wholeRub = grip;
        else if (wholeRub < -grip) wholeRub = -grip;

        contact.push = wholePush;
        contact.rub = wholeRub;
        push = wholePush - push;
        rub = wholeRub - rub;
      }
      if (push === 0) continue;

      const x = push * normalX - rub * normalY;
      const y = push * normalY + rub * normalX;
      a.vx -= x * a.inverseMass;
      a.vy -= y * a.inverseMass;
      a.spin -= (push * pushArmA + rub * contact.rubArmA) * a.inverseInertia;
      b.vx += x * b.inverseMass;
      b.vy += y * b.inverseMass;
      b.spin += (push * pushArmB + rub * contact.rubArmB) * b.inverseInertia;
    }
  }
}
