import simplify from 'simplify-js';

import type { Point, Stroke } from './stroke';
import type { CompactInk } from '../progress/writingSample';

const MAX_JSON_BYTES = 3900;
const TOLERANCES = [0.5, 1, 2, 4];

/** Simplifies `strokes` until their JSON takes at most `MAX_JSON_BYTES`. */
export function compactInk(strokes: readonly Stroke[]): CompactInk {
  let retained = strokes.filter((stroke) => stroke.length > 0);
  for (const tolerance of TOLERANCES) {
    retained = retained.map((stroke) => simplifyStroke(stroke, tolerance));
    if (isWithinLimit(retained)) break;
  }
  while (!isWithinLimit(retained)) {
    retained =
      retained.length > 1
        ? retained.filter((_, index) => index % 2 === 0)
        : retained.map((stroke) => stroke.filter((_, index) => index % 2 === 0));
  }
  return encodeStrokes(retained);
}

function simplifyStroke(stroke: Stroke, tolerance: number): Stroke {
  const retainedPoints = new Set<Point>(simplify([...stroke], tolerance));
  return stroke.filter((point) => retainedPoints.has(point));
}

function encodeStrokes(strokes: readonly Stroke[]): CompactInk {
  const startMs = strokes[0]?.[0]?.t ?? 0;
  return strokes.map((stroke) =>
    stroke.map(({ x, y, t }) => [Math.round(x), Math.round(y), Math.round(t - startMs)]),
  );
}

function isWithinLimit(strokes: readonly Stroke[]): boolean {
  return JSON.stringify(encodeStrokes(strokes)).length <= MAX_JSON_BYTES;
}
