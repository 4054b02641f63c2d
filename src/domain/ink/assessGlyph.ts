import { coversRequiredStrokes } from './checks/coversRequiredStrokes';
import { followsGuide } from './checks/followsGuide';
import { createGuide } from './checks/guide';
import { isScribble } from './checks/isScribble';
import { isUnfinishedTrace } from './checks/isUnfinishedTrace';
import {
  CLEAR_SIMILARITY,
  createShape,
  getPartialSimilarity,
  resemblesCharacter,
  resemblesCompleteForm,
  resemblesPartialForm,
  type Shape,
} from './checks/shape';
import { extractSkeleton } from './features/extractSkeleton';
import { transformSegments } from './geometry/segment';
import { isSymmetric } from './glyphTraits';
import type { Stroke } from './stroke';

export type GlyphAssessment =
  'empty' | 'incomplete' | 'matched' | 'mirrored' | 'scribble' | 'mismatched';

// Fractions of the guide size.
const MIN_GLYPH_SIZE = 0.42;
const MAX_FLICK_SIZE = 0.3;

const MIN_REVERSAL_SIMILARITY = 0.91;

/**
 * Judges `strokes`, in glyph units, as one `character` in one case. Stroke order and direction are
 * ignored.
 */
export function assessGlyph(strokes: readonly Stroke[], character: string): GlyphAssessment {
  const guide = createGuide(character);
  if (strokes.every((stroke) => stroke.length === 0)) {
    return 'empty';
  }
  const skeleton = extractSkeleton(strokes);
  if (isScribble(skeleton, guide)) {
    return 'scribble';
  }
  if (skeleton.size <= MAX_FLICK_SIZE * guide.size || isUnfinishedTrace(skeleton.segments, guide)) {
    return 'incomplete';
  }
  const shape = createShape(skeleton, guide);
  const mirrorImage = findCloserMirrorImage(shape);
  if (mirrorImage === null && isWholeGlyph(shape)) {
    return 'matched';
  }
  if (mirrorImage !== null && isClearReversal(shape, mirrorImage)) {
    return 'mirrored';
  }
  return isPartialGlyph(shape) ? 'incomplete' : 'mismatched';
}

/**
 * Returns the mirror image of `shape` if it is more similar to the character, and null otherwise.
 */
function findCloserMirrorImage({ skeleton, guide, similarity }: Shape): Shape | null {
  if (isSymmetric(guide.character)) {
    return null;
  }
  const segments = transformSegments(skeleton.segments, { scaleX: -1 });
  const mirrorImage = createShape({ ...skeleton, segments }, guide);
  return mirrorImage.similarity > similarity ? mirrorImage : null;
}

function isClearReversal(shape: Shape, mirrorImage: Shape): boolean {
  const minSimilarity = Math.max(MIN_REVERSAL_SIMILARITY, getPartialSimilarity(shape));
  return mirrorImage.similarity >= minSimilarity && isWholeGlyph(mirrorImage);
}

function isWholeGlyph(shape: Shape): boolean {
  const { skeleton, guide } = shape;
  return (
    skeleton.size >= MIN_GLYPH_SIZE * guide.size &&
    resemblesCompleteForm(shape) &&
    resemblesCharacter(shape) &&
    coversRequiredStrokes(skeleton, guide)
  );
}

/**
 * Ink that clearly resembles its character but is not whole is too small, or lacks a stroke or a
 * dot.
 */
function isPartialGlyph(shape: Shape): boolean {
  return (
    followsGuide(shape.skeleton.segments, shape.guide) ||
    resemblesPartialForm(shape) ||
    (shape.similarity >= CLEAR_SIMILARITY && resemblesCharacter(shape))
  );
}
