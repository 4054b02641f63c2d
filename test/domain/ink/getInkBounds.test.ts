import { getInkBounds } from '../../../src/domain/ink/geometry/getInkBounds';

import { buildStroke } from './inkBuilders';

test('encloses the points of all strokes', () => {
  const strokes = [buildStroke([-5, 10], [0, 40]), buildStroke([20, 30])];

  expect(getInkBounds(strokes)).toEqual({ minX: -5, minY: 10, width: 25, height: 30 });
});

test('returns zeros for no ink', () => {
  expect(getInkBounds([[]])).toEqual({ minX: 0, minY: 0, width: 0, height: 0 });
});
