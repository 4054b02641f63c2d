import { normalizeSegments } from './normalizeSegments';
import type { Segment } from './segment';

const GRID_SIZE = 6;
/** The distance from the origin to the outermost cell centers, in standard deviations. */
const GRID_RADIUS = 1.8;
/** The standard deviation and the cutoff of the Gaussian blur, in cells. */
const BLUR_DEVIATION = 0.55;
const BLUR_RADIUS = 1.5;
/** Horizontal, vertical and the two diagonals. */
const ORIENTATION_COUNT = 4;

/** A unit vector, so that the dot product of two is their cosine similarity. All 0 for no ink. */
export type Features = readonly number[];

interface BinWeight {
  readonly index: number;
  readonly weight: number;
}

/** Measures how much ink of each orientation lies in each cell of a grid over the normalized `segments`. */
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
    const distance = Math.abs(index - position);
    if (distance < BLUR_RADIUS) {
      weights.push({ index, weight: Math.exp(-0.5 * (distance / BLUR_DEVIATION) ** 2) });
    }
  }
  return weights;
}

/** Divides a segment between the two nearest orientations. */
function getOrientationWeights({ directionX, directionY }: Segment): BinWeight[] {
  const position = (Math.atan2(directionY, directionX) / Math.PI + 1) * ORIENTATION_COUNT;
  const lowerIndex = Math.floor(position);
  const fraction = position - lowerIndex;
  return [
    { index: lowerIndex % ORIENTATION_COUNT, weight: 1 - fraction },
    { index: (lowerIndex + 1) % ORIENTATION_COUNT, weight: fraction },
  ];
}
