import type { Skeleton } from '../features/extractSkeleton';
import { getCoverage } from '../geometry/coverage';
import { normalizeSegments } from '../geometry/normalizeSegments';
import { isDotted } from '../glyphTraits';

import type { Guide } from './guide';

/** In standard deviations of the ink. Generous, because freehand proportions vary. */
const COVERAGE_RADIUS = 1.2;
const MIN_STROKE_COVERAGE = 0.3;

/** Tells whether there is ink near each required stroke once `skeleton` is aligned to `guide`. */
export function coversRequiredStrokes(skeleton: Skeleton, guide: Guide): boolean {
  if (isDotted(guide.character) && !skeleton.hasDot) {
    return false;
  }
  const inkSegments = normalizeSegments(skeleton.segments);
  const remainingGuideSegments = normalizeSegments(guide.requiredStrokes.flat());
  return guide.requiredStrokes
    .map((stroke) => remainingGuideSegments.splice(0, stroke.length))
    .every((stroke) => getCoverage(stroke, inkSegments, COVERAGE_RADIUS) >= MIN_STROKE_COVERAGE);
}
