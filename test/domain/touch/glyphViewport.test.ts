import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { glyphCharacters } from '../../../src/domain/ink/glyphTable';
import {
  getGlyphViewport,
  toCanvasPoint,
  toGlyphStroke,
} from '../../../src/domain/touch/glyphViewport';

const canvasSize = { width: 328, height: 320 };

test('keeps every guide at least 24 dp inside a small canvas', () => {
  const clippedCharacters = glyphCharacters.filter((character) => {
    const viewport = getGlyphViewport(character, character, canvasSize);
    return getGuideStrokes(character)
      .flat()
      .map((point) => toCanvasPoint(point, viewport))
      .some(({ x, y }) => Math.min(x, y, canvasSize.width - x, canvasSize.height - y) < 24);
  });

  expect(clippedCharacters).toEqual([]);
});

test('uses one scale for every glyph of a word', () => {
  const scales = [...'Wil'].map(
    (character) => getGlyphViewport(character, 'Wil', canvasSize).scale,
  );

  expect(new Set(scales).size).toBe(1);
});

test('does not shrink a tall letter because the word also has a descender', () => {
  const { scale } = getGlyphViewport('d', 'dog', canvasSize);

  expect(scale).toBeCloseTo(getGlyphViewport('d', 'd', canvasSize).scale, 1);
});

test('maps the center of the canvas to the center of the glyph', () => {
  const viewport = getGlyphViewport('A', 'A', canvasSize);

  const stroke = toGlyphStroke([{ x: 164, y: 160, t: 7 }], viewport);

  expect(stroke).toEqual([{ x: expect.closeTo(38), y: expect.closeTo(50), t: 7 }]);
});
