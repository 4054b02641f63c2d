import * as Speech from 'expo-speech';

import { AudioSession } from '../../../src/adapters/audio/AudioSession';
import { ExpoSpeechListener } from '../../../src/adapters/audio/ExpoSpeechListener';
import { ExpoSpeechSynthesizer } from '../../../src/adapters/audio/ExpoSpeechSynthesizer';
import { describeOnPlatform } from '../describeOnPlatform';

import { recognizerEvents, recognizerMock, resetRecognizerMock } from './recognizerMock';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('./recognizerMock').recognizerMock,
}));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const { getAvailableVoicesAsync, speak, stop } = jest.mocked(Speech);

const localVoice = { identifier: 'en-us-x-tpf-local', language: 'en-US', quality: 'Default' };
const networkVoice = { identifier: 'en-us-x-iob-network', language: 'en-US', quality: 'Enhanced' };
const britishVoice = { identifier: 'en-gb-x-gba-local', language: 'en-GB', quality: 'Enhanced' };
const germanVoice = { identifier: 'de-de-x-dea-local', language: 'de-DE', quality: 'Enhanced' };

let audioSession;
let synthesizer;

beforeEach(() => {
  jest.useFakeTimers();
  resetRecognizerMock();
  getAvailableVoicesAsync.mockResolvedValue([germanVoice, britishVoice, networkVoice, localVoice]);
  audioSession = new AudioSession();
  synthesizer = new ExpoSpeechSynthesizer(audioSession);
});

/** Starts an utterance, and returns a spy that is called when its promise resolves. */
async function startUtterance(text = 'cat', rate = 'normal') {
  const onResolved = jest.fn();
  synthesizer.speakText(text, rate).then(onResolved);
  await jest.advanceTimersByTimeAsync(0);
  return onResolved;
}

async function invokeCallback(callbackName) {
  getLastOptions()[callbackName]();
  await jest.advanceTimersByTimeAsync(0);
}

function getLastOptions() {
  return speak.mock.lastCall[1];
}

function getSpokenTexts() {
  return speak.mock.calls.map(([text]) => text);
}

describe('voice', () => {
  test.each([
    ['a local US voice', true, [localVoice]],
    ['a local British voice', true, [britishVoice]],
    ['only a network voice', false, [networkVoice]],
    ['no English voice', false, [germanVoice]],
    ['no engine', false, []],
  ])('with %s, hasOfflineVoice is %s', async (_, expected, voices) => {
    getAvailableVoicesAsync.mockResolvedValue(voices);

    expect(await synthesizer.hasOfflineVoice()).toBe(expected);
  });

  test('resolves an utterance when the voice query rejects', async () => {
    getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

    const onResolved = await startUtterance();

    expect(onResolved).toHaveBeenCalled();
  });

  test('resolves silently instead of using a network voice', async () => {
    getAvailableVoicesAsync.mockResolvedValue([networkVoice]);

    const onResolved = await startUtterance('Mia');

    expect(speak).not.toHaveBeenCalled();
    expect(onResolved).toHaveBeenCalled();
  });

  test('uses a voice that was installed after launch', async () => {
    getAvailableVoicesAsync.mockResolvedValueOnce([]);
    await startUtterance('cat');

    await startUtterance('dog');

    expect(getSpokenTexts()).toEqual(['dog']);
  });
});

