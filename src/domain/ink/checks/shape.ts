import { extractFeatures, type Features } from '../features/extractFeatures';
import type { Skeleton } from '../features/extractSkeleton';
import { getGlyphModel } from '../features/glyphModel';
import { getBestSimilarity } from '../features/template';
import { isDotted } from '../glyphTraits';

import { alignToGuide } from './alignToGuide';
import type { Guide } from './guide';
import { isUnfinishedTrace } from './isUnfinishedTrace';

const MIN_SIMILARITY = 0.8;
/** At or above this similarity, extra ink is ignored and `CLEAR_FORM_TOLERANCE` applies. */
export const CLEAR_SIMILARITY = 0.89;
const MIN_PARTIAL_SIMILARITY = 0.92;

// How far the similarity to another character may exceed that to a form of the expected one.
const CLEAR_FORM_TOLERANCE = 0.035;
const UNCLEAR_FORM_TOLERANCE = 0.01;
const PARTIAL_FORM_TOLERANCE = 0.05;
/** How far the similarity to truncated samples may exceed that to a complete form. */
const PARTIAL_SAMPLE_TOLERANCE = 0.012;
/** With a smaller margin over a partial guide, a gap in the aligned trace decides. */
const DECISIVE_MARGIN = 0.02;

/** Ink length per size, beyond the guide's own. */
const MAX_EXTRA_DENSITY = 1;

/** Some ink, compared with one character. */
export interface Shape {
  readonly skeleton: Skeleton;
  readonly guide: Guide;
  readonly features: Features;
  /** The similarity to the nearest complete form of the character. */
  readonly similarity: number;
}

export function createShape(skeleton: Skeleton, guide: Guide): Shape {
  const features = extractFeatures(skeleton.segments);
  const similarity = getBestSimilarity(features, getGlyphModel(guide.character).completeTemplates);
  return { skeleton, guide, features, similarity };
}

/** True if `shape` reads as its character and not as another one. */
export function resemblesCharacter(shape: Shape): boolean {
  const { skeleton, guide, similarity } = shape;
  if (similarity >= CLEAR_SIMILARITY) {
    return !resemblesOtherCharacter(shape, similarity + CLEAR_FORM_TOLERANCE);
  }
  const extraDensity = skeleton.inkLength / skeleton.size - guide.length / guide.size;
  return (
    similarity >= MIN_SIMILARITY &&
    extraDensity <= MAX_EXTRA_DENSITY &&
    !resemblesOtherCharacter(shape, similarity + UNCLEAR_FORM_TOLERANCE)
  );
}

/** True if `shape` is nearer to a complete form of its character than to a partial one. */
export function resemblesCompleteForm({ skeleton, guide, features, similarity }: Shape): boolean {
  const { partialGuideTemplates, partialSampleTemplates } = getGlyphModel(guide.character);
  const guideMargin = similarity - getBestSimilarity(features, partialGuideTemplates);
  const sampleMargin = similarity - getBestSimilarity(features, partialSampleTemplates);
  if (guideMargin < 0 || sampleMargin < -PARTIAL_SAMPLE_TOLERANCE) {
    return false;
  }
  return (
    guideMargin >= DECISIVE_MARGIN ||
    !isUnfinishedTrace(alignToGuide(skeleton.segments, guide), guide)
  );
}

/** True if `shape` reads as its character with a part missing, as P does for B. */
export function resemblesPartialForm(shape: Shape): boolean {
  const similarity = getPartialSimilarity(shape);
  return (
    similarity >= MIN_PARTIAL_SIMILARITY &&
    !resemblesOtherCharacter(shape, similarity + PARTIAL_FORM_TOLERANCE)
  );
}

export function getPartialSimilarity({ guide, features }: Shape): number {
  const { partialGuideTemplates, partialSampleTemplates } = getGlyphModel(guide.character);
  return getBestSimilarity(features, [...partialGuideTemplates, ...partialSampleTemplates]);
}

function resemblesOtherCharacter(
  { skeleton, guide, features }: Shape,
  minSimilarity: number,
): boolean {
  return getGlyphModel(guide.character)
    .confusableCharacters.filter((other) => skeleton.hasDot || !isDotted(other))
    .some(
      (other) =>
        getBestSimilarity(features, getGlyphModel(other).completeTemplates) > minSimilarity,
    );
}
