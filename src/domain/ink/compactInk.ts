import simplify from 'simplify-js';

import type { CompactInk } from '../progress/writingSample';

import { removeRetraces } from './geometry/removeRetraces';
import type { Point, Stroke } from './stroke';

const MAX_JSON_BYTES = 3900;
const MIN_POINT_BYTES = '[0,0,0],'.length;

// Simplification errors in glyph units, tried in this order.
const FINE_TOLERANCES = [0.5, 1, 2];
const COARSE_TOLERANCES = [1, 2, 3, 5, 8];

/** Bounds the recursion depth of simplify-js, which is linear in the point count of a zigzag. */
const MAX_STROKE_POINT_COUNT = 500;

/**
 * Encodes `strokes` in at most `MAX_JSON_BYTES` of JSON, giving up the least visible detail first.
 */
export function compactInk(strokes: readonly Stroke[]): CompactInk {
  const ink = strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => selectEvenly(stroke, MAX_STROKE_POINT_COUNT));
  let retained = simplifyToFit(ink, FINE_TOLERANCES);
  if (!isWithinLimit(retained)) {
    retained = simplifyToFit(removeRetraces(ink), COARSE_TOLERANCES);
  }
  while (!isWithinLimit(retained)) {
    retained = halveInk(retained);
  }
  return encodeStrokes(retained);
}

/** Applies the first of `tolerances` that fits the limit, or else the last. */
function simplifyToFit(
  strokes: readonly Stroke[],
  tolerances: readonly number[],
): readonly Stroke[] {
  let simplifiedStrokes = strokes;
  for (const tolerance of tolerances) {
    simplifiedStrokes = simplifiedStrokes.map((stroke) => simplifyStroke(stroke, tolerance));
    if (isWithinLimit(simplifiedStrokes)) {
      break;
    }
  }
  return simplifiedStrokes;
}

function simplifyStroke(stroke: Stroke, tolerance: number): Stroke {
  // simplify-js returns the same objects, but its type drops `t`.
  const retainedPoints = new Set<Point>(simplify([...stroke], tolerance));
  return stroke.filter((point) => retainedPoints.has(point));
}

/** Halves the points of each stroke, or the strokes once none has more than its two ends. */
function halveInk(strokes: readonly Stroke[]): readonly Stroke[] {
  return strokes.some((stroke) => stroke.length > 2)
    ? strokes.map((stroke) => selectEvenly(stroke, Math.max(2, Math.ceil(stroke.length / 2))))
    : selectEvenly(strokes, Math.ceil(strokes.length / 2));
}

/** Returns at most `maxCount` evenly spaced `items`, including the first and the last. */
function selectEvenly<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
  if (items.length <= maxCount) {
    return items;
  }
  const getBucket = (index: number): number =>
    Math.floor((index * (maxCount - 1)) / (items.length - 1));
  return items.filter((_, index) => getBucket(index) !== getBucket(index - 1));
}

function encodeStrokes(strokes: readonly Stroke[]): CompactInk {
  const startMs = strokes[0]?.[0]?.t ?? 0;
  return strokes.map((stroke) =>
    stroke.map(({ x, y, t }) => [
      roundToInteger(x),
      roundToInteger(y),
      roundToInteger(t - startMs),
    ]),
  );
}

/** Never returns -0, which JSON would read back as 0. */
function roundToInteger(value: number): number {
  return Math.round(value) || 0;
}

function isWithinLimit(strokes: readonly Stroke[]): boolean {
  const pointCount = strokes.reduce((count, stroke) => count + stroke.length, 0);
  return (
    pointCount * MIN_POINT_BYTES <= MAX_JSON_BYTES &&
    JSON.stringify(encodeStrokes(strokes)).length <= MAX_JSON_BYTES
  );
}
