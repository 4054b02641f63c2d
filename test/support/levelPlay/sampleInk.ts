import { resampleStroke } from '../../../src/domain/ink/geometry/resampleStroke';
import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { getGlyph } from '../../../src/domain/ink/glyphTable';
import type { Point } from '../../../src/domain/ink/stroke';

/** Strokes in glyph units. */
export type Ink = readonly (readonly Point[])[];

const POINT_SPACING = 8;

export function createTrace(character: string): Ink {
  return getGuideStrokes(character).map((stroke) => resampleStroke(stroke, POINT_SPACING));
}

export function createMirroredTrace(character: string): Ink {
  const { width } = getGlyph(character);
  return createTrace(character).map((stroke) => stroke.map(({ x, y }) => ({ x: width - x, y })));
}

/** A dense zigzag over the whole glyph. */
export function createScribble(): Ink {
  return [
    Array.from({ length: 30 }, (_, index) => ({ x: index % 2 === 0 ? -10 : 75, y: index * 3.5 })),
  ];
}
