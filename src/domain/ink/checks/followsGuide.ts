import { getCoverage } from '../geometry/coverage';
import type { Segment } from '../geometry/segment';

import { alignToGuide } from './alignToGuide';
import type { Guide } from './guide';

/** In glyph units. */
const FOLLOW_RADIUS = 8;
const MIN_FOLLOWING_FRACTION = 0.9;

/**
 * True if nearly all of `segments` run along some part of `guide`, allowing for an offset.
 */
export function followsGuide(segments: readonly Segment[], guide: Guide): boolean {
  const alignedSegments = alignToGuide(segments, guide);
  return getCoverage(alignedSegments, guide.segments, FOLLOW_RADIUS) >= MIN_FOLLOWING_FRACTION;
}
