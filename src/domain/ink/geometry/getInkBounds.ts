import type { Stroke } from '../stroke';

export interface InkBounds {
  readonly minX: number;
  readonly minY: number;
  readonly width: number;
  readonly height: number;
}

/** Returns the bounding box of `strokes`; every field is 0 if they contain no point. */
export function getInkBounds(strokes: readonly Stroke[]): InkBounds {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const stroke of strokes) {
    for (const { x, y } of stroke) {
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
    }
  }
  return minX === Infinity
    ? { minX: 0, minY: 0, width: 0, height: 0 }
    : { minX, minY, width: maxX - minX, height: maxY - minY };
}
