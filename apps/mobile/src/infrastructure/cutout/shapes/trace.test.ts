import fc from 'fast-check';
import { areaOf, contains } from './rings';
import { trace } from './trace';

function traceOf(side, alphaAt, frame = { x: 0, y: 0, width: side, height: side }) {
  const rgba = new Uint8ClampedArray(side * side * 4).map((_, byte) =>
    alphaAt(((byte >> 2) % side) + 0.5, Math.floor((byte >> 2) / side) + 0.5),
  );
  return trace(new Uint8Array(rgba), { width: side, height: side, frame });
}

it('follows a soft edge to within a tenth of a pixel, and tells a hole from an island', () => {
  const offEdge = (x, y) => 10 - Math.abs(Math.hypot(x - 50, y - 50) - 30);
  const rings = traceOf(100, (x, y) => 127.5 + 60 * offEdge(x, y));
  expect(rings.map((ring) => Math.round(areaOf(ring) / Math.PI / 100))).toEqual([16, -4]);
  for (const { x, y } of rings.flat()) expect(Math.abs(offEdge(x, y))).toBeLessThan(0.1);
});

it('closes a shape along the raster’s border, in the frame’s units', () => {
  const rings = traceOf(50, () => 255, { x: 100, y: 0, width: 200, height: 50 });
  expect([99, 102, 298, 301].map((x) => contains(rings, { x, y: 25 }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it('finds each ring once, and stays in bounds, on any noise', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 169, maxLength: 169 }), (noise) => {
      const rings = traceOf(13, (x, y) => noise[Math.floor(y) * 13 + Math.floor(x)]);
      const points = rings.flat();
      expect(points.every(({ x, y }) => x >= 0 && y >= 0 && x <= 13 && y <= 13)).toBe(true);
      expect(new Set(points.map(({ x, y }) => `${x} ${y}`)).size).toBe(points.length);
    }),
    { seed: 1 },
  );
});
