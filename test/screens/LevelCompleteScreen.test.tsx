import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { advanceTime } from '../support/app/advanceTime';
import type { DeviceOptions } from '../support/app/createDevice';
import { pressButton } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';
import {
  advanceToWrite,
  openLevel,
  playLevel,
  submitScribbles,
} from '../support/levelPlay/playLevel';

import { buildCategoryProgress } from './buildCategoryProgress';
import { getPointedLabels } from './getPointedLabels';

const CELEBRATION_MS = 2000;

async function completeLetter(letter: string, options?: DeviceOptions): Promise<void> {
  const services = await renderApp(options);
  await openLevel(letter);
  await playLevel(services, letter);
}

async function skipLetter(letter: string, options?: DeviceOptions): Promise<void> {
  const services = await renderApp(options);
  await openLevel(letter);
  await advanceToWrite(services, letter);
  await submitScribbles(4);
  await pressButton(/^Skip/);
}

function hasConfetti(): boolean {
  return screen.queryByTestId('confetti', { includeHiddenElements: true }) !== null;
}

test('shows the child’s writing', async () => {
  await completeLetter('A');

  expect(screen.getByRole('img', { name: 'Your writing for A' })).toBeOnTheScreen();
});

test('shows the printed word after Skip', async () => {
  await skipLetter('A');

  expect(screen.getByRole('img', { name: 'A' })).toBeOnTheScreen();
});

test('lands the stars of this run, not the stored best', async () => {
  await skipLetter('A', { progress: { 'alphabet-a': { stars: 3 } } });

  await advanceTime(CELEBRATION_MS);

  expect(screen.getAllByTestId('landed-star')).toHaveLength(2);
});

test('drops confetti only after the stars have landed', async () => {
  await completeLetter('A');
  const hadConfettiOnArrival = hasConfetti();

  await advanceTime(CELEBRATION_MS);

  expect([hadConfettiOnArrival, hasConfetti()]).toEqual([false, true]);
});

test('celebrates the last unfinished level of a category', async () => {
  await completeLetter('Z', { isOwned: true, progress: buildCategoryProgress('alphabet', 25) });

  expect(screen.getByRole('heading', { name: 'You finished them all!' })).toBeOnTheScreen();
});

test('does not celebrate a finished category again', async () => {
  await completeLetter('Z', { isOwned: true, progress: buildCategoryProgress('alphabet') });

  expect(screen.queryByText('You finished them all!')).toBeNull();
});

test('lightens the status bar over the dark sky', async () => {
  await completeLetter('A');

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.barStyle).toBe('light-content');
});

test('points at Next level when the child gives no input', async () => {
  await completeLetter('A');

  await advanceTime(10_000);

  expect(getPointedLabels()).toEqual(['Next level']);
});
