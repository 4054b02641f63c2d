import { getDistance } from './getDistance';
import { getGuideStrokes } from './getGuideStrokes';
import { getInkBounds } from './getInkBounds';
import { resampleStroke } from './resampleStroke';
import type { Point, Stroke } from './stroke';

export interface GlyphCandidate {
  readonly character: string;
  readonly score: number;
}

/** Ranks `characters` by their similarity to `strokes`, best first. */
export function classifyGlyph(
  strokes: readonly Stroke[],
  characters: readonly string[],
): GlyphCandidate[] {
  const ink = normalizePoints(strokes);
  return characters
    .map((character) => {
      const guide = normalizePoints(getGuideStrokes(character));
      return {
        character,
        score: 1 - Math.max(getMaxDistance(ink, guide), getMaxDistance(guide, ink)),
      };
    })
    .sort((first, second) => second.score - first.score);
}

function normalizePoints(strokes: readonly Stroke[]): Point[] {
  const { minX, minY, width, height } = getInkBounds(strokes);
  const size = Math.max(width, height, 1);
  return strokes
    .flatMap((stroke) => resampleStroke(stroke, size / 12))
    .map(({ x, y }) => ({ x: (x - minX - width / 2) / size, y: (y - minY - height / 2) / size }));
}

function getMaxDistance(from: readonly Point[], to: readonly Point[]): number {
  return Math.max(
    0,
    ...from.map((point) => Math.min(1, ...to.map((other) => getDistance(point, other)))),
  );
}
