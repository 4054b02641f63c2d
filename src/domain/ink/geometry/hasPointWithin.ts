import type { Point } from '../stroke';

export function hasPointWithin(points: readonly Point[], center: Point, radius: number): boolean {
  for (const { x, y } of points) {
    const offsetX = x - center.x;
    const offsetY = y - center.y;
    if (offsetX * offsetX + offsetY * offsetY <= radius * radius) {
      return true;
    }
  }
  return false;
}
