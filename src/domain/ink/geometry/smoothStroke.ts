import type { Stroke } from '../stroke';

import { getDistance } from './getDistance';

/** Points farther apart than this many radii are the vertices of a fast stroke, not jitter. */
const MAX_NEIGHBOR_RADII = 2.5;

/** Removes jitter smaller than `radius` from `stroke`, and keeps its first and last point. */
export function smoothStroke(stroke: Stroke, radius: number): Stroke {
  const averagedStroke = averageNeighbors(stroke, MAX_NEIGHBOR_RADII * radius);
  return [...stroke.slice(0, 1), ...mergeNearbyPoints(averagedStroke, radius), ...stroke.slice(-1)];
}

function averageNeighbors(stroke: Stroke, maxDistance: number): Stroke {
  return stroke.map((point, index) => {
    const previous = stroke[index - 1] ?? point;
    const next = stroke[index + 1] ?? point;
    if (getDistance(previous, point) > maxDistance || getDistance(point, next) > maxDistance) {
      return point;
    }
    return {
      x: (previous.x + point.x + next.x) / 3,
      y: (previous.y + point.y + next.y) / 3,
      t: point.t,
    };
  });
}

/** Replaces each run of points within `radius` of their mean by that mean. */
function mergeNearbyPoints(stroke: Stroke, radius: number): Stroke {
  const means: { x: number; y: number; t: number }[] = [];
  let runLength = 0;
  for (const point of stroke) {
    const mean = means[means.length - 1];
    if (mean === undefined || getDistance(mean, point) > radius) {
      means.push({ x: point.x, y: point.y, t: point.t });
      runLength = 1;
    } else {
      runLength += 1;
      mean.x += (point.x - mean.x) / runLength;
      mean.y += (point.y - mean.y) / runLength;
    }
  }
  return means;
}
