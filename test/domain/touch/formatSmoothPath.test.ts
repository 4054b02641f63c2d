import { formatSmoothPath } from '../../../src/domain/touch/formatSmoothPath';

test('rounds a corner and ends at the last point', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 10, y: 0 },
    { x: 10, y: 10 },
  ];

  expect(formatSmoothPath(points)).toBe('M0 0L5 0Q10 0 10 5Q10 10 10 10');
});

test('formats a single point as a segment of zero length', () => {
  expect(formatSmoothPath([{ x: 3, y: 4 }])).toBe('M3 4L3 4');
});
