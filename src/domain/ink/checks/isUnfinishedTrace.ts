import { hasPointWithin } from '../geometry/hasPointWithin';
import { getWeightedMean, type Segment } from '../geometry/segment';

import type { Guide } from './guide';

// In glyph units.
const TRACE_RADIUS = 7;
const GAP_RADIUS = 13;
const MAX_GAP = 15;

const MIN_TRACED_FRACTION = 0.92;

/**
 * True if `segments` lie on `guide` where it is displayed and leave a gap in a required
 * stroke. Shape alone cannot tell: half of l is still an l.
 */
export function isUnfinishedTrace(segments: readonly Segment[], guide: Guide): boolean {
  const tracedFraction = getWeightedMean(segments, (segment) =>
    hasPointWithin(guide.segments, segment, TRACE_RADIUS) ? 1 : 0,
  );
  return (
    tracedFraction >= MIN_TRACED_FRACTION &&
    guide.requiredStrokes.some((stroke) => getLongestGap(stroke, segments) > MAX_GAP)
  );
}

function getLongestGap(guideStroke: readonly Segment[], inkSegments: readonly Segment[]): number {
  let longestGap = 0;
  let gap = 0;
  for (const segment of guideStroke) {
    gap = hasPointWithin(inkSegments, segment, GAP_RADIUS) ? 0 : gap + segment.length;
    longestGap = Math.max(longestGap, gap);
  }
  return longestGap;
}
