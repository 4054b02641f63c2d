import { getInkBounds } from './geometry/getInkBounds';
import type { Stroke } from './stroke';

/** Horizontal distances between the bounding boxes of adjacent glyphs, in glyph units. */
const GLYPH_GAP = 20;
const WORD_GAP = 64;

const STROKE_INTERVAL_MS = 200;

interface GlyphStrokes {
  readonly character: string;
  readonly strokes: readonly Stroke[];
}

/**
 * Arranges separately written glyphs on one line from x = 0, with y unchanged. Timestamps are
 * rewritten to start at 0 and follow the reading order, whatever order the glyphs were written in.
 */
export function layOutInkLine(glyphInks: readonly GlyphStrokes[]): Stroke[] {
  const line: Stroke[] = [];
  let lineWidth = 0;
  let gap = GLYPH_GAP;
  for (const { character, strokes } of glyphInks) {
    const glyphStrokes = strokes.filter((stroke) => stroke.length > 0);
    if (character === ' ') {
      gap = WORD_GAP;
    } else if (glyphStrokes.length > 0) {
      const { minX, width } = getInkBounds(glyphStrokes);
      const left = line.length === 0 ? 0 : lineWidth + gap;
      for (const stroke of glyphStrokes) {
        line.push(stroke.map(({ x, y, t }) => ({ x: x - minX + left, y, t })));
      }
      lineWidth = left + width;
      gap = GLYPH_GAP;
    }
  }
  return sequenceTimestamps(line);
}

function sequenceTimestamps(strokes: readonly Stroke[]): Stroke[] {
  let elapsedMs = -STROKE_INTERVAL_MS;
  return strokes.map((stroke) =>
    stroke.map(({ x, y, t }, index) => {
      const previous = stroke[index - 1];
      elapsedMs += previous === undefined ? STROKE_INTERVAL_MS : Math.max(0, t - previous.t);
      return { x, y, t: elapsedMs };
    }),
  );
}
