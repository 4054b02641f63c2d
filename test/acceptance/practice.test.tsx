import { screen } from '@testing-library/react-native';

import type { Progress } from '../../src/domain/progress/progress';
import { type DeviceOptions } from '../support/app/createDevice';
import { pressBack } from '../support/app/pressBack';
import { pressButton } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';
import {
  advanceToWrite,
  finishWriting,
  openLevel,
  playLevel,
  submitInk,
} from '../support/levelPlay/playLevel';
import { createMirroredTrace } from '../support/levelPlay/sampleInk';
import { openParentsCorner } from '../support/parents/openParentsCorner';

const EMPTY_STATE = 'Nothing to practice right now';

function buildSkippedRun(dayOfMonth: number): Partial<Progress> {
  return { writeOutcome: 'skipped', completedAt: new Date(2026, 2, dayOfMonth).toISOString() };
}

describe('Worth another go', () => {
  test('is empty after runs that needed at most two write attempts', async () => {
    await renderApp({ progress: { 'alphabet-b': { writeAttempts: 2, speakAttempts: 3 } } });

    await openParentsCorner();

    expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
  });

  test.each<[Partial<Progress>, RegExp]>([
    [{ speakOutcome: 'fallback' }, /could not make out the word/],
    [{ writeAttempts: 3 }, /Wrote it in 3 tries/],
    [{ writeOutcome: 'skipped' }, /Skipped the writing/],
  ])('explains a run with %j', async (run, expectedSentence) => {
    await renderApp({ progress: { 'alphabet-b': run } });

    await openParentsCorner();

    expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
  });

  test('names a letter that the child mirrored', async () => {
    const services = await renderApp();
    await openLevel('C');
    await advanceToWrite(services, 'C');
    await submitInk(createMirroredTrace('C'));
    await finishWriting();

    await pressButton('Home');
    await openParentsCorner();

    expect(screen.getByText(/^The C faced the other way/)).toBeOnTheScreen();
  });

  test('lists the three most recent levels, newest first', async () => {
    await renderApp({
      progress: {
        'alphabet-a': buildSkippedRun(3),
        'alphabet-b': buildSkippedRun(1),
        'alphabet-c': buildSkippedRun(4),
        'alphabet-d': buildSkippedRun(2),
      },
    });

    await openParentsCorner();

    const labels = screen
      .getAllByRole('button', { name: /^Play / })
      .map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Play Letter C', 'Play Letter A', 'Play Letter D']);
  });

  test('drops a level after a clean run', async () => {
    const services = await renderApp({ progress: { 'alphabet-c': buildSkippedRun(1) } });
    await openParentsCorner('Play Letter C');

    await playLevel(services, 'C');
    await pressButton('Home');
    await openParentsCorner();

    expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
  });

  test('opens a level whose way back leads to Home, not Parents Corner', async () => {
    await renderApp({ progress: { 'alphabet-c': buildSkippedRun(1) } });
    await openParentsCorner('Play Letter C');

    await pressBack();
    expect(screen.getByRole('heading', { name: 'Alphabet' })).toBeOnTheScreen();
    await pressBack();
    expect(screen.getByRole('button', { name: 'Grown-ups' })).toBeOnTheScreen();
  });
});

describe('Let’s play!', () => {
  async function expectSuggestedLetter(options: DeviceOptions, letter: string): Promise<void> {
    const services = await renderApp({ microphonePermission: 'denied', ...options });

    await pressButton('Let’s play!');
    await advanceToWrite(services, letter);

    expect(screen.getByLabelText(`Write ${letter} here, 1 of 1`)).toBeOnTheScreen();
  }

  test('opens the next unfinished level', async () => {
    await expectSuggestedLetter({ progress: { 'alphabet-a': { stars: 3 } } }, 'B');
  });

  test('opens a level that needs practice before a new one', async () => {
    const progress = { 'alphabet-e': buildSkippedRun(1), 'alphabet-f': buildSkippedRun(2) };

    await expectSuggestedLetter({ progress }, 'E');
  });

  test('does not repeat the level just played', async () => {
    await expectSuggestedLetter({ progress: { 'alphabet-a': buildSkippedRun(1) } }, 'B');
  });

  test('does not open a locked level that needs practice', async () => {
    const progress = { 'alphabet-q': buildSkippedRun(1), 'alphabet-a': buildSkippedRun(2) };

    await expectSuggestedLetter({ progress }, 'B');
  });
});
