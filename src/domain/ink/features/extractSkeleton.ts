import { getInkBounds } from '../geometry/getInkBounds';
import { getInkLength } from '../geometry/getInkLength';
import { createSegments, getParallelism, isBesideSegment, type Segment } from '../geometry/segment';
import { smoothStroke } from '../geometry/smoothStroke';
import type { Point, Stroke } from '../stroke';

import { separateDot } from './separateDot';

/** In glyph units, because a finger is no steadier on a small glyph. */
const JITTER_RADIUS = 4;

// Fractions of the ink size.
const MIN_SMOOTHING_RADIUS = 0.05;
const MAX_SMOOTHING_RADIUS = 0.09;
const SEGMENT_LENGTH = 0.1;
const DOT_LENGTH = 0.15;
const MAX_DOT_DISTANCE = 0.28;

/** A fraction of the ink height. */
const MAX_RETRACE_DISTANCE = 0.05;
const MIN_RETRACE_PARALLELISM = 0.8;

/** The shape of some ink, without its jitter, retraces, stroke order and stroke direction. */
export interface Skeleton {
  readonly segments: readonly Segment[];
  readonly hasDot: boolean;
  /** The longer side of the bounding box. */
  readonly size: number;
  readonly height: number;
  /** The length of the smoothed ink, retraces included. */
  readonly inkLength: number;
}

export function extractSkeleton(strokes: readonly Stroke[]): Skeleton {
  const { body, dot } = separateDot(strokes);
  const { width, height } = getInkBounds(dot === null ? body : [...body, [{ ...dot, t: 0 }]]);
  const size = Math.max(width, height);
  const smoothingRadius = Math.min(
    Math.max(JITTER_RADIUS, MIN_SMOOTHING_RADIUS * size),
    MAX_SMOOTHING_RADIUS * size,
  );
  const smoothedStrokes = body.map((stroke) => smoothStroke(stroke, smoothingRadius));
  const segments: Segment[] = [];
  for (const stroke of smoothedStrokes) {
    for (const segment of createSegments(stroke, SEGMENT_LENGTH * size)) {
      if (!isRetrace(segment, segments, MAX_RETRACE_DISTANCE * height)) {
        segments.push(segment);
      }
    }
  }
  if (dot !== null) {
    segments.push(createDotSegment(dot, segments, size));
  }
  return { segments, hasDot: dot !== null, size, height, inkLength: getInkLength(smoothedStrokes) };
}

function isRetrace(
  segment: Segment,
  earlierSegments: readonly Segment[],
  maxDistance: number,
): boolean {
  const margins = { along: 0, across: maxDistance };
  return earlierSegments.some(
    (earlier) =>
      isBesideSegment(segment, earlier, margins) &&
      getParallelism(segment, earlier) >= MIN_RETRACE_PARALLELISM,
  );
}

/**
 * A tapped, a dashed and a circled dot all become one vertical segment just above the body's top.
 */
function createDotSegment(dot: Point, bodySegments: readonly Segment[], size: number): Segment {
  const [top = dot] = [...bodySegments].sort((first, second) => first.y - second.y);
  const y = Math.max(dot.y, top.y - MAX_DOT_DISTANCE * size);
  return { x: top.x, y, directionX: 0, directionY: 1, length: DOT_LENGTH * size };
}
