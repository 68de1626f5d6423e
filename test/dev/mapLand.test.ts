import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cullRing } from '../../dev/map/land.ts';

const BOX = { left: -1, top: -1, right: 1, bottom: 1 };

/** The even-odd rule, with a ray that points right from `point`. */
function containsPoint(ring, { x, y }) {
  const crossings = ring.filter((end, index) => {
    const start = ring.at(index - 1);
    if (start.y > y === end.y > y) return false;
    return x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
  return crossings.length % 2 === 1;
}

test('culling a ring does not change which side of it a visible point is on', () => {
  const coordinate = fc.integer({ min: -20, max: 20 });
  const visiblePoint = { x: Math.PI / 4, y: Math.E / 4 };
  const rings = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 20 });
  fc.assert(
    fc.property(rings, ring => {
      const culledRing = cullRing(ring, BOX, 0);
      expect(containsPoint(culledRing, visiblePoint)).toBe(containsPoint(ring, visiblePoint));
    }),
  );
});
