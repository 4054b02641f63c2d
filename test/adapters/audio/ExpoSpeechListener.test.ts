import { AppState, Platform } from 'react-native';

import { AudioSession } from '../../../src/adapters/audio/AudioSession';
import { ExpoSpeechListener } from '../../../src/adapters/audio/ExpoSpeechListener';
import { CAPTURE_WINDOW_MS } from '../../../src/services/SpeechListener';
import { describeOnPlatform } from '../describeOnPlatform';

import { recognizerEvents, recognizerMock, resetRecognizerMock } from './recognizerMock';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('./recognizerMock').recognizerMock,
}));

let listener;

beforeEach(() => {
  jest.useFakeTimers();
  resetRecognizerMock();
  setApiLevel(33);
  listener = new ExpoSpeechListener(new AudioSession());
});

afterEach(() => jest.clearAllTimers());

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

/** Requests a capture, and returns before the recognizer has emitted `start`. */
async function requestCapture() {
  const controller = new AbortController();
  const callbacks = { onResult: jest.fn(), onInputLevel: jest.fn() };
  const outcome = listener.captureSpeech({
    contextualStrings: ['cat', 'dog'],
    signal: controller.signal,
    ...callbacks,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { controller, outcome, ...callbacks };
}

async function startCapture() {
  const capture = await requestCapture();
  await emitEvent('start');
  return capture;
}

async function emitEvent(eventName, payload = null) {
  // EventEmitter.emit would throw for an `error` event that has no listener.
  for (const eventListener of recognizerEvents.listeners(eventName)) eventListener(payload);
  await jest.advanceTimersByTimeAsync(0);
}

async function abortCapture({ controller }) {
  controller.abort();
  await jest.advanceTimersByTimeAsync(0);
}

function getOutcome({ outcome }) {
  return Promise.race([outcome, 'unsettled']);
}

function createResult(transcript, isFinal) {
  return { results: [{ transcript, confidence: 0 }], isFinal };
}

describe('permission', () => {
  test.each([
    ['undetermined', 'unknown'],
    ['granted', 'granted'],
    ['denied', 'denied'],
  ])('reports the status %s as %s', async (status, expected) => {
    const response = { status, granted: status === 'granted' };
    recognizerMock.getMicrophonePermissionsAsync.mockResolvedValue(response);

    expect(await listener.getPermission()).toBe(expected);
  });

  test('returns the answer to the microphone-only prompt', async () => {
    const response = { status: 'denied', granted: false };
    recognizerMock.requestMicrophonePermissionsAsync.mockResolvedValue(response);

    expect(await listener.requestPermission()).toBe('denied');
  });

  test('does not start a capture that would show the system prompt', async () => {
    const response = { status: 'undetermined', granted: false };
    recognizerMock.getMicrophonePermissionsAsync.mockResolvedValue(response);

    const capture = await requestCapture();

    expect(await getOutcome(capture)).toBe('unavailable');
    expect(recognizerMock.start).not.toHaveBeenCalled();
  });

  test('does not start a capture that was aborted during the permission query', async () => {
    let resolveQuery;
    const query = new Promise((resolve) => (resolveQuery = resolve));
    recognizerMock.getMicrophonePermissionsAsync.mockReturnValue(query);
    const capture = await requestCapture();

    await abortCapture(capture);
    resolveQuery({ status: 'granted', granted: true });

    expect(await capture.outcome).toBe('cancelled');
    expect(recognizerMock.start).not.toHaveBeenCalled();
  });
});

describe('on-device guarantee', () => {
  test('starts continuous on-device recognition with the contextual strings', async () => {
    await requestCapture();

    expect(recognizerMock.start.mock.lastCall[0]).toMatchObject({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      contextualStrings: ['cat', 'dog'],
    });
  });

  test('does not ask for a recording on disk', async () => {
    await requestCapture();

    expect(recognizerMock.start.mock.lastCall[0]).not.toHaveProperty('recordingOptions');
  });

  test('does not start without on-device support', async () => {
    recognizerMock.supportsOnDeviceRecognition.mockReturnValue(false);

    const capture = await requestCapture();

    expect(await getOutcome(capture)).toBe('unavailable');
    expect(recognizerMock.start).not.toHaveBeenCalled();
  });

  describeOnPlatform('android', () => {
    test('is unsupported on API 32 although the library reports support', async () => {
      setApiLevel(32);

      expect(await listener.getAvailability()).toBe('unsupported');
    });

    test('reports a missing speech pack when en-US is not installed', async () => {
      recognizerMock.getSupportedLocales.mockResolvedValue({ installedLocales: ['de-DE'] });

      expect(await listener.getAvailability()).toBe('speechPackMissing');
    });

    test('does not start on API 32', async () => {
      setApiLevel(32);

      await requestCapture();

      expect(recognizerMock.start).not.toHaveBeenCalled();
    });

    test('requests the en-US speech pack', async () => {
      await listener.downloadSpeechPack();

      expect(recognizerMock.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
        locale: 'en-US',
      });
    });

    test('finds a speech pack that was installed after the previous query', async () => {
      recognizerMock.getSupportedLocales.mockResolvedValueOnce({ installedLocales: [] });
      await listener.getAvailability();

      expect(await listener.getAvailability()).toBe('available');
    });

    test.each([
      ['rejects', () => Promise.reject(new Error('error_14'))],
      ['never settles', () => new Promise(() => {})],
    ])('starts although the locale query %s', async (_, queryLocales) => {
      recognizerMock.getSupportedLocales.mockImplementation(queryLocales);

      await requestCapture();

      expect(recognizerMock.start).toHaveBeenCalledTimes(1);
    });
  });
});

describe('after the recognizer refused a capture', () => {
  beforeEach(async () => {
    await requestCapture();
    await emitEvent('error', { error: 'service-not-allowed' });
    await emitEvent('end');
  });

  test('recognition is unsupported', async () => {
    expect(await listener.getAvailability()).toBe('unsupported');
  });

  test('recognition is available again after an app switch', async () => {
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('background');

    expect(await listener.getAvailability()).toBe('available');
  });

  describeOnPlatform('android', () => {
    test('a missing speech pack is reported as the cause', async () => {
      recognizerMock.getSupportedLocales.mockResolvedValue({ installedLocales: [] });

      expect(await listener.getAvailability()).toBe('speechPackMissing');
    });
  });
});

describe('results', () => {
  test('forwards an interim result that an empty final result follows', async () => {
    const { onResult } = await startCapture();

    await emitEvent('result', createResult('B', false));
    await emitEvent('result', { results: [], isFinal: true });

    expect(onResult).toHaveBeenCalledWith(createResult('B', false));
  });

  test('forwards a second final result', async () => {
    const { onResult } = await startCapture();

    await emitEvent('result', createResult('um', true));
    await emitEvent('result', createResult(' cat', true));

    expect(onResult).toHaveBeenLastCalledWith(createResult(' cat', true));
  });

  test('drops a result that arrives after an abort', async () => {
    const capture = await startCapture();

    capture.controller.abort();
    await emitEvent('result', createResult('cat', true));

    expect(capture.onResult).not.toHaveBeenCalled();
  });

  test.each([
    [-5, 0],
    [-2, 0],
    [4, 0.5],
    [10, 1],
    [12, 1],
  ])('reports the volume %d as the input level %d', async (value, expected) => {
    const { onInputLevel } = await startCapture();

    await emitEvent('volumechange', { value });

    expect(onInputLevel).toHaveBeenCalledWith(expected);
  });
});

describe('capture window', () => {
  test('does not count the time before the start event', async () => {
    await requestCapture();
    await jest.advanceTimersByTimeAsync(2000);

    await emitEvent('start');
    await jest.advanceTimersByTimeAsync(CAPTURE_WINDOW_MS - 1);

    expect(recognizerMock.stop).not.toHaveBeenCalled();
  });

  test('stops the recognizer when the window ends', async () => {
    await startCapture();

    await jest.advanceTimersByTimeAsync(CAPTURE_WINDOW_MS);

    expect(recognizerMock.stop).toHaveBeenCalledTimes(1);
  });

  test('forwards the final result that follows the stop', async () => {
    const { onResult } = await startCapture();
    await jest.advanceTimersByTimeAsync(CAPTURE_WINDOW_MS);

    await emitEvent('result', createResult('cat', true));

    expect(onResult).toHaveBeenCalledWith(createResult('cat', true));
  });

  test('keeps listening after a segment without a match', async () => {
    await startCapture();

    await emitEvent('nomatch');

    expect(recognizerMock.abort).not.toHaveBeenCalled();
  });
});

describe('outcome', () => {
  test.each([
    ['no-speech', 'ended'],
    ['speech-timeout', 'ended'],
    ['interrupted', 'cancelled'],
    ['not-allowed', 'unavailable'],
    ['service-not-allowed', 'unavailable'],
    ['language-not-supported', 'unavailable'],
    ['client', 'failed'],
    ['busy', 'failed'],
    ['audio-capture', 'failed'],
  ])('of the error %s is %s', async (error, expected) => {
    const capture = await startCapture();

    await emitEvent('error', { error });
    await emitEvent('end');

    expect(await getOutcome(capture)).toBe(expected);
  });

  test('is ended after both nomatch and no-speech', async () => {
    const capture = await startCapture();

    await emitEvent('nomatch');
    await emitEvent('error', { error: 'no-speech' });
    await emitEvent('end');

    expect(await getOutcome(capture)).toBe('ended');
  });

  test('is ended when a client error answers the stop', async () => {
    const capture = await startCapture();
    await jest.advanceTimersByTimeAsync(CAPTURE_WINDOW_MS);

    await emitEvent('error', { error: 'client' });
    await emitEvent('end');

    expect(await getOutcome(capture)).toBe('ended');
  });

  test('is ended when the recognizer ends early and repeats the end event', async () => {
    const capture = await startCapture();

    await emitEvent('end');
    await emitEvent('end');

    expect(await getOutcome(capture)).toBe('ended');
  });

  test('is ended when the end event is absent', async () => {
    const capture = await startCapture();

    await jest.runAllTimersAsync();

    expect(await getOutcome(capture)).toBe('ended');
  });

  test('follows an error that arrives without start or end', async () => {
    const capture = await requestCapture();

    await emitEvent('error', { error: 'not-allowed' });
    await jest.runAllTimersAsync();

    expect(await getOutcome(capture)).toBe('unavailable');
  });

  test('is failed when the recognizer never starts', async () => {
    const capture = await requestCapture();

    await jest.runAllTimersAsync();

    expect(await getOutcome(capture)).toBe('failed');
  });

  test('is cancelled after an abort', async () => {
    const capture = await startCapture();

    await abortCapture(capture);
    await emitEvent('error', { error: 'aborted' });
    await emitEvent('end');

    expect(await getOutcome(capture)).toBe('cancelled');
  });

  test('is not decided by late events of the previous capture', async () => {
    const capture = await requestCapture();

    await emitEvent('error', { error: 'aborted' });
    await emitEvent('end');
    await emitEvent('start');
    await jest.advanceTimersByTimeAsync(CAPTURE_WINDOW_MS - 1);

    expect(await getOutcome(capture)).toBe('unsettled');
  });
});

describe('closing the microphone', () => {
  test('aborts the recognizer when the signal aborts', async () => {
    await abortCapture(await startCapture());

    expect(recognizerMock.abort).toHaveBeenCalledTimes(1);
  });

  test('does not resolve before the recognizer has ended', async () => {
    const capture = await startCapture();

    await abortCapture(capture);

    expect(await getOutcome(capture)).toBe('unsettled');
  });

  test('aborts again when the recognizer starts after the abort', async () => {
    await abortCapture(await requestCapture());
    await emitEvent('end');

    await emitEvent('start');

    expect(recognizerMock.abort).toHaveBeenCalledTimes(2);
  });

  test('does not start a capture while the previous one is closing', async () => {
    await abortCapture(await startCapture());

    await requestCapture();

    expect(recognizerMock.start).toHaveBeenCalledTimes(1);
  });

  test('leaves no timer and no listener of the capture', async () => {
    await abortCapture(await startCapture());

    await emitEvent('end');

    expect(jest.getTimerCount()).toBe(0);
    expect(recognizerEvents.eventNames()).toEqual(['start']);
    expect(recognizerEvents.listenerCount('start')).toBe(1);
  });
});
