import { layOutGlyphText } from '../../src/components/layOutGlyphText';
import { getGlyph } from '../../src/domain/ink/glyphTable';

const STROKE_WIDTH = 10;
const SQUARE_RATIO = 1;
const WIDE_RATIO = 8;

function countLines(text: string, aspectRatio: number): number {
  const { glyphs } = layOutGlyphText(text, STROKE_WIDTH, aspectRatio);
  return new Set(glyphs.map(({ y }) => y)).size;
}

function getGlyphOffsets(text: string): number[] {
  return layOutGlyphText(text, STROKE_WIDTH, WIDE_RATIO).glyphs.map(({ x }) => x);
}

test('keeps two words on one line in a wide box', () => {
  expect(countLines('Mary Jane', WIDE_RATIO)).toBe(1);
});

test('wraps two words in a square box', () => {
  expect(countLines('Mary Jane', SQUARE_RATIO)).toBe(2);
});

test('never breaks a word', () => {
  expect(countLines('hippopotamus', SQUARE_RATIO)).toBe(1);
});

test('indexes wrapped glyphs by their position in the text', () => {
  const { glyphs } = layOutGlyphText('AB CD', STROKE_WIDTH, SQUARE_RATIO);

  expect(glyphs.map(({ index }) => index)).toEqual([0, 1, 3, 4]);
});

test('leaves a gap between the strokes of adjacent glyphs', () => {
  const [firstX = 0, secondX = 0] = getGlyphOffsets('Hi');

  expect(secondX - firstX).toBeGreaterThan(getGlyph('H').width + STROKE_WIDTH);
});

test('leaves more than 2.5 stroke widths clear between the stems of 11', () => {
  const [firstX = 0, secondX = 0] = getGlyphOffsets('11');

  expect(secondX - firstX - STROKE_WIDTH).toBeGreaterThan(2.5 * STROKE_WIDTH);
});

test('adds height for a descender', () => {
  const getHeight = (text: string): number =>
    layOutGlyphText(text, STROKE_WIDTH, WIDE_RATIO).height;

  expect(getHeight('dog')).toBeGreaterThan(getHeight('dot'));
});
