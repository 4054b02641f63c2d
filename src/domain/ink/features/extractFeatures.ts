import { normalizeSegments } from '../geometry/normalizeSegments';
import type { Segment } from '../geometry/segment';

const GRID_SIZE = 6;
/** The distance from the origin to the outermost cell centers, in standard deviations. */
const GRID_RADIUS = 1.8;
/** The standard deviation of the Gaussian blur, in cells. */
const BLUR_DEVIATION = 0.55;
/** Horizontal, vertical and the two diagonals. */
const ORIENTATION_COUNT = 4;
/**
 * An even exponent. A ruled line leaks into adjacent orientations, so it resembles a wobbly one.
 */
const ORIENTATION_SHARPNESS = 8;
/** Smaller weights are dropped, which keeps the features sparse and quick to compare. */
const MIN_WEIGHT = 0.025;

/** A unit vector, so that the dot product of two is their cosine similarity. All 0 for no ink. */
export type Features = readonly number[];

interface BinWeight {
  readonly index: number;
  readonly weight: number;
}

/**
 * Measures how much ink of each orientation lies in each cell of a grid over the normalized
 * `segments`.
 */
export function extractFeatures(segments: readonly Segment[]): Features {
  const histogram = new Array<number>(GRID_SIZE * GRID_SIZE * ORIENTATION_COUNT).fill(0);
  for (const segment of normalizeSegments(segments)) {
    const columns = getCellWeights(segment.x);
    const orientations = getOrientationWeights(segment);
    for (const row of getCellWeights(segment.y)) {
      for (const column of columns) {
        const cellIndex = row.index * GRID_SIZE + column.index;
        const cellLength = segment.length * row.weight * column.weight;
        for (const orientation of orientations) {
          const index = cellIndex * ORIENTATION_COUNT + orientation.index;
          histogram[index] = (histogram[index] ?? 0) + cellLength * orientation.weight;
        }
      }
    }
  }
  // The square root stops long strokes from outweighing short ones, such as the tail of Q.
  const total = histogram.reduce((sum, value) => sum + value, 0);
  return total === 0 ? histogram : histogram.map((value) => Math.sqrt(value / total));
}

function getCellWeights(coordinate: number): BinWeight[] {
  const position = ((coordinate / GRID_RADIUS + 1) / 2) * (GRID_SIZE - 1);
  const weights: BinWeight[] = [];
  for (let index = 0; index < GRID_SIZE; index++) {
    const weight = Math.exp(-0.5 * ((index - position) / BLUR_DEVIATION) ** 2);
    if (weight > MIN_WEIGHT) {
      weights.push({ index, weight });
    }
  }
  return weights;
}

function getOrientationWeights({ directionX, directionY }: Segment): BinWeight[] {
  const angle = Math.atan2(directionY, directionX);
  const weights: BinWeight[] = [];
  for (let index = 0; index < ORIENTATION_COUNT; index++) {
    const weight = Math.cos(angle - (Math.PI * index) / ORIENTATION_COUNT) ** ORIENTATION_SHARPNESS;
    if (weight > MIN_WEIGHT) {
      weights.push({ index, weight });
    }
  }
  return weights;
}
