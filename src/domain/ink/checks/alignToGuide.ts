import { findCoveringSegment } from '../geometry/coverage';
import { type Segment, translateSegments } from '../geometry/segment';
import type { Point } from '../stroke';

import type { Guide } from './guide';

/** In glyph units. */
const SEARCH_RADIUS = 25;
const ITERATION_COUNT = 3;

/**
 * Removes the offset of a whole or partial trace by moving `segments` toward the nearest part of
 * `guide`.
 */
export function alignToGuide(segments: readonly Segment[], guide: Guide): readonly Segment[] {
  let alignedSegments = segments;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    alignedSegments = translateSegments(alignedSegments, getMeanOffset(alignedSegments, guide));
  }
  return alignedSegments;
}

function getMeanOffset(segments: readonly Segment[], guide: Guide): Point {
  const offset = { x: 0, y: 0 };
  for (const segment of segments) {
    const target = findCoveringSegment(segment, guide.segments, SEARCH_RADIUS) ?? segment;
    offset.x += (target.x - segment.x) / segments.length;
    offset.y += (target.y - segment.y) / segments.length;
  }
  return offset;
}
