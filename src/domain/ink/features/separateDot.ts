import { getInkBounds, type InkBounds } from '../geometry/getInkBounds';
import { getInkSize } from '../geometry/getInkSize';
import type { Point, Stroke } from '../stroke';

// Fractions of the ink size.
const MAX_TAP_SIZE = 0.02;
const MAX_DOT_SIZE = 0.35;
const MAX_DOT_OVERHANG = 0.4;

/** In glyph units. */
const MIN_DOT_GAP = 5.5;
/** A mark above a gap shorter than this fraction of its height is the top of a broken stroke. */
const MIN_GAP_PER_DOT_HEIGHT = 0.4;

interface DottedInk {
  readonly body: readonly Stroke[];
  readonly dot: Point | null;
}

/**
 * Separates a dot, which is a small mark of any shape above all other ink, from the body of a
 * glyph. A tap anywhere else is accidental and is dropped.
 */
export function separateDot(strokes: readonly Stroke[]): DottedInk {
  const size = getInkSize(strokes);
  const isTap = (stroke: Stroke): boolean => getInkSize([stroke]) <= MAX_TAP_SIZE * size;
  const lines = strokes.filter((stroke) => !isTap(stroke));
  const { upper, lower } = splitAtFirstGap(lines, MIN_DOT_GAP);
  const drawnDot = lower.length > 0 ? locateDot(upper, getInkBounds(lower), size) : null;
  if (drawnDot !== null) {
    return { body: lower, dot: drawnDot };
  }
  const lineBounds = getInkBounds(lines);
  const tappedDots = strokes
    .filter((stroke) => stroke.length > 0 && isTap(stroke))
    .map((tap) => locateDot([tap], lineBounds, size));
  return { body: lines, dot: tappedDots.find((dot) => dot !== null) ?? null };
}

/** Splits `strokes` at the topmost horizontal band, at least `minGap` high, that has no ink. */
function splitAtFirstGap(
  strokes: readonly Stroke[],
  minGap: number,
): { upper: Stroke[]; lower: Stroke[] } {
  const upper: Stroke[] = [];
  const lower: Stroke[] = [];
  let upperBottom = -Infinity;
  const sortedStrokes = strokes
    .map((stroke) => ({ stroke, bounds: getInkBounds([stroke]) }))
    .sort((first, second) => first.bounds.minY - second.bounds.minY);
  for (const { stroke, bounds } of sortedStrokes) {
    if (upper.length === 0 || bounds.minY - upperBottom < minGap) {
      upper.push(stroke);
      upperBottom = Math.max(upperBottom, bounds.minY + bounds.height);
    } else {
      lower.push(stroke);
    }
  }
  return { upper, lower };
}

/** Returns the center of `mark` if it is a dot above `bodyBounds`, and null otherwise. */
function locateDot(mark: readonly Stroke[], bodyBounds: InkBounds, inkSize: number): Point | null {
  const { minX, minY, width, height } = getInkBounds(mark);
  const center = { x: minX + width / 2, y: minY + height / 2 };
  const gap = bodyBounds.minY - (minY + height);
  const overhang = Math.max(
    bodyBounds.minX - center.x,
    center.x - (bodyBounds.minX + bodyBounds.width),
  );
  const isDot =
    Math.max(width, height) <= MAX_DOT_SIZE * inkSize &&
    gap > Math.max(MIN_DOT_GAP, MIN_GAP_PER_DOT_HEIGHT * height) &&
    overhang <= MAX_DOT_OVERHANG * inkSize;
  return isDot ? center : null;
}
