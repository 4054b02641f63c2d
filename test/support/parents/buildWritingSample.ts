import { compactInk } from '../../../src/domain/ink/compactInk';
import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { layOutInkLine } from '../../../src/domain/ink/layOutInkLine';
import type { WritingSample } from '../../../src/domain/progress/writingSample';

/** Returns a trace of `word` that deviates from its guide by up to `deviation` glyph units. */
export function buildWritingSample(
  word: string,
  { writtenAt = '2026-03-14T12:00:00.000Z', deviation = 3 } = {},
): WritingSample {
  const glyphs = [...word].map((character, index) => ({
    character,
    strokes: getGuideStrokes(character).map((stroke) =>
      stroke.map(({ x, y, t }) => ({
        x: x + deviation * Math.sin(t / 110 + index * 2),
        y: y + deviation * Math.cos(t / 170 + index * 3),
        t,
      })),
    ),
  }));
  return { writtenAt, ink: compactInk(layOutInkLine(glyphs)) };
}
