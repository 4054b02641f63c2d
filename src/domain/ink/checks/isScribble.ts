import type { Skeleton } from '../features/extractSkeleton';
import { getCoverage } from '../geometry/coverage';
import { normalizeSegments } from '../geometry/normalizeSegments';

import { followsGuide } from './followsGuide';
import type { Guide } from './guide';

/** A trace and three retraces, plus their wobble. */
const MAX_GUIDE_LENGTHS = 6.5;

/** Skeleton length per size. M, the densest guide, has about 4. */
const MAX_GLYPH_DENSITY = 4.2;
/** M and W span their height 4 times; a zigzag does so more often. */
const MAX_VERTICAL_PASS_COUNT = 5.5;

/** In standard deviations of the ink. */
const RETRACE_RADIUS = 0.38;
const MIN_RETRACED_FRACTION = 0.85;

/** True if `skeleton` has more ink than a glyph, other than by a few retraces of `guide`. */
export function isScribble(skeleton: Skeleton, guide: Guide): boolean {
  const { size, inkLength } = skeleton;
  if (inkLength > MAX_GUIDE_LENGTHS * guide.length * Math.max(1, size / guide.size)) {
    return true;
  }
  return isDense(skeleton) && !isLooseRetrace(skeleton, guide);
}

function isDense({ segments, size, height }: Skeleton): boolean {
  let totalLength = 0;
  let verticalLength = 0;
  for (const { length, directionY } of segments) {
    totalLength += length;
    verticalLength += length * Math.abs(directionY);
  }
  return (
    totalLength > MAX_GLYPH_DENSITY * size || verticalLength > MAX_VERTICAL_PASS_COUNT * height
  );
}

/** Retraces that are too far apart for the skeleton to merge still run along the guide. */
function isLooseRetrace({ segments }: Skeleton, guide: Guide): boolean {
  const retracedFraction = getCoverage(
    normalizeSegments(segments),
    normalizeSegments(guide.segments),
    RETRACE_RADIUS,
  );
  return retracedFraction >= MIN_RETRACED_FRACTION || followsGuide(segments, guide);
}
