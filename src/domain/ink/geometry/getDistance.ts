import type { Point } from '../stroke';

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) * (to.x - from.x) + (to.y - from.y) * (to.y - from.y));
}
