import type { Stroke } from '../stroke';

import { getDistance } from './getDistance';

export function getInkLength(strokes: readonly Stroke[]): number {
  let length = 0;
  for (const stroke of strokes) {
    stroke.forEach((point, index) => {
      length += getDistance(point, stroke[index + 1] ?? point);
    });
  }
  return length;
}
