import { getWeightedMean, type Segment, transformSegments, translateSegments } from './segment';

/** The fraction of the measured slant that is removed; the rest can belong to the letter. */
const SLANT_CORRECTION = 0.8;
/** Keeps the slant near 0 for ink without steep segments. */
const SLANT_DAMPING = 0.05;
/** 0 stretches every glyph to a square, and 1 keeps its aspect ratio. */
const ASPECT_RATIO_RETENTION = 0.4;
/** Stops the wobble of a narrow glyph such as l from being stretched to full width. */
const MIN_ASPECT_RATIO = 0.3;

/**
 * Centers `segments` on the origin, sets them upright and scales them to a standard deviation near
 * 1.
 */
export function normalizeSegments(segments: readonly Segment[]): Segment[] {
  return normalizeScale(removeSlant(centerSegments(segments)));
}

function centerSegments(segments: readonly Segment[]): Segment[] {
  return translateSegments(segments, {
    x: -getWeightedMean(segments, ({ x }) => x),
    y: -getWeightedMean(segments, ({ y }) => y),
  });
}

/** The slant is the mean of dx/dy, weighted by directionY ** 4 so that stems decide it. */
function removeSlant(segments: readonly Segment[]): Segment[] {
  const slant =
    getWeightedMean(segments, ({ directionX, directionY }) => directionX * directionY ** 3) /
    (getWeightedMean(segments, ({ directionY }) => directionY ** 4) + SLANT_DAMPING);
  return transformSegments(segments, { shear: -SLANT_CORRECTION * slant });
}

function normalizeScale(segments: readonly Segment[]): Segment[] {
  const deviationX = Math.sqrt(getWeightedMean(segments, ({ x }) => x * x));
  const deviationY = Math.sqrt(getWeightedMean(segments, ({ y }) => y * y));
  const maxDeviation = Math.max(deviationX, deviationY, Number.EPSILON);
  const getScale = (deviation: number): number => {
    const aspectRatio = Math.max(deviation / maxDeviation, MIN_ASPECT_RATIO);
    return 1 / (maxDeviation * aspectRatio ** (1 - ASPECT_RATIO_RETENTION));
  };
  return transformSegments(segments, {
    scaleX: getScale(deviationX),
    scaleY: getScale(deviationY),
  });
}
