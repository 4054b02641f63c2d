import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { glyphCharacters } from '../../../src/domain/ink/glyphTable';
import {
  getGlyphViewport,
  getTextScale,
  toCanvasPoint,
  toGlyphStroke,
} from '../../../src/domain/touch/glyphViewport';

const canvasSize = { width: 328, height: 320 };

test('keeps every guide at least 24 dp inside a small canvas', () => {
  const clippedCharacters = glyphCharacters.filter((character) => {
    const viewport = getGlyphViewport(character, getTextScale(character, canvasSize), canvasSize);
    return getGuideStrokes(character)
      .flat()
      .map((point) => toCanvasPoint(point, viewport))
      .some(({ x, y }) => Math.min(x, y, canvasSize.width - x, canvasSize.height - y) < 24);
  });

  expect(clippedCharacters).toEqual([]);
});

test('scales a word by its widest glyph', () => {
  expect(getTextScale('l W', canvasSize)).toBe(getTextScale('W', canvasSize));
});

test('does not shrink a tall letter because the word also has a descender', () => {
  expect(getTextScale('dog', canvasSize)).toBeCloseTo(getTextScale('d', canvasSize), 1);
});

test('maps the center of the canvas to the center of the glyph', () => {
  const viewport = getGlyphViewport('A', 2, canvasSize);

  const stroke = toGlyphStroke([{ x: 164, y: 160, t: 7 }], viewport);

  expect(stroke).toEqual([{ x: expect.closeTo(38), y: expect.closeTo(50), t: 7 }]);
});
