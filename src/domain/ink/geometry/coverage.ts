import { getParallelism, getWeightedMean, type Segment } from './segment';

/** A segment that crosses another at more than 45 degrees does not cover it. */
const MIN_PARALLELISM = Math.SQRT1_2;

/**
 * Returns the nearest of `candidates` that runs along `segment` within `radius`, if there is one.
 */
export function findCoveringSegment(
  segment: Segment,
  candidates: readonly Segment[],
  radius: number,
): Segment | undefined {
  const { x, y } = segment;
  let nearest: Segment | undefined;
  let minSquaredDistance = radius * radius;
  for (const candidate of candidates) {
    const offsetX = candidate.x - x;
    const offsetY = candidate.y - y;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (
      squaredDistance < minSquaredDistance &&
      getParallelism(segment, candidate) >= MIN_PARALLELISM
    ) {
      nearest = candidate;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}

/** Returns the fraction of the length of `segments` that `candidates` cover within `radius`. */
export function getCoverage(
  segments: readonly Segment[],
  candidates: readonly Segment[],
  radius: number,
): number {
  return getWeightedMean(segments, (segment) =>
    findCoveringSegment(segment, candidates, radius) ? 1 : 0,
  );
}
