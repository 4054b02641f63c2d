import type { Features } from '../../src/domain/ink/features/extractFeatures';

const ITERATION_COUNT = 15;
/** A smaller cluster can be the rotated copies of a single sample, which is not a style. */
const MIN_CLUSTER_SIZE = 4;

/** Deterministic spherical k-means. Returns at most `clusterCount` unit vectors. */
export function findCentroids(vectors: readonly Features[], clusterCount: number): Features[] {
  const seedInterval = Math.ceil(vectors.length / clusterCount);
  let centroids = vectors.filter((_, index) => index % seedInterval === 0);
  let clusters: Features[][] = [];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    clusters = assignClusters(vectors, centroids);
    centroids = clusters.map(getCentroid);
  }
  return clusters.filter((cluster) => cluster.length >= MIN_CLUSTER_SIZE).map(getCentroid);
}

function assignClusters(
  vectors: readonly Features[],
  centroids: readonly Features[],
): Features[][] {
  const clusters = centroids.map((): Features[] => []);
  for (const vector of vectors) {
    const similarities = centroids.map((centroid) => getDotProduct(vector, centroid));
    clusters[similarities.indexOf(Math.max(...similarities))]?.push(vector);
  }
  return clusters.filter((cluster) => cluster.length > 0);
}

function getDotProduct(first: Features, second: Features): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}

/** Returns the mean of `vectors`, scaled to unit length. */
export function getCentroid(vectors: readonly Features[]): Features {
  const sum = vectors.reduce((total, vector) =>
    total.map((value, index) => value + (vector[index] ?? 0)),
  );
  const norm = Math.hypot(...sum);
  return sum.map((value) => value / norm);
}
