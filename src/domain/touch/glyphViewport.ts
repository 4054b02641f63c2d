import { getInkBounds } from '../ink/geometry/getInkBounds';
import { getGuideStrokes } from '../ink/getGuideStrokes';
import { getGlyph, RULED_LINES } from '../ink/glyphTable';
import type { Point, Stroke } from '../ink/stroke';

/** The space between a glyph's center line and the edge of the canvas, in glyph units. */
const MARGIN = 21;
/** A glyph that ends below this y coordinate has a descender. */
const MIN_DESCENDER_Y = (RULED_LINES.baseline + RULED_LINES.descender) / 2;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Maps the units of one glyph to a canvas of `width` by `height` dp. */
export interface GlyphViewport extends Size {
  /** The top left corner of the canvas, in glyph units. */
  readonly minX: number;
  readonly minY: number;
  /** In dp per glyph unit. */
  readonly scale: number;
}

/** Returns the largest scale at which each glyph of `text` fits the canvas on its own. */
export function getTextScale(text: string, canvasSize: Size): number {
  const characters = [...text].filter((character) => character !== ' ');
  return Math.min(...characters.map((character) => getMaxScale(character, canvasSize)));
}

/** Centers `character` on the canvas. */
export function getGlyphViewport(
  character: string,
  scale: number,
  { width, height }: Size,
): GlyphViewport {
  const { top, bottom } = getVerticalExtent(character);
  return {
    width,
    height,
    scale,
    minX: (getGlyph(character).width - width / scale) / 2,
    minY: (top + bottom - height / scale) / 2,
  };
}

export function toCanvasPoint({ x, y }: Point, { minX, minY, scale }: GlyphViewport): Point {
  'worklet';
  return { x: (x - minX) * scale, y: (y - minY) * scale };
}

export function toGlyphStroke(stroke: Stroke, { minX, minY, scale }: GlyphViewport): Stroke {
  return stroke.map(({ x, y, t }) => ({ x: minX + x / scale, y: minY + y / scale, t }));
}

function getMaxScale(character: string, { width, height }: Size): number {
  const { top, bottom } = getVerticalExtent(character);
  return Math.min(
    width / (getGlyph(character).width + 2 * MARGIN),
    height / (bottom - top + 2 * MARGIN),
  );
}

/** A short letter keeps the top line in view, because the ruled lines teach its height. */
function getVerticalExtent(character: string): { top: number; bottom: number } {
  const { minY, height } = getInkBounds(getGuideStrokes(character));
  return minY + height > MIN_DESCENDER_Y
    ? { top: minY, bottom: RULED_LINES.descender }
    : { top: RULED_LINES.top, bottom: RULED_LINES.baseline };
}
