import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/advanceTime';
import { pressBack } from '../support/app/pressBack';
import { pressButton } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';
import { openParentsCorner } from '../support/parents/openParentsCorner';

/** Sends the event that the native stack emits after an iOS swipe-back. */
async function swipeBackFrom(title) {
  fireEvent(screen.getByRole('heading', { name: title }), 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
  await advanceTime(0);
}

test('hides the splash screen once the first screen is rendered', async () => {
  const { appLifecycle } = await renderApp();

  expect(appLifecycle.isSplashScreenVisible).toBe(false);
});

test('goes from a level to Home in two presses of Android back', async () => {
  await renderApp();
  await pressButton('Let’s play!');

  await pressBack();
  await pressBack();

  expect(screen.getByRole('button', { name: 'Let’s play!' })).toBeOnTheScreen();
});

test('reopens a screen that was closed by a swipe', async () => {
  await renderApp();
  await openParentsCorner();
  await swipeBackFrom('Parents Corner');

  await openParentsCorner();

  expect(screen.getByRole('heading', { name: 'Parents Corner' })).toBeOnTheScreen();
});
