import { screen } from '@testing-library/react-native';

import { type FakeServices } from '../../dev/fakes/createFakeServices';
import { type DeviceOptions } from '../support/app/createDevice';
import { failGate, passGate } from '../support/app/passGate';
import { pressButton } from '../support/app/pressButton';
import { finishWriting } from '../support/levelPlay/playLevel';
import { renderSpeakStage } from '../support/levelPlay/renderStage';

const SPEAK_STAGE = 'Step 2 of 3: Speak';
const WRITE_STAGE = 'Step 3 of 3: Write';

async function renderMicrophoneGate(options?: DeviceOptions): Promise<FakeServices> {
  const services = await renderSpeakStage('cat', { microphonePermission: 'unknown', ...options });
  await pressButton('Say the word');
  return services;
}

async function renderMicrophoneSetup(options?: DeviceOptions): Promise<FakeServices> {
  const services = await renderMicrophoneGate(options);
  await passGate();
  return services;
}

test('the explanation comes before the system prompt', async () => {
  const { speechListener } = await renderMicrophoneSetup();

  expect(screen.getByText('Let Pip hear your child')).toBeOnTheScreen();
  expect(speechListener.promptCount).toBe(0);
});

test('a wrong gate answer skips Speak without the system prompt', async () => {
  const { speechListener } = await renderMicrophoneGate();

  await failGate();

  expect(await screen.findByLabelText(WRITE_STAGE)).toBeOnTheScreen();
  expect(speechListener.promptCount).toBe(0);
});

test('granting permission returns to Speak', async () => {
  await renderMicrophoneSetup();

  await pressButton('Continue');

  expect(await screen.findByLabelText(SPEAK_STAGE)).toBeOnTheScreen();
});

test('Not now skips Speak with no penalty', async () => {
  await renderMicrophoneSetup();

  await pressButton('Not now');
  await finishWriting();

  expect(screen.getByLabelText('3 stars')).toBeOnTheScreen();
});

test('denying permission offers to continue with Write', async () => {
  await renderMicrophoneSetup({ promptAnswer: 'denied' });
  await pressButton('Continue');

  await pressButton('Continue without speaking');

  expect(await screen.findByLabelText(WRITE_STAGE)).toBeOnTheScreen();
});

test('a system prompt that cannot be shown is reported', async () => {
  const { speechListener } = await renderMicrophoneSetup();
  jest.spyOn(speechListener, 'requestPermission').mockRejectedValue(new Error('No activity'));

  await pressButton('Continue');

  expect(screen.getByText('Your device did not respond')).toBeOnTheScreen();
});

describe('without the speech pack', () => {
  async function renderSpeechPackStep(): Promise<FakeServices> {
    const services = await renderMicrophoneSetup({ recognitionAvailability: 'speechPackMissing' });
    await pressButton('Continue');
    return services;
  }

  test('downloading it returns to Speak', async () => {
    await renderSpeechPackStep();

    await pressButton('Download speech pack');

    expect(await screen.findByLabelText(SPEAK_STAGE)).toBeOnTheScreen();
  });

  test('Check again finds a download that ended later', async () => {
    const { speechListener } = await renderSpeechPackStep();
    jest.spyOn(speechListener, 'downloadSpeechPack').mockResolvedValue();
    await pressButton('Download speech pack');
    speechListener.availability = 'available';

    await pressButton('Check again');

    expect(await screen.findByLabelText(SPEAK_STAGE)).toBeOnTheScreen();
  });
});
