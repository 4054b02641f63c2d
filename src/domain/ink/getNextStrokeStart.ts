import { alignToGuide } from './checks/alignToGuide';
import { createGuide, type Guide } from './checks/guide';
import { extractSkeleton } from './features/extractSkeleton';
import { findCoveringSegment } from './geometry/coverage';
import { hasPointWithin } from './geometry/hasPointWithin';
import { getDistanceAcross, isBesideSegment, type Segment } from './geometry/segment';
import { getGuideStrokes, GUIDE_POINT_SPACING } from './getGuideStrokes';
import { isDotStroke } from './glyphTraits';
import type { Point, Stroke } from './stroke';
import { createStrokeStart, type StrokeStart } from './strokeStart';

// In glyph units.
const MAX_INK_DISTANCE = 15;
const MARGIN_ALONG = 8;
const MARGIN_ACROSS = 3.5;

const MIN_END_GAP_POINT_COUNT = 6;
/** Longer than the gap that a cut corner leaves. */
const MIN_INNER_GAP_POINT_COUNT = 13;
/** Less progress than this is the ink of another stroke that touches this one's start. */
const MIN_PROGRESS_POINT_COUNT = 7;

/**
 * Returns where the child continues: the start of the first guide stroke that `strokes` do not
 * cover, or the point where they left it. Returns null once every stroke, optional or not, is
 * covered.
 */
export function getNextStrokeStart(
  strokes: readonly Stroke[],
  character: string,
): StrokeStart | null {
  const { segments, hasDot } = extractSkeleton(strokes);
  const isLineCovered = createCoveragePredicate(segments, createGuide(character));
  const isDotCovered = (point: Point): boolean =>
    hasDot || hasPointWithin(strokes.flat(), point, MAX_INK_DISTANCE);
  for (const [strokeIndex, guideStroke] of getGuideStrokes(character).entries()) {
    const isCovered = isDotStroke(character, strokeIndex) ? isDotCovered : isLineCovered;
    const resumeIndex = findResumeIndex(guideStroke.map(isCovered));
    if (resumeIndex !== null) {
      return createStrokeStart(guideStroke.slice(resumeIndex));
    }
  }
  return null;
}

/**
 * Ink reaches sideways only to the part of the guide nearest to it, so the bowl of a leaves the
 * stem uncovered.
 */
function createCoveragePredicate(
  inkSegments: readonly Segment[],
  guide: Guide,
): (guidePoint: Point) => boolean {
  const areas = alignToGuide(inkSegments, guide).flatMap((segment) => {
    const nearest = findCoveringSegment(segment, guide.segments, MAX_INK_DISTANCE);
    if (nearest === undefined) {
      return [];
    }
    const across = getDistanceAcross(segment, nearest) + MARGIN_ACROSS;
    return [{ segment, margins: { along: MARGIN_ALONG, across } }];
  });
  return (guidePoint) =>
    areas.some(({ segment, margins }) => isBesideSegment(guidePoint, segment, margins));
}

/**
 * `coverage` has one flag for each point of a guide stroke. Returns null if the stroke is finished.
 */
function findResumeIndex(coverage: readonly boolean[]): number | null {
  const gapIndex = findGapIndex(coverage);
  if (gapIndex === null) {
    return coverage[0] || coverage.at(-1) ? null : 0;
  }
  const liftIndex = gapIndex - 1 - MARGIN_ALONG / GUIDE_POINT_SPACING;
  return coverage[0] && liftIndex >= MIN_PROGRESS_POINT_COUNT ? liftIndex : 0;
}

function findGapIndex(coverage: readonly boolean[]): number | null {
  let gapIndex = 0;
  for (const [index, isCovered] of coverage.entries()) {
    if (isCovered) {
      gapIndex = index + 1;
    } else if (index + 1 - gapIndex >= MIN_INNER_GAP_POINT_COUNT) {
      return gapIndex;
    }
  }
  return coverage.length - gapIndex >= MIN_END_GAP_POINT_COUNT ? gapIndex : null;
}
