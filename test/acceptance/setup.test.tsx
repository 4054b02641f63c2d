import { act, screen } from '@testing-library/react-native';

import { DOWNLOAD_DURATION_MS } from '../../dev/fakes/FakeInkRecognizer';
import { advanceTime } from '../support/app/advanceTime';
import { pressButton } from '../support/app/pressButton';
import { renderApp, restartApp } from '../support/app/renderApp';

const homeTile = { name: /^Alphabet/ };

test('shows and speaks the connect message on a fresh install without internet', async () => {
  const { speechSynthesizer } = await renderApp({ modelStatus: 'missing', isOnline: false });

  expect(await screen.findByText('Connect to the internet once to get started')).toBeOnTheScreen();
  expect(speechSynthesizer.spokenTexts).toContain('Connect to the internet once to get started.');
});

test('opens Home after the device connects and Retry downloads the model', async () => {
  const { connectivity } = await renderApp({ modelStatus: 'missing', isOnline: false });

  await act(async () => connectivity.setOnline(true));
  await pressButton('Retry');

  expect(await screen.findByRole('button', homeTile)).toBeOnTheScreen();
});

test('stays on Setup and offers Retry when the download fails', async () => {
  await renderApp({ modelStatus: 'missing', downloadOutcome: 'failed' });

  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', homeTile)).not.toBeOnTheScreen();
});

test('opens Home without internet once the model has been downloaded', async () => {
  const services = await renderApp({ modelStatus: 'missing' });
  await advanceTime(DOWNLOAD_DURATION_MS);
  await act(async () => services.connectivity.setOnline(false));

  await restartApp(services);

  expect(screen.getByRole('button', homeTile)).toBeOnTheScreen();
});
