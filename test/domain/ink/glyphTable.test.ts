import { getGlyph, glyphCharacters } from '../../../src/domain/ink/glyphTable';

test('has a glyph for each of 52 letters and 10 digits', () => {
  expect(glyphCharacters).toHaveLength(62);
});

test('throws for a character without a glyph', () => {
  expect(() => getGlyph('é')).toThrow('"é"');
});
