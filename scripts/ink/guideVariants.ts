import { getGuideStrokes } from '../../src/domain/ink/getGuideStrokes';
import { isDotted, isStrokeRequired } from '../../src/domain/ink/glyphTraits';
import type { Stroke } from '../../src/domain/ink/stroke';

import { fitToGuide, lengthenStems, reverseInk, truncateInk } from './inkTransforms';

const STEMMED_CHARACTERS = 'bdghikpqy';
const CHILD_STEM_FACTOR = 1.9;

// Fractions of the guide length.
const SHORT_PART_FRACTION = 0.4;
const LONG_PART_FRACTION = 0.7;

/** Returns the guide, plus its form without optional strokes or with long stems if it has one. */
export function getCompleteGuides(character: string): (readonly Stroke[])[] {
  const guideStrokes = getGuideStrokes(character);
  const requiredStrokes = getRequiredStrokes(character);
  const variants = [guideStrokes];
  if (requiredStrokes.length < guideStrokes.length) {
    variants.push(requiredStrokes);
  }
  return [...variants, ...getLongStemmedForms(guideStrokes, character)];
}

/**
 * Returns `strokes` in a young child's proportions, or nothing if `character` has no stem to
 * lengthen.
 */
export function getLongStemmedForms(strokes: readonly Stroke[], character: string): Stroke[][] {
  if (!STEMMED_CHARACTERS.includes(character)) {
    return [];
  }
  return [fitToGuide(lengthenStems(strokes, CHILD_STEM_FACTOR), character)];
}

/** A missing dot has its own check, so i and j have no such variant. */
export function getGuidesWithoutOneStroke(character: string): Stroke[][] {
  const strokes = getRequiredStrokes(character);
  if (strokes.length === 1 || isDotted(character)) {
    return [];
  }
  return strokes.map((omittedStroke) => strokes.filter((stroke) => stroke !== omittedStroke));
}

/** Returns a short and a long part from the start of the guide, and a long part from its end. */
export function getTruncatedGuides(character: string): Stroke[][] {
  const strokes = getRequiredStrokes(character);
  return [
    truncateInk(strokes, SHORT_PART_FRACTION),
    truncateInk(strokes, LONG_PART_FRACTION),
    truncateInk(reverseInk(strokes), LONG_PART_FRACTION),
  ];
}

function getRequiredStrokes(character: string): Stroke[] {
  return getGuideStrokes(character).filter((_, index) => isStrokeRequired(character, index));
}
