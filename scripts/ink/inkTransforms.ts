import { getInkBounds } from '../../src/domain/ink/geometry/getInkBounds';
import { getInkLength } from '../../src/domain/ink/geometry/getInkLength';
import { getInkSize } from '../../src/domain/ink/geometry/getInkSize';
import { resampleStroke } from '../../src/domain/ink/geometry/resampleStroke';
import { getGuideStrokes } from '../../src/domain/ink/getGuideStrokes';
import { RULED_LINES } from '../../src/domain/ink/glyphTable';
import type { Point, Stroke } from '../../src/domain/ink/stroke';

const TRUNCATION_POINT_COUNT = 200;

export function mapPoints(strokes: readonly Stroke[], mapPoint: (point: Point) => Point): Stroke[] {
  return strokes.map((stroke) =>
    stroke.map((point) => {
      const { x, y } = mapPoint(point);
      return { x, y, t: point.t };
    }),
  );
}

/** Scales `strokes` uniformly to the size of the guide of `character`, and centers them on it. */
export function fitToGuide(strokes: readonly Stroke[], character: string): Stroke[] {
  const guideStrokes = getGuideStrokes(character);
  const scale = getInkSize(guideStrokes) / (getInkSize(strokes) || 1);
  const inkCenter = getInkCenter(strokes);
  const guideCenter = getInkCenter(guideStrokes);
  return mapPoints(strokes, ({ x, y }) => ({
    x: guideCenter.x + (x - inkCenter.x) * scale,
    y: guideCenter.y + (y - inkCenter.y) * scale,
  }));
}

/** Flips `strokes` left to right within their bounding box. */
export function mirrorInk(strokes: readonly Stroke[]): Stroke[] {
  const center = getInkCenter(strokes);
  return mapPoints(strokes, ({ x, y }) => ({ x: 2 * center.x - x, y }));
}

export function rotateInk(strokes: readonly Stroke[], angleRadians: number): Stroke[] {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  return mapPoints(strokes, ({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine }));
}

/** Reverses both the order and the direction of `strokes`. */
export function reverseInk(strokes: readonly Stroke[]): Stroke[] {
  return strokes.map((stroke) => stroke.toReversed()).reverse();
}

/** Returns the first `fraction` of the length of `strokes`. */
export function truncateInk(strokes: readonly Stroke[], fraction: number): Stroke[] {
  const spacing = getInkLength(strokes) / TRUNCATION_POINT_COUNT;
  const truncatedStrokes: Stroke[] = [];
  let remainingCount = Math.round(fraction * TRUNCATION_POINT_COUNT);
  for (const stroke of strokes) {
    if (remainingCount > 0) {
      const points = resampleStroke(stroke, spacing).slice(0, remainingCount + 1);
      truncatedStrokes.push(points);
      remainingCount -= points.length - 1;
    }
  }
  return truncatedStrokes;
}

/**
 * Lengthens what lies above the midline or below the baseline by `factor`, as young children do.
 */
export function lengthenStems(strokes: readonly Stroke[], factor: number): Stroke[] {
  return mapPoints(strokes, ({ x, y }) => {
    const bodyY = Math.min(Math.max(y, RULED_LINES.midline), RULED_LINES.baseline);
    return { x, y: bodyY + (y - bodyY) * factor };
  });
}

function getInkCenter(strokes: readonly Stroke[]): Point {
  const { minX, minY, width, height } = getInkBounds(strokes);
  return { x: minX + width / 2, y: minY + height / 2 };
}
