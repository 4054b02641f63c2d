import { screen } from '@testing-library/react-native';

import { CAPTURE_WINDOW_MS } from '../../src/services/SpeechListener';
import { advanceTime } from '../support/app/advanceTime';
import { pressBack } from '../support/app/pressBack';
import { pressButton } from '../support/app/pressButton';
import { renderApp, restartApp } from '../support/app/renderApp';
import {
  finishWriting,
  openLevel,
  playLevel,
  submitScribbles,
} from '../support/levelPlay/playLevel';
import { renderWriteStage } from '../support/levelPlay/renderStage';

async function playForOneStar(): Promise<void> {
  await pressButton('Continue');
  await pressButton('Say the word');
  await advanceTime(3 * CAPTURE_WINDOW_MS);
  await submitScribbles(2);
  await finishWriting();
  await screen.findByLabelText('1 star');
}

test('awards 3 stars when the word is said and written at the first attempt', async () => {
  const services = await renderApp();
  await openLevel('A');

  await playLevel(services, 'A');

  expect(await screen.findByLabelText('3 stars')).toBeOnTheScreen();
});

test('awards 3 stars when the second writing attempt matches', async () => {
  await renderWriteStage('A');
  await submitScribbles(1);

  await finishWriting();

  expect(await screen.findByLabelText('3 stars')).toBeOnTheScreen();
});

test('stores 2 stars when writing takes three attempts', async () => {
  await renderWriteStage('A');
  await submitScribbles(2);

  await finishWriting();
  await pressBack();

  expect(screen.getByRole('button', { name: 'A, 2 stars' })).toBeOnTheScreen();
});

test('keeps 3 stored stars after a replay earns 1 star', async () => {
  const services = await renderApp();
  await openLevel('A');
  await playLevel(services, 'A');
  await pressBack();
  await pressButton('A, 3 stars');

  await playForOneStar();
  await restartApp(services);
  await pressButton(/^Alphabet/);

  expect(screen.getByRole('button', { name: 'A, 3 stars' })).toBeOnTheScreen();
});
