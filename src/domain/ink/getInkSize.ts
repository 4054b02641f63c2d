import { getInkBounds } from './getInkBounds';
import type { Stroke } from './stroke';

/** Returns the longer side of the bounding box of `strokes`. */
export function getInkSize(strokes: readonly Stroke[]): number {
  const { width, height } = getInkBounds(strokes);
  return Math.max(width, height);
}
