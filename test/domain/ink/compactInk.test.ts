import { compactInk } from '../../../src/domain/ink/compactInk';
import { expandInk } from '../../../src/domain/ink/expandInk';
import { hasPointWithin } from '../../../src/domain/ink/geometry/hasPointWithin';
import { resampleStroke } from '../../../src/domain/ink/geometry/resampleStroke';

import { buildLine, buildStroke } from './inkBuilders';

const RETRACED_WORD = buildLine('BQgdabegSGmq', 4);

test('keeps the corners as integers, timed from the first point', () => {
  const stroke = [
    { x: 0.2, y: 0, t: 5000 },
    { x: 0.2, y: 50, t: 5100 },
    { x: 0.2, y: 99.7, t: 5200.4 },
    { x: 54, y: 99.7, t: 5300 },
  ];

  expect(JSON.stringify(compactInk([stroke]))).toBe('[[[0,0,0],[0,100,200],[54,100,300]]]');
});

test('restores a tapped dot', () => {
  const strokes = [buildStroke([3, 25])];

  expect(expandInk(compactInk(strokes))).toEqual(strokes);
});

test('drops a stroke without points', () => {
  expect(compactInk([[]])).toEqual([]);
});

test.each([
  ['12 letters with three retraces', RETRACED_WORD],
  [
    '5,000 dots',
    Array.from({ length: 5000 }, (_, index) => buildStroke([index, (index * 37) % 150])),
  ],
  [
    'a zigzag of 20,000 points',
    [
      Array.from({ length: 20_000 }, (_, index) => ({
        x: index,
        y: 150 * (index % 2),
        t: 16 * index,
      })),
    ],
  ],
])('stores %s in at most 3,900 bytes', (_, strokes) => {
  const ink = compactInk(strokes);

  expect(ink).not.toEqual([]);
  expect(JSON.stringify(ink).length).toBeLessThanOrEqual(3900);
});

test('keeps every part of 12 letters with three retraces', () => {
  const storedPoints = expandInk(compactInk(RETRACED_WORD)).flatMap((stroke) =>
    resampleStroke(stroke, 2),
  );

  const lostPoints = RETRACED_WORD.flat().filter(
    (point) => !hasPointWithin(storedPoints, point, 8),
  );

  expect(lostPoints).toEqual([]);
});
