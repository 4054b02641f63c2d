import type { Point, Stroke } from './stroke';

export interface StrokeStart extends Point {
  /** Writing direction, clockwise from the positive x axis: 0 is right and 90 is down. */
  readonly angleDegrees: number;
}

const DIRECTION_POINT_COUNT = 5;

export function createStrokeStart(guideStroke: Stroke): StrokeStart {
  const start = guideStroke[0];
  const end = guideStroke.slice(0, DIRECTION_POINT_COUNT).at(-1);
  if (start === undefined || end === undefined) {
    throw new RangeError('guideStroke must contain a point');
  }
  const angleRadians = Math.atan2(end.y - start.y, end.x - start.x);
  return { x: start.x, y: start.y, angleDegrees: (angleRadians * 180) / Math.PI };
}
