import type { Stroke } from '../domain/ink/stroke';

/** Returns the SVG path data of `strokes`. */
export function formatInkPath(strokes: readonly Stroke[]): string {
  return strokes.map(formatStrokePath).join('');
}

/** The first point is also a segment of zero length, so a stroke of one point draws a dot. */
function formatStrokePath(stroke: Stroke): string {
  return stroke.map(({ x, y }, index) => (index === 0 ? `M${x} ${y}l0 0` : `L${x} ${y}`)).join('');
}
