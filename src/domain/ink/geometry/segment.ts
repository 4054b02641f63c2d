import type { Point, Stroke } from '../stroke';

import { getDistance } from './getDistance';
import { resampleStroke } from './resampleStroke';

/** A short straight piece of a stroke, centered on `x` and `y`. */
export interface Segment extends Point {
  /** `directionX` and `directionY` form a unit vector, whose sign has no meaning. */
  readonly directionX: number;
  readonly directionY: number;
  readonly length: number;
}

/** Cuts `stroke` into segments of about `segmentLength`. A stroke of length 0 has none. */
export function createSegments(stroke: Stroke, segmentLength: number): Segment[] {
  const segments: Segment[] = [];
  resampleStroke(stroke, segmentLength).forEach((start, index, points) => {
    const end = points[index + 1] ?? start;
    const length = getDistance(start, end);
    if (length > 0) {
      segments.push({
        x: (start.x + end.x) / 2,
        y: (start.y + end.y) / 2,
        directionX: (end.x - start.x) / length,
        directionY: (end.y - start.y) / length,
        length,
      });
    }
  });
  return segments;
}

/**
 * Returns the absolute cosine of the angle between two segments: 1 if parallel, 0 if perpendicular.
 */
export function getParallelism(first: Segment, second: Segment): number {
  return Math.abs(first.directionX * second.directionX + first.directionY * second.directionY);
}

/** True if `point` lies in the rectangle that extends `segment` by `margins` on each side. */
export function isBesideSegment(
  point: Point,
  segment: Segment,
  margins: { readonly along: number; readonly across: number },
): boolean {
  const distanceAlong =
    (point.x - segment.x) * segment.directionX + (point.y - segment.y) * segment.directionY;
  return (
    Math.abs(distanceAlong) <= segment.length / 2 + margins.along &&
    getDistanceAcross(point, segment) <= margins.across
  );
}

/** Returns the distance from `point` to the infinite line through `segment`. */
export function getDistanceAcross(point: Point, segment: Segment): number {
  return Math.abs(
    (point.x - segment.x) * segment.directionY - (point.y - segment.y) * segment.directionX,
  );
}

/** Returns the mean of `getValue` over `segments`, weighted by length; 0 if there are none. */
export function getWeightedMean(
  segments: readonly Segment[],
  getValue: (segment: Segment) => number,
): number {
  let sum = 0;
  let totalLength = 0;
  for (const segment of segments) {
    sum += getValue(segment) * segment.length;
    totalLength += segment.length;
  }
  return totalLength === 0 ? 0 : sum / totalLength;
}

export function translateSegments(segments: readonly Segment[], offset: Point): Segment[] {
  return segments.map(({ x, y, directionX, directionY, length }) => ({
    x: x + offset.x,
    y: y + offset.y,
    directionX,
    directionY,
    length,
  }));
}

/** Maps each position (x, y) to (`scaleX` * x + `shear` * y, `scaleY` * y). */
export function transformSegments(
  segments: readonly Segment[],
  { scaleX = 1, scaleY = 1, shear = 0 }: { scaleX?: number; scaleY?: number; shear?: number },
): Segment[] {
  return segments.map(({ x, y, directionX, directionY, length }) => {
    const vectorX = scaleX * directionX + shear * directionY;
    const vectorY = scaleY * directionY;
    const stretch = Math.sqrt(vectorX * vectorX + vectorY * vectorY);
    return {
      x: scaleX * x + shear * y,
      y: scaleY * y,
      directionX: vectorX / stretch,
      directionY: vectorY / stretch,
      length: length * stretch,
    };
  });
}
