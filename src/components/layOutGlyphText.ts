import { getGlyph, RULED_LINES } from '../domain/ink/glyphTable';

/** Clear distances in glyph units. */
const LETTER_GAP = 10;
const SPACE_WIDTH = 36;
const LINE_GAP = 24;
/** Pads a glyph that is a single stem, so that ll and 11 read as two characters. */
const MIN_LETTER_WIDTH = 12;
const MIN_DIGIT_WIDTH = 28;

const DESCENDER_PATTERN = /[gjpqy]/;
const DIGIT_PATTERN = /\d/;

interface PositionedGlyph {
  readonly character: string;
  /** Index of `character` in the text. */
  readonly index: number;
  readonly x: number;
  readonly y: number;
}

/** In glyph units, including the stroke width. */
interface GlyphTextLayout {
  readonly glyphs: readonly PositionedGlyph[];
  readonly width: number;
  readonly height: number;
}

/**
 * Lays `text` out on one line, or on two centered lines split at a space, whichever can be drawn
 * larger in a box of `aspectRatio` (width / height).
 */
export function layOutGlyphText(
  text: string,
  strokeWidth: number,
  aspectRatio: number,
): GlyphTextLayout {
  const getBoxHeight = ({ width, height }: GlyphTextLayout): number =>
    Math.max(width / aspectRatio, height);

  let bestLayout = layOutLine(text, 0, strokeWidth);
  for (const { index } of text.matchAll(/ /g)) {
    const layout = stackLines(
      layOutLine(text.slice(0, index), 0, strokeWidth),
      layOutLine(text.slice(index + 1), index + 1, strokeWidth),
    );
    if (getBoxHeight(layout) < getBoxHeight(bestLayout)) {
      bestLayout = layout;
    }
  }
  return bestLayout;
}

function layOutLine(line: string, startIndex: number, strokeWidth: number): GlyphTextLayout {
  const glyphs: PositionedGlyph[] = [];
  let cursorX = 0;
  [...line].forEach((character, offset) => {
    if (character === ' ') {
      cursorX += SPACE_WIDTH;
    } else {
      const { width } = getGlyph(character);
      const minWidth = DIGIT_PATTERN.test(character) ? MIN_DIGIT_WIDTH : MIN_LETTER_WIDTH;
      const boxWidth = Math.max(width, minWidth) + strokeWidth;
      glyphs.push({
        character,
        index: startIndex + offset,
        x: cursorX + (boxWidth - width) / 2,
        y: strokeWidth / 2,
      });
      cursorX += boxWidth + LETTER_GAP;
    }
  });
  const bottom = DESCENDER_PATTERN.test(line) ? RULED_LINES.descender : RULED_LINES.baseline;
  return { glyphs, width: Math.max(0, cursorX - LETTER_GAP), height: bottom + strokeWidth };
}

function stackLines(firstLine: GlyphTextLayout, secondLine: GlyphTextLayout): GlyphTextLayout {
  const width = Math.max(firstLine.width, secondLine.width);
  const secondLineTop = firstLine.height + LINE_GAP;
  const centerLine = (line: GlyphTextLayout, top: number): PositionedGlyph[] =>
    line.glyphs.map((glyph) => ({
      ...glyph,
      x: glyph.x + (width - line.width) / 2,
      y: glyph.y + top,
    }));
  return {
    glyphs: [...centerLine(firstLine, 0), ...centerLine(secondLine, secondLineTop)],
    width,
    height: secondLineTop + secondLine.height,
  };
}
