import { getInkLength } from '../geometry/getInkLength';
import { getInkSize } from '../geometry/getInkSize';
import { createSegments, type Segment } from '../geometry/segment';
import { getGuideStrokes } from '../getGuideStrokes';
import { isDotStroke, isStrokeRequired } from '../glyphTraits';

/** In glyph units. */
const SEGMENT_LENGTH = 6;

/** The measurements of one character's guide that ink is compared with. */
export interface Guide {
  readonly character: string;
  /** The longer side of the bounding box. */
  readonly size: number;
  readonly length: number;
  readonly segments: readonly Segment[];
  /** The segments of each stroke that is neither optional nor a dot. */
  readonly requiredStrokes: readonly (readonly Segment[])[];
}

export function createGuide(character: string): Guide {
  const strokes = getGuideStrokes(character);
  const segmentedStrokes = strokes.map((stroke) => createSegments(stroke, SEGMENT_LENGTH));
  return {
    character,
    size: getInkSize(strokes),
    length: getInkLength(strokes),
    segments: segmentedStrokes.flat(),
    requiredStrokes: segmentedStrokes.filter(
      (_, index) => isStrokeRequired(character, index) && !isDotStroke(character, index),
    ),
  };
}
