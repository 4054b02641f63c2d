import { ClassifierInkRecognizer } from '../../dev/services/ClassifierInkRecognizer';
import type { Stroke } from '../../src/domain/ink/stroke';
import { buildLine } from '../domain/ink/inkBuilders';

async function recognizeTexts(strokes: readonly Stroke[]): Promise<string[]> {
  const candidates = await new ClassifierInkRecognizer().recognizeStrokes(strokes);
  return candidates.map(({ text }) => text);
}

test.each(['A', 'dog', 'Cat', 'quick', 'jump', '12', '20', 'Mary Jane'])(
  'reads %s first',
  async (text) => {
    const [bestText] = await recognizeTexts(buildLine(text));

    expect(bestText).toBe(text);
  },
);

test('reads from left to right whatever the stroke order', async () => {
  expect(await recognizeTexts(buildLine('tip').reverse())).toContain('tip');
});

test.each([...'ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnpqrstuvwxyz'])(
  'offers no other letter for %s',
  async (letter) => {
    const texts = await recognizeTexts(buildLine(letter));

    expect(new Set(texts.map((text) => text.toLowerCase()))).toEqual(
      new Set([letter.toLowerCase()]),
    );
  },
);

test('offers each homoglyph of a vertical line', async () => {
  expect((await recognizeTexts(buildLine('l'))).sort()).toEqual(['1', 'I', 'l']);
});

test('returns no candidate for no ink', async () => {
  expect(await recognizeTexts([])).toEqual([]);
});

test('rejects while the model is missing', async () => {
  const recognizer = new ClassifierInkRecognizer();
  recognizer.modelStatus = 'missing';

  await expect(recognizer.recognizeStrokes(buildLine('A'))).rejects.toThrow('missing');
});
