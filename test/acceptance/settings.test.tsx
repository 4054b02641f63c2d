import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { type FakeServices } from '../../dev/fakes/createFakeServices';
import { advanceTime } from '../support/app/advanceTime';
import { type DeviceOptions } from '../support/app/createDevice';
import { passGate } from '../support/app/passGate';
import { pressBack } from '../support/app/pressBack';
import { pressButton, pressControl } from '../support/app/pressButton';
import { renderApp, restartApp } from '../support/app/renderApp';
import {
  advanceToWrite,
  finishWriting,
  openLevel,
  submitScribbles,
} from '../support/levelPlay/playLevel';
import { confirmDialog } from '../support/parents/confirmDialog';
import { openParentsCorner } from '../support/parents/openParentsCorner';

const SAMPLE_TEXT = 'Hello! This is how fast I talk.';

async function renderSettings(options?: DeviceOptions): Promise<FakeServices> {
  const services = await renderApp({ isOwned: true, ...options });
  await openParentsCorner('Settings');
  return services;
}

function pressOption(role: 'radio' | 'switch', name: string): Promise<void> {
  return pressControl(screen.getByRole(role, { name }));
}

async function returnHome(): Promise<void> {
  await pressBack();
  await pressBack();
}

async function openWriteStage(services: FakeServices, word: string): Promise<void> {
  await returnHome();
  await openLevel(word);
  await advanceToWrite(services, word);
}

function countGuides(): number {
  return screen.queryAllByTestId(/-guide$/, { includeHiddenElements: true }).length;
}

describe('writing', () => {
  test.each([
    ['Whole word', 'dog', 'Write d here, 1 of 3'],
    ['First letter', 'dog', 'Write d here, 1 of 1'],
    ['Capitals', 'dog', 'Write D here, 1 of 3'],
    ['Lower case', 'B', 'Write b here, 1 of 1'],
  ])('with %s, the canvas of "%s" is "%s"', async (optionName, word, expectedLabel) => {
    const services = await renderSettings();

    await pressOption('radio', optionName);
    await openWriteStage(services, word);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('Write from memory hides the guide of a level with 3 stars', async () => {
    const services = await renderSettings({ progress: { 'alphabet-b': { stars: 3 } } });

    await pressOption('switch', 'Write from memory');
    await openWriteStage(services, 'B');

    expect(countGuides()).toBe(0);
  });

  test('Write from memory keeps the guide of a level with 2 stars', async () => {
    const services = await renderSettings({ progress: { 'alphabet-b': { stars: 2 } } });

    await pressOption('switch', 'Write from memory');
    await openWriteStage(services, 'B');

    expect(countGuides()).toBe(1);
  });

  test('Write from memory shows the guide again after a miss', async () => {
    const services = await renderSettings({ progress: { 'alphabet-b': { stars: 3 } } });
    await pressOption('switch', 'Write from memory');
    await openWriteStage(services, 'B');

    await submitScribbles(1);

    expect(countGuides()).toBe(1);
  });

  test('Left-handed layout moves the buttons of a level to the left', async () => {
    const services = await renderSettings();

    await pressOption('switch', 'Left-handed layout');
    await openWriteStage(services, 'B');

    expect(screen.getByTestId('control-panel')).toHaveStyle({ flexDirection: 'row-reverse' });
  });

  test('a change survives a restart', async () => {
    const services = await renderSettings();
    await pressOption('radio', 'First letter');

    await restartApp(services);
    await openParentsCorner('Settings');

    expect(screen.getByRole('radio', { name: 'First letter' })).toBeChecked();
  });
});

describe('voice', () => {
  test('dragging the slider to Slow speaks one slow sample', async () => {
    const { speechSynthesizer } = await renderSettings();
    const slider = screen.getByLabelText('Voice speed');

    fireEvent(slider, 'change', { nativeEvent: { value: slider.props.minimumValue } });
    fireEvent(slider, 'change', { nativeEvent: { value: slider.props.minimumValue } });
    await advanceTime(0);

    const samples = speechSynthesizer.utterances.filter(({ text }) => text === SAMPLE_TEXT);
    expect(samples).toEqual([{ text: SAMPLE_TEXT, rate: 'slow' }]);
  });

  test('with Slow, a level speaks its word slowly', async () => {
    const { speechSynthesizer } = await renderSettings();

    await pressOption('radio', 'Slow');
    await returnHome();
    await openLevel('dog');

    expect(speechSynthesizer.utterances).toContainEqual({ text: 'dog', rate: 'slow' });
  });

  test('a missing offline voice is reported with the steps for this platform', async () => {
    await renderSettings({ hasOfflineVoice: false });

    const expectedSteps = Platform.OS === 'ios' ? /Spoken Content/ : /Text-to-speech/;
    expect(screen.getByRole('alert')).toHaveTextContent(expectedSteps);
  });

  test('an installed voice shows no warning', async () => {
    await renderSettings();

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('microphone', () => {
  test('with Speaking practice off, a level earns 3 stars without listening', async () => {
    const services = await renderSettings();

    await pressOption('switch', 'Speaking practice');
    await openWriteStage(services, 'C');
    await finishWriting();

    expect(services.speechListener.captureCount).toBe(0);
    expect(screen.getByLabelText('3 stars')).toBeOnTheScreen();
  });

  test('Set up microphone turns it on', async () => {
    await renderSettings({ microphonePermission: 'unknown' });

    await pressButton('Set up microphone');
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByText('Microphone is on')).toBeOnTheScreen();
  });

  test('Get the speech pack turns it on', async () => {
    await renderSettings({ recognitionAvailability: 'speechPackMissing' });

    await pressButton('Get the speech pack');
    await pressButton('Download speech pack');

    expect(screen.getByText('Microphone is on')).toBeOnTheScreen();
  });

  test('a permission revoked in system settings shows on return', async () => {
    const { appLifecycle, speechListener } = await renderSettings();
    act(() => appLifecycle.setForeground(false));
    speechListener.permission = 'denied';

    await act(async () => appLifecycle.setForeground(true));

    expect(screen.getByText('Microphone is off')).toBeOnTheScreen();
  });

  test('an unsupported device is told why', async () => {
    await renderSettings({ recognitionAvailability: 'unsupported' });

    expect(screen.getByText(/cannot recognize English offline/)).toBeOnTheScreen();
  });

  test('system settings that cannot be opened are reported', async () => {
    const { linkOpener } = await renderSettings();
    jest.spyOn(linkOpener, 'openSystemSettings').mockRejectedValue(new Error('No activity'));

    await pressButton('Open system settings');
    await passGate();

    expect(screen.getByText('Could not open system settings')).toBeOnTheScreen();
  });
});

describe('Reset progress', () => {
  async function renderResetDialog(): Promise<FakeServices> {
    const services = await renderSettings({
      wordLists: [{ name: 'Family', words: ['Mia'] }],
      progress: { 'animals-dog': { stars: 3 }, 'list-family-mia': { stars: 2 } },
    });
    await pressButton('Reset progress');
    return services;
  }

  test('erases the stars, and keeps the purchase and the word lists', async () => {
    const services = await renderResetDialog();

    await confirmDialog('Erase progress');
    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Animals, 0 stars' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'My Words, 0 stars' })).toBeOnTheScreen();
  });

  test('erases nothing if it is canceled', async () => {
    await renderResetDialog();

    await pressButton('Cancel');
    await pressBack();

    expect(screen.getByText('5 stars so far')).toBeOnTheScreen();
  });
});
