import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime } from '../../support/app/advanceTime';
import { pressButton } from '../../support/app/pressButton';
import { renderLevelPlayScreen } from '../../support/levelPlay/renderLevelPlayScreen';

function getOuterRingScale(): number {
  return getAnimatedStyle(screen.getAllByTestId('input-level-ring')[0]).transform[0].scale;
}

function getMicrophoneScale(): number {
  return getAnimatedStyle(screen.getByTestId('microphone-pulse')).transform[0].scale;
}

test('shows the arrow only once the word has been heard', async () => {
  await renderLevelPlayScreen('dog');

  expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test.each([1, 10, 12, 20])('shows %i pictures in the ten-frames of that number', async (count) => {
  await renderLevelPlayScreen(String(count));

  const card = screen.getByRole('img', { name: String(count) });
  expect(within(card).UNSAFE_getAllByType(Image)).toHaveLength(count);
});

test('keeps pulsing the microphone while it awaits a press', async () => {
  await renderLevelPlayScreen('dog');
  await pressButton('Continue');

  await advanceTime(2000);

  expect(getMicrophoneScale()).toBeGreaterThan(1);
});

test('stops pulsing the microphone while it listens', async () => {
  await renderLevelPlayScreen('dog');
  await pressButton('Continue');
  await pressButton('Say the word');

  await advanceTime(2000);

  expect(getMicrophoneScale()).toBe(1);
});

test('widens the rings with the input level without a React commit', async () => {
  const { services, onCommit } = await renderLevelPlayScreen('dog');
  await pressButton('Continue');
  await pressButton('Say the word');
  const silentScale = getOuterRingScale();
  onCommit.mockClear();

  await act(async () => services.speechListener.emitTranscript('um', { isFinal: false }));
  await advanceTime(200);

  expect(getOuterRingScale()).toBeGreaterThan(silentScale);
  expect(onCommit).not.toHaveBeenCalled();
});
