import { mostHidden, overhang } from '../../../../../../test/pile/pile-measures';
import { randomPile, seededRandom } from '../../../../../../test/pile/random-pile';
import { scatter, tilt } from './forces.worklet';
import { isAsleep } from './rest.worklet';
import { advance, posesOf } from './step.worklet';

const FRAME = 1 / 60;

function disturb(world, random) {
  const angle = 2 * Math.PI * random();
  if (random() < 0.3) scatter(world);
  else tilt(world, { x: Math.cos(angle), y: Math.sin(angle) });
}

/** The most frames in a row on which any one body visibly turned back. */
function longestTremble(frames) {
  let longest = 0;
  for (const index of frames[0].keys()) {
    const path = frames.map((poses) => poses[index]);
    let run = 0;
    for (let at = 2; at < path.length; at++) {
      const [first, second, third] = path.slice(at - 2, at + 1);
      const onward =
        (second.x - first.x) * (third.x - second.x) + (second.y - first.y) * (third.y - second.y);
      run = onward < -(0.25 ** 2) ? run + 1 : 0;
      if (run > longest) longest = run;
    }
  }
  return longest;
}

describe.each([1, 5, 60])('a pile of %i', (count) => {
  test('stays in its box for ten rough minutes, and rests within 3 s of each pause', () => {
    const world = randomPile(count, count + 1, Math.floor(count / 4));
    const random = seededRandom(count);
    let seconds = 0;
    let worstOverhang = 0;
    function frame(length) {
      advance(world, length);
      worstOverhang = Math.max(worstOverhang, overhang(world));
      seconds += FRAME;
      return posesOf(world);
    }

    while (seconds < 600) {
      for (let frames = 600 * random(); frames > 0; frames--) {
        if (random() < 0.04) disturb(world, random);
        const stalled = random() < 0.01;
        frame(stalled ? 5 * random() : FRAME);
      }
      disturb(world, random);
      const pause = Array.from({ length: 3 * 60 }, () => frame(FRAME));

      expect(worstOverhang).toBeLessThan(1.01);
      expect(isAsleep(world)).toBe(true);
      expect(world.lid).toBe(0);
      expect(longestTremble(pause.slice(90))).toBeLessThan(4);
      expect(frame(FRAME)).toEqual(pause.at(-1));
      expect(mostHidden(world)).toBeLessThan(0.5);
    }
  });

  test('moves the same on a 60 Hz and a 120 Hz screen', () => {
    const [slow, fast] = [1, 2].map((framesPerTick) => {
      const world = randomPile(count, 3);
      const random = seededRandom(count);
      return Array.from({ length: 20 * 60 }, () => {
        if (random() < 0.02) disturb(world, random);
        for (let frame = 0; frame < framesPerTick; frame++) advance(world, FRAME / framesPerTick);
        return JSON.stringify(posesOf(world));
      });
    });
    expect(new Set(slow).size).toBeGreaterThan(600);
    expect(fast).toEqual(slow);
  });
});