describe('utterance', () => {
  test('is unresolved while the engine speaks', async () => {
    const onResolved = await startUtterance();

    expect(onResolved).not.toHaveBeenCalled();
  });

  test.each(['onDone', 'onStopped', 'onError'])('resolves on %s', async (callbackName) => {
    const onResolved = await startUtterance();

    await invokeCallback(callbackName);

    expect(onResolved).toHaveBeenCalled();
  });

  test('resolves on stopSpeaking although the engine reports nothing', async () => {
    const onResolved = await startUtterance();

    synthesizer.stopSpeaking();
    await jest.advanceTimersByTimeAsync(0);

    expect(onResolved).toHaveBeenCalled();
  });

  test('empties the engine queue before it speaks', async () => {
    await startUtterance();

    expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
  });

  test('is spoken although stopping the engine rejects', async () => {
    stop.mockRejectedValue(new Error('The engine is not bound'));

    await startUtterance('cat');

    expect(getSpokenTexts()).toEqual(['cat']);
  });

  test('is never spoken when it is stopped before it starts', async () => {
    const utterance = synthesizer.speakText('cat', 'normal');

    synthesizer.stopSpeaking();
    await Promise.all([utterance, jest.advanceTimersByTimeAsync(0)]);

    expect(speak).not.toHaveBeenCalled();
  });

  test('is never spoken when a newer one replaces it before it starts', async () => {
    await Promise.all([startUtterance('cat'), startUtterance('dog')]);

    expect(getSpokenTexts()).toEqual(['dog']);
  });

  test('sets a faster rate after a slow one', async () => {
    await startUtterance('cat', 'slow');
    const slowRate = getLastOptions().rate;

    await startUtterance('cat', 'normal');

    expect(getLastOptions().rate).toBeGreaterThan(slowRate);
  });
});

describeOnPlatform('android', () => {
  test('names the local US voice and a language without a region', async () => {
    await startUtterance();

    expect(getLastOptions()).toMatchObject({ language: 'en', voice: localVoice.identifier });
  });

  test('selects another voice after an engine error', async () => {
    await startUtterance();
    getAvailableVoicesAsync.mockResolvedValue([britishVoice]);

    await invokeCallback('onError');
    await startUtterance();

    expect(getLastOptions().voice).toBe(britishVoice.identifier);
  });

  test('passes a letter in upper case', async () => {
    await startUtterance('a');

    expect(getSpokenTexts()).toEqual(['A']);
  });
});

describeOnPlatform('ios', () => {
  async function abortCaptureAndSpeak() {
    const controller = new AbortController();
    new ExpoSpeechListener(audioSession).captureSpeech({
      contextualStrings: [],
      signal: controller.signal,
      onResult: jest.fn(),
      onInputLevel: jest.fn(),
    });
    await jest.advanceTimersByTimeAsync(0);
    recognizerEvents.emit('start');
    controller.abort();
    await startUtterance('cat');
  }

  test('leaves the choice among US voices to the system', async () => {
    await startUtterance();

    expect(getLastOptions().language).toBe('en-US');
    expect(getLastOptions().voice).toBeUndefined();
  });

  test('passes a letter in lower case', async () => {
    await startUtterance('A');

    expect(getSpokenTexts()).toEqual(['a']);
  });

  test('keeps the case of a name', async () => {
    await startUtterance('Mia');

    expect(getSpokenTexts()).toEqual(['Mia']);
  });

  test('activates the audio session for every utterance', async () => {
    await startUtterance();
    await startUtterance();

    expect(recognizerMock.setAudioSessionActiveIOS.mock.calls).toEqual([[true], [true]]);
  });

  test.each(['setCategoryIOS', 'setAudioSessionActiveIOS'])(
    'speaks although %s throws',
    async (methodName) => {
      recognizerMock[methodName].mockImplementation(() => {
        throw new Error('A call holds the audio session');
      });

      await startUtterance('cat');

      expect(getSpokenTexts()).toEqual(['cat']);
    },
  );

  test('leaves the audio alone while an aborted capture is closing', async () => {
    await abortCaptureAndSpeak();

    expect(recognizerMock.setCategoryIOS).not.toHaveBeenCalled();
    expect(speak).not.toHaveBeenCalled();
  });

  test('speaks in the playback category once an aborted capture has closed', async () => {
    await abortCaptureAndSpeak();

    recognizerEvents.emit('end');
    await jest.advanceTimersByTimeAsync(0);

    expect(recognizerMock.setCategoryIOS.mock.lastCall[0].category).toBe('playback');
    expect(getSpokenTexts()).toEqual(['cat']);
  });
});
