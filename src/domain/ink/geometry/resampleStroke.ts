import type { InkPoint, Stroke } from '../stroke';

import { getDistance } from './getDistance';
import { getInkLength } from './getInkLength';

/**
 * Returns evenly spaced points, about `spacing` apart, from the first point of `stroke` to its
 * last.
 */
export function resampleStroke(stroke: Stroke, spacing: number): Stroke {
  const length = getInkLength([stroke]);
  const samples = stroke.slice(0, 1);
  if (length === 0) {
    return samples;
  }
  const intervalCount = Math.max(1, Math.round(length / spacing));
  const interval = length / intervalCount;
  let startOffset = 0;
  stroke.forEach((start, index) => {
    const end = stroke[index + 1] ?? start;
    const segmentLength = getDistance(start, end);
    const endOffset = startOffset + segmentLength;
    while (samples.length < intervalCount && samples.length * interval <= endOffset) {
      const fraction = (samples.length * interval - startOffset) / segmentLength;
      samples.push(interpolatePoint(start, end, fraction));
    }
    startOffset = endOffset;
  });
  return [...samples, ...stroke.slice(-1)];
}

function interpolatePoint(start: InkPoint, end: InkPoint, fraction: number): InkPoint {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    t: start.t + (end.t - start.t) * fraction,
  };
}
