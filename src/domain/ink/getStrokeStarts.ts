import { getGuideStrokes } from './getGuideStrokes';
import { createStrokeStart, type StrokeStart } from './strokeStart';

/** Returns the start of each guide stroke of `character`, in writing order. */
export function getStrokeStarts(character: string): readonly StrokeStart[] {
  return getGuideStrokes(character).map(createStrokeStart);
}
