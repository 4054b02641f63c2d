import { getStrokeStarts } from '../../../src/domain/ink/getStrokeStarts';

test('gives the position and direction of each stroke', () => {
  expect(getStrokeStarts('T')).toEqual([
    { x: 35, y: 0, angleDegrees: 90 },
    { x: 0, y: 0, angleDegrees: 0 },
  ]);
});
