import { createContext, runInContext } from 'node:vm';
import { PHONE_BOX, randomPile } from '../../../../../../test/pile/random-pile';
import { createWorld } from './create-world.worklet';
import { scatter, tilt } from './forces.worklet';
import { isAsleep } from './rest.worklet';
import { advance, posesOf } from './step.worklet';

const uiRuntime = createContext();

/** As on a phone: a worklet is rebuilt from the Babel plugin's text, and data is a frozen copy. */
function sentToUi(value) {
  if (typeof value === 'function') {
    const rebuilt = runInContext(`'use strict'; (${value.__initData.code})`, uiRuntime);
    return rebuilt.bind({ __closure: sentToUi(value.__closure) });
  }
  if (typeof value !== 'object') return value;
  const entries = Object.entries(value).map(([key, inner]) => [key, sentToUi(inner)]);
  return Object.freeze(Object.assign(Array.isArray(value) ? [] : {}, Object.fromEntries(entries)));
}

function play(send) {
  const rules = send({ advance, createWorld, isAsleep, posesOf, scatter, tilt });
  const world = rules.createWorld(send(PHONE_BOX), send(randomPile(12, 1, 3).bodies), 1);
  const changes = [
    () => undefined,
    () => rules.tilt(world, send({ x: -1, y: 0 })),
    () => rules.scatter(world),
  ];
  return changes.map((change) => {
    change();
    for (let frame = 0; frame < 180; frame++) rules.advance(world, 1 / 60);
    return JSON.stringify([rules.isAsleep(world), rules.posesOf(world)]);
  });
}

test('the worklets give the same pile in a runtime of their own', () => {
  const here = play((value) => value);
  expect(new Set(here).size).toBe(3);
  expect(play(sentToUi)).toEqual(here);
});
