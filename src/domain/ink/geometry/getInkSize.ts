import type { Stroke } from '../stroke';

import { getInkBounds } from './getInkBounds';

/** Returns the longer side of the bounding box of `strokes`. */
export function getInkSize(strokes: readonly Stroke[]): number {
  const { width, height } = getInkBounds(strokes);
  return Math.max(width, height);
}
