import fc from 'fast-check';

import {
  BODY,
  CORNERS,
  dragRect,
  drawRect,
  EDGES,
  gripAt,
} from '../../src/screens/Editor/tools/dragging';

const RECT = { x: 100, y: 100, w: 120, h: 90 };
const RULES = { bounds: { width: 300, height: 400 }, smallest: 20 };

test('a corner is held from a thumb away, and a small rectangle still has a middle', () => {
  expect(gripAt(RECT, { x: 78, y: 212 }, 24)).toEqual({ x: -1, y: 1 });
  expect(gripAt(RECT, { x: 160, y: 122 }, 24)).toEqual({ x: 0, y: -1 });
  expect(gripAt(RECT, { x: 70, y: 150 }, 24)).toBeNull();
  expect(gripAt({ x: 0, y: 0, w: 15, h: 15 }, { x: 7, y: 7 }, 24)).toEqual(BODY);
});

test('a resize holds the opposite corner and stops at the smallest size', () => {
  const topLeft = { x: -1, y: -1 };
  expect(dragRect(RECT, topLeft, { x: -10, y: 30 }, RULES)).toEqual({
    x: 90,
    y: 130,
    w: 130,
    h: 60,
  });
  expect(dragRect(RECT, topLeft, { x: 500, y: 500 }, RULES)).toEqual({
    x: 200,
    y: 170,
    w: 20,
    h: 20,
  });
});

test('a rectangle is drawn in any direction, and not off the image', () => {
  expect(drawRect({ x: 90, y: 80 }, { x: -50, y: 30 }, RULES)).toEqual({
    x: 0,
    y: 30,
    w: 90,
    h: 50,
  });
  expect(drawRect({ x: -5, y: 80 }, { x: -20, y: 120 }, RULES)).toBeNull();
});

test('no drag leaves the image or breaks a fixed shape', () => {
  const distance = fc.integer({ min: -600, max: 600 });
  fc.assert(
    fc.property(
      fc.constantFrom(...CORNERS, ...EDGES),
      fc.record({ x: distance, y: distance }),
      fc.constantFrom(undefined, Math.SQRT2, Math.SQRT1_2),
      (grip, delta, ratio) => {
        const resized = dragRect(RECT, grip, delta, { ...RULES, ratio });
        const { x, y, w, h } = dragRect(resized, BODY, delta, RULES);
        expect(Math.min(x, y, 300 - x - w, 400 - y - h)).toBeGreaterThan(-1e-9);
        expect(Math.min(w, h)).toBeGreaterThan(10);
        expect(w / h).toBeCloseTo(ratio ?? w / h);
      },
    ),
    { seed: 4, numRuns: 1000 },
  );
});
