import { classifyGlyph } from './classifyGlyph';
import { getGuideStrokes } from './getGuideStrokes';
import { getInkLength } from './getInkLength';
import { getNextStrokeStart } from './getNextStrokeStart';
import type { Stroke } from './stroke';

export type GlyphAssessment =
  'empty' | 'incomplete' | 'matched' | 'mirrored' | 'scribble' | 'mismatched';

const MIN_SCORE = 0.82;
const MAX_LENGTH_RATIO = 5;

/** Judges `strokes`, in glyph units, as one `character` in one case. */
export function assessGlyph(strokes: readonly Stroke[], character: string): GlyphAssessment {
  const hasShape = (ink: readonly Stroke[]): boolean =>
    classifyGlyph(ink, [character]).some(({ score }) => score >= MIN_SCORE);
  const lengthRatio = getInkLength(strokes) / getInkLength(getGuideStrokes(character));
  if (strokes.every((stroke) => stroke.length === 0)) return 'empty';
  if (lengthRatio > MAX_LENGTH_RATIO) return 'scribble';
  if (hasShape(strokes))
    return getNextStrokeStart(strokes, character) === null ? 'matched' : 'incomplete';
  if (hasShape(strokes.map((stroke) => stroke.map((point) => ({ ...point, x: -point.x })))))
    return 'mirrored';
  return lengthRatio < 1 ? 'incomplete' : 'mismatched';
}
