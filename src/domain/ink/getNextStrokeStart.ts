import { getDistance } from './getDistance';
import { getGuideStrokes } from './getGuideStrokes';
import { resampleStroke } from './resampleStroke';
import type { Stroke } from './stroke';
import { createStrokeStart, type StrokeStart } from './strokeStart';

const COVERAGE_RADIUS = 12;

/** Returns the start of the first part of the guide that `strokes` do not cover, or null if none is left. */
export function getNextStrokeStart(
  strokes: readonly Stroke[],
  character: string,
): StrokeStart | null {
  const inkPoints = strokes.flatMap((stroke) => resampleStroke(stroke, COVERAGE_RADIUS / 2));
  for (const guideStroke of getGuideStrokes(character)) {
    const index = guideStroke.findIndex((guidePoint) =>
      inkPoints.every((inkPoint) => getDistance(guidePoint, inkPoint) > COVERAGE_RADIUS),
    );
    if (index >= 0) {
      return createStrokeStart(guideStroke.slice(index < 15 ? 0 : index - 6));
    }
  }
  return null;
}
