import { assessGlyph, type GlyphAssessment } from '../ink/assessGlyph';
import type { Stroke } from '../ink/stroke';

/** One character of the writing target, with the child's ink for it. */
export interface GlyphInk {
  /** A letter, a digit or a space. A space never has ink. */
  readonly character: string;
  readonly strokes: readonly Stroke[];
  /** The assessment of `strokes` as `character`, in the displayed case. */
  readonly assessment: GlyphAssessment;
  /** True if the ink is `matched` in either case, and for a space. */
  readonly isAccepted: boolean;
  /** True if `strokes` holds a stroke that no attempt has included yet. */
  readonly hasNewStroke: boolean;
}

export function createEmptyGlyphInk(character: string): GlyphInk {
  return {
    character,
    strokes: [],
    assessment: 'empty',
    isAccepted: character === ' ',
    hasNewStroke: false,
  };
}

export function addStroke(glyph: GlyphInk, stroke: Stroke): GlyphInk {
  const { character } = glyph;
  const strokes = [...glyph.strokes, stroke];
  const assessment = assessGlyph(strokes, character);
  const isAccepted = assessment === 'matched' || isMatchedInOtherCase(strokes, character);
  return { character, strokes, assessment, isAccepted, hasNewStroke: true };
}

/** After a miss, accepted ink is kept and shown as matched. Other ink is erased. */
export function resetAfterMiss(glyph: GlyphInk): GlyphInk {
  return glyph.isAccepted && glyph.strokes.length > 0
    ? { ...glyph, assessment: 'matched', hasNewStroke: false }
    : createEmptyGlyphInk(glyph.character);
}

function isMatchedInOtherCase(strokes: readonly Stroke[], character: string): boolean {
  const upperCase = character.toUpperCase();
  const otherCase = character === upperCase ? character.toLowerCase() : upperCase;
  return otherCase !== character && assessGlyph(strokes, otherCase) === 'matched';
}
