import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/advanceTime';
import { pressButton } from '../support/app/pressButton';
import { drawInk, getCurrentGlyph } from '../support/levelPlay/drawInk';
import { submitInk, submitScribbles } from '../support/levelPlay/playLevel';
import { queryDecorations } from '../support/levelPlay/queryDecorations';
import { renderWriteStage } from '../support/levelPlay/renderStage';
import { createMirroredTrace, createScribble, createTrace } from '../support/levelPlay/sampleInk';

describe('writing mode', () => {
  test('completes "dog" with "d" in first-letter mode', async () => {
    await renderWriteStage('dog', { settings: { writingMode: 'firstLetter' } });

    await submitInk(createTrace('d'));

    expect(await screen.findByLabelText('3 stars')).toBeOnTheScreen();
  });

  test('refuses "d" for "dog" in whole-word mode and clears the canvas', async () => {
    const { inkRecognizer, speechSynthesizer } = await renderWriteStage('dog');
    inkRecognizer.candidates = [{ text: 'd' }];

    await submitInk(createTrace('d'));

    expect(speechSynthesizer.spokenTexts).toContain('Let’s try again.');
    expect(getCurrentGlyph().character).toBe('o');
    expect(queryDecorations('ink-stroke')).toHaveLength(0);
  });

  test('asks for both digits of 12 in first-letter mode', async () => {
    await renderWriteStage('12', { settings: { writingMode: 'firstLetter' } });

    expect(screen.getByLabelText('Write 1 here, 1 of 2')).toBeOnTheScreen();
  });
});

describe('recognizer', () => {
  test('accepts ink that misses the guide when a candidate is the letter', async () => {
    const { inkRecognizer } = await renderWriteStage('A');
    inkRecognizer.candidates = [{ text: 'H' }, { text: 'a' }];

    await submitInk(createTrace('H'));

    expect(await screen.findByLabelText('3 stars')).toBeOnTheScreen();
  });

  test('refuses a scribble although a candidate is the letter', async () => {
    const { inkRecognizer } = await renderWriteStage('A');
    inkRecognizer.candidates = [{ text: 'A' }];

    await submitInk(createScribble());

    expect(screen.getByRole('alert', { name: 'Nice and slow' })).toBeOnTheScreen();
  });

  test('does not count Done on an empty canvas as an attempt', async () => {
    const { inkRecognizer } = await renderWriteStage('A');

    await pressButton('Done');

    expect(inkRecognizer.recognitionRequests).toEqual([]);
    expect(queryDecorations('faint-guide')).toHaveLength(1);
  });
});

describe('help', () => {
  test.each([
    { hint: 'This one is missing', speech: /missing/, word: 'dog', ink: createTrace('d') },
    {
      hint: 'This one isn’t finished yet',
      speech: /isn’t finished/,
      word: 'A',
      ink: createTrace('A').slice(0, 2),
    },
    {
      hint: 'This one faces the other way',
      speech: /other way/,
      word: 'F',
      ink: createMirroredTrace('F'),
    },
    { hint: 'Nice and slow', speech: /Nice and slow/, word: 'A', ink: createScribble() },
    { hint: 'Watch how to write it', speech: /Watch how/, word: 'A', ink: createTrace('O') },
  ])('shows and speaks the hint "$hint"', async ({ hint, speech, word, ink }) => {
    const { speechSynthesizer } = await renderWriteStage(word);

    await submitInk(ink);
    await advanceTime(1000);

    expect(screen.getByRole('alert', { name: hint })).toBeOnTheScreen();
    expect(speechSynthesizer.spokenTexts).toContainEqual(expect.stringMatching(speech));
  });

  test.each([
    { missCount: 1, guide: 'dark' },
    { missCount: 2, guide: 'dotted' },
  ])('shows the $guide guide after miss $missCount', async ({ missCount, guide }) => {
    await renderWriteStage('A');

    await submitScribbles(missCount);

    expect(queryDecorations(`${guide}-guide`)).toHaveLength(1);
  });

  test('offers no Skip after three misses', async () => {
    await renderWriteStage('A');

    await submitScribbles(3);

    expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen();
  });

  test('completes the level with 2 stars on Skip after four misses', async () => {
    await renderWriteStage('A');
    await submitScribbles(4);

    await pressButton('Skip');

    expect(await screen.findByLabelText('2 stars')).toBeOnTheScreen();
  });
});

describe('moving between glyphs', () => {
  test('moves on from an unmatched glyph when the arrow is pressed', async () => {
    await renderWriteStage('dog');
    await drawInk(createTrace('x'));

    await pressButton('Next letter');

    expect(getCurrentGlyph().character).toBe('o');
  });

  test('erases the current glyph on Clear', async () => {
    await renderWriteStage('dog');
    await drawInk(createTrace('x'));

    await pressButton('Clear');

    expect(queryDecorations('ink-stroke')).toHaveLength(0);
  });

  test('goes back one glyph on Clear when the canvas is empty', async () => {
    await renderWriteStage('dog');
    await drawInk(createTrace('d'));
    await screen.findByLabelText('Write o here, 2 of 3');

    await pressButton('Clear');

    expect(getCurrentGlyph().character).toBe('d');
  });
});
