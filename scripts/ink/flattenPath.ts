import simplify from 'simplify-js';
import { svgPathProperties } from 'svg-path-properties';

/** In glyph units. */
const SAMPLE_SPACING = 0.1;
const MAX_ERROR = 0.1;

/** Approximates an SVG `path` by a polyline of `[x, y]` vertices, rounded to one decimal. */
export function flattenPath(path: string): number[][] {
  const properties = new svgPathProperties(path);
  const length = properties.getTotalLength();
  const intervalCount = Math.ceil(length / SAMPLE_SPACING);
  const points = Array.from({ length: intervalCount + 1 }, (_, index) =>
    properties.getPointAtLength((length * index) / intervalCount),
  );
  return simplify(points, MAX_ERROR, true).map(({ x, y }) =>
    [x, y].map((coordinate) => Number(coordinate.toFixed(1))),
  );
}
