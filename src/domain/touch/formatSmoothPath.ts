import type { Point } from '../ink/stroke';

function formatCoordinates(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/**
 * Returns SVG path data that curves through the midpoints between `points`, from the first point
 * to the last. A single point gives a segment of zero length, which a round cap draws as a dot.
 */
export function formatSmoothPath(points: readonly Point[]): string {
  'worklet';
  return points
    .map((point, index) => {
      const nextPoint = points[index + 1] ?? point;
      const control = formatCoordinates(point.x, point.y);
      const end = formatCoordinates((point.x + nextPoint.x) / 2, (point.y + nextPoint.y) / 2);
      return index === 0 ? `M${control}L${end}` : `Q${control} ${end}`;
    })
    .join('');
}
