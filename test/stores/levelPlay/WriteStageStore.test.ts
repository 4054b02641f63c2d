import { mirrorInk } from '../../../scripts/ink/inkTransforms';
import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { buildScribbleStrokes, findLevel } from '../../support/domainBuilders';
import {
  advanceTime,
  failMethod,
  stallMethod,
  waitUntilSilent,
} from '../../support/stores/launchStores';
import {
  drawStrokes,
  startWriteStage,
  submitScribbles,
  submitWriting,
  traceText,
} from '../../support/stores/playLevel';

function getProgress(stores, word) {
  return stores.progress.progressByLevelId.get(findLevel(word).id);
}

describe('Done', () => {
  test('awards 3 stars for a traced word when the microphone is denied', async () => {
    const { stores, write, canvas } = await startWriteStage({ word: 'cat' });

    traceText(canvas, 'cat');
    await submitWriting(write);

    expect(getProgress(stores, 'cat').stars).toBe(3);
  });

  test('accepts the word in the other case', async () => {
    const { stores, write, canvas } = await startWriteStage({ word: 'dog' });

    traceText(canvas, 'DOG');
    await submitWriting(write);

    expect(stores.navigation.currentRoute.name).toBe('LevelComplete');
  });

  test('is not an attempt without ink', async () => {
    const { write } = await startWriteStage();

    await submitWriting(write);

    expect(write.missCount).toBe(0);
  });

  test('is not an attempt without a new stroke since the last miss', async () => {
    const { write, canvas } = await startWriteStage({ word: 'dog' });
    traceText(canvas, 'd');
    await submitWriting(write);

    await submitWriting(write);

    expect(write.missCount).toBe(1);
  });

  test('runs the recognizer once for repeated taps', async () => {
    const { services, write, canvas } = await startWriteStage({ word: 'dog' });
    traceText(canvas, 'd');

    await Promise.all([submitWriting(write), submitWriting(write)]);

    expect(services.inkRecognizer.recognitionRequests).toHaveLength(1);
  });

  test('does not cut off the spoken hint when it is tapped again', async () => {
    const { stores, services, write } = await startWriteStage();
    await submitScribbles(write, 1);

    await submitWriting(write);
    await waitUntilSilent(stores);

    expect(services.speechSynthesizer.spokenTexts.at(-1)).toContain('Follow my hand');
  });

  test('discards a result that arrives after the level was left', async () => {
    const { stores, write, canvas } = await startWriteStage({ word: 'cat' });
    traceText(canvas, 'cat');

    void write.submitWriting();
    stores.navigation.goBack();
    await advanceTime(0);

    expect(getProgress(stores, 'cat')).toBeUndefined();
  });
});

describe('help path', () => {
  test.each([
    [0, 'faint'],
    [1, 'dark'],
    [2, 'dotted'],
  ])('after %i misses the guide is %s', async (missCount, expectedStyle) => {
    const { write } = await startWriteStage();

    await submitScribbles(write, missCount);

    expect(write.guideStyle).toBe(expectedStyle);
  });

  test.each([
    [3, false],
    [4, true],
  ])('after %i misses canSkip is %s', async (missCount, expected) => {
    const { write } = await startWriteStage();

    await submitScribbles(write, missCount);

    expect(write.canSkip).toBe(expected);
  });

  test('completes a skipped level with one star fewer', async () => {
    const { stores, write } = await startWriteStage({ word: 'cat' });
    await submitScribbles(write, 4);

    write.skipWriting();

    expect(getProgress(stores, 'cat').stars).toBe(2);
  });

  test.each([
    ['incomplete', getGuideStrokes('B').slice(0, 1)],
    ['mirrored', mirrorInk(getGuideStrokes('B'))],
    ['scribble', buildScribbleStrokes()],
    ['mismatched', getGuideStrokes('X')],
  ])('gives the hint %s', async (expectedHint, strokes) => {
    const { write, canvas } = await startWriteStage({ word: 'B' });

    drawStrokes(canvas, strokes);
    await submitWriting(write);

    expect(canvas.hint).toBe(expectedHint);
  });

  test.each([
    [1, false],
    [2, true],
  ])('after %i unfinished attempts isDemonstrating is %s', async (attemptCount, expected) => {
    const { write, canvas } = await startWriteStage({ word: 'B' });

    for (let index = 0; index < attemptCount; index++) {
      drawStrokes(canvas, getGuideStrokes('B').slice(0, 1));
      await submitWriting(write);
    }

    expect(canvas.isDemonstrating).toBe(expected);
  });

  test('gives the hint missingGlyphs for a word that stops early', async () => {
    const { write, canvas } = await startWriteStage({ word: 'dog' });

    traceText(canvas, 'd');
    await submitWriting(write);

    expect(canvas.hint).toBe('missingGlyphs');
  });

  test('keeps matched glyphs and erases the others after a miss', async () => {
    const { write, canvas } = await startWriteStage({ word: 'dog' });

    traceText(canvas, 'dxg');
    await submitWriting(write);

    expect(canvas.glyphs.map((glyph) => glyph.assessment)).toEqual(['matched', 'empty', 'matched']);
  });

  test('shows the first unmatched glyph after a miss', async () => {
    const { write, canvas } = await startWriteStage({ word: 'dog' });

    traceText(canvas, 'dxg');
    await submitWriting(write);

    expect(canvas.currentGlyph.character).toBe('o');
  });

  test('records a mirrored glyph that the child then corrected', async () => {
    const { stores, write, canvas } = await startWriteStage({ word: 'B' });
    drawStrokes(canvas, mirrorInk(getGuideStrokes('B')));
    await submitWriting(write);

    traceText(canvas, 'B');
    await submitWriting(write);

    expect(getProgress(stores, 'B').mirroredCharacters).toEqual(['B']);
  });
});

describe.each([
  ['rejects', failMethod],
  ['never settles', stallMethod],
])('when the recognizer %s', (_, breakMethod) => {
  async function submitToBrokenRecognizer(submissionCount) {
    const app = await startWriteStage({ word: 'A' });
    breakMethod(app.services.inkRecognizer, 'recognizeStrokes');
    traceText(app.canvas, 'A');
    for (let index = 0; index < submissionCount; index++) {
      await submitWriting(app.write);
      await advanceTime(10_000);
    }
    return app;
  }

  test('counts no miss', async () => {
    expect((await submitToBrokenRecognizer(1)).write.missCount).toBe(0);
  });

  test('keeps the ink', async () => {
    expect((await submitToBrokenRecognizer(1)).canvas.hasInk).toBe(true);
  });

  test('offers Skip the second time', async () => {
    expect((await submitToBrokenRecognizer(2)).write.canSkip).toBe(true);
  });
});

test('waits for the model when recognition fails because the model is gone', async () => {
  const { services, levelPlay, write, canvas } = await startWriteStage({ word: 'A' });
  services.inkRecognizer.modelStatus = 'missing';

  traceText(canvas, 'A');
  await submitWriting(write);

  expect(levelPlay.isWaitingForModel).toBe(true);
});

test('ignores a stroke that ends after the level was left', async () => {
  const { stores, canvas } = await startWriteStage({ word: 'cat' });
  stores.navigation.goBack();

  drawStrokes(canvas, getGuideStrokes('c'));

  expect(canvas.hasInk).toBe(false);
});
