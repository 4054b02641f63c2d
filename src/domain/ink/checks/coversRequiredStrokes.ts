import type { Skeleton } from '../features/extractSkeleton';
import { getCoverage } from '../geometry/coverage';
import { normalizeSegments } from '../geometry/normalizeSegments';
import { isDotted } from '../glyphTraits';

import type { Guide } from './guide';

/** In standard deviations of the ink. Generous, because freehand proportions vary. */
const COVERAGE_RADIUS = 1.2;
const MIN_STROKE_COVERAGE = 0.3;

/** True if there is ink near each required stroke once `skeleton` is aligned to `guide`. */
export function coversRequiredStrokes(skeleton: Skeleton, guide: Guide): boolean {
  if (isDotted(guide.character) && !skeleton.hasDot) {
    return false;
  }
  const inkSegments = normalizeSegments(skeleton.segments);
  // The strokes are normalized together, which keeps their relative positions, and then split.
  const guideSegments = normalizeSegments(guide.requiredStrokes.flat());
  let startIndex = 0;
  for (const stroke of guide.requiredStrokes) {
    const strokeSegments = guideSegments.slice(startIndex, startIndex + stroke.length);
    if (getCoverage(strokeSegments, inkSegments, COVERAGE_RADIUS) < MIN_STROKE_COVERAGE) {
      return false;
    }
    startIndex += stroke.length;
  }
  return true;
}
