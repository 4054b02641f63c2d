import { spokenStrings } from '../../../src/content/strings/spokenStrings';
import { findLevel } from '../../support/domainBuilders';
import {
  advanceTime,
  answerGate,
  getRouteNames,
  stallMethod,
  waitUntilSilent,
} from '../../support/stores/launchStores';
import { finishListenStage, startSpeakStage } from '../../support/stores/playLevel';

async function startCapture(options) {
  const app = await startSpeakStage(options);
  void app.speak.pressMicrophone();
  return { ...app, listener: app.services.speechListener };
}

async function endCaptures({ stores, listener }, ...outcomes) {
  for (const outcome of outcomes) {
    listener.endCapture(outcome);
    await waitUntilSilent(stores);
  }
}

describe('matching', () => {
  test('keeps the microphone closed until it is tapped', async () => {
    const { services } = await startSpeakStage();

    await advanceTime(60_000);

    expect(services.speechListener.captureCount).toBe(0);
  });

  test('moves to Write after a match', async () => {
    const { stores, listener, levelPlay } = await startCapture({ word: 'cat' });

    listener.emitTranscript('cat');
    await waitUntilSilent(stores);

    expect(levelPlay.stage).toBe('write');
  });

  test('closes the microphone at the first matching interim result', async () => {
    const { listener } = await startCapture({ word: 'cat' });

    listener.emitTranscript('cat', { isFinal: false });
    await advanceTime(0);

    expect(listener.isListening).toBe(false);
  });

  test('accepts an interim number once it is stable', async () => {
    const { listener, speak } = await startCapture({ word: '6' });

    listener.emitTranscript('six', { isFinal: false });
    await advanceTime(1000);

    expect(speak.outcome).toBe('matched');
  });

  test('rejects the interim "six" on the way to "sixteen"', async () => {
    const { listener, speak } = await startCapture({ word: '6' });

    listener.emitTranscript('six', { isFinal: false });
    await advanceTime(300);
    listener.emitTranscript('sixteen', { isFinal: false });
    await advanceTime(2000);

    expect(speak.outcome).toBeNull();
  });

  test('accepts an interim match that an empty final result follows', async () => {
    const { listener, speak } = await startCapture({ word: 'B' });

    listener.emitTranscript('bee', { isFinal: false });
    listener.emitTranscript('');
    await advanceTime(0);

    expect(speak.outcome).toBe('matched');
  });

  test('starts one capture for repeated taps', async () => {
    const { listener, speak } = await startCapture();

    void speak.pressMicrophone();

    expect(listener.captureCount).toBe(1);
  });
});

describe('help path', () => {
  test('counts another word as a miss', async () => {
    const { listener, speak } = await startCapture({ word: 'cat' });

    listener.emitTranscript('dog');
    await advanceTime(0);

    expect(speak.missCount).toBe(1);
  });

  test('replays the word slowly after the first miss', async () => {
    const app = await startCapture({ word: 'cat' });

    await endCaptures(app, 'ended');

    expect(app.services.speechSynthesizer.utterances.at(-1)).toEqual({ text: 'cat', rate: 'slow' });
  });

  test('replays the word at the usual rate after the second miss', async () => {
    const app = await startCapture({ word: 'cat' });

    await endCaptures(app, 'ended', 'ended');

    expect(app.services.speechSynthesizer.utterances.at(-1)).toEqual({
      text: 'cat',
      rate: 'normal',
    });
  });

  test('reopens the microphone after the replay', async () => {
    const app = await startCapture();

    await endCaptures(app, 'ended');

    expect(app.listener.isListening).toBe(true);
  });

  test('falls back after the third miss', async () => {
    const app = await startCapture();

    await endCaptures(app, 'ended', 'ended', 'ended');

    expect(app.speak.outcome).toBe('fallback');
  });

  test('counts no miss when replay cancels a capture', async () => {
    const { levelPlay, speak } = await startCapture();

    void levelPlay.replayWord();
    await advanceTime(20_000);

    expect(speak.missCount).toBe(0);
  });
});

describe('recognizer faults', () => {
  test('retries after one engine error', async () => {
    const app = await startCapture();

    await endCaptures(app, 'failed');

    expect(app.listener.isListening).toBe(true);
  });

  test('skips the stage after two engine errors', async () => {
    const app = await startCapture();

    await endCaptures(app, 'failed', 'failed');

    expect(app.speak.outcome).toBe('skipped');
  });

  test('skips the stage when recognition is unavailable', async () => {
    const app = await startCapture();

    await endCaptures(app, 'unavailable');

    expect(app.speak.outcome).toBe('skipped');
  });

  test('counts no miss when the system interrupts a capture', async () => {
    const app = await startCapture();

    await endCaptures(app, 'cancelled');

    expect(app.speak.missCount).toBe(0);
  });

  test('skips the stage when the system interrupts three captures', async () => {
    const { services, speak } = await startSpeakStage();
    services.speechListener.captureScripts = Array(3).fill({ outcome: 'cancelled' });

    for (let index = 0; index < 3; index++) {
      void speak.pressMicrophone();
      await advanceTime(1000);
    }

    expect(speak.outcome).toBe('skipped');
  });

  test('skips the stage when captures never settle', async () => {
    const { services, speak } = await startSpeakStage();
    stallMethod(services.speechListener, 'captureSpeech');

    void speak.pressMicrophone();
    await advanceTime(30_000);

    expect(speak.outcome).toBe('skipped');
  });
});

describe('undetermined permission', () => {
  test('asks for a grown-up', async () => {
    const { services } = await startCapture({ permission: 'unknown' });

    expect(services.speechSynthesizer.spokenTexts.at(-1)).toBe(spokenStrings.askGrownUp);
  });

  test('opens the microphone setup after the gate', async () => {
    const { stores } = await startCapture({ permission: 'unknown' });

    answerGate(stores);

    expect(getRouteNames(stores)).toEqual(['Home', 'Category', 'LevelPlay', 'MicrophoneSetup']);
  });

  test('returns to Speak once permission is granted', async () => {
    const { stores, levelPlay } = await startCapture({ permission: 'unknown' });
    answerGate(stores);

    await stores.microphone.requestPermission();
    stores.navigation.goBack();
    await waitUntilSilent(stores);

    expect(levelPlay.stage).toBe('speak');
  });

  test('skips the stage when the gate is closed', async () => {
    const { stores, speak } = await startCapture({ permission: 'unknown' });

    stores.navigation.goBack();

    expect(speak.outcome).toBe('skipped');
  });

  test('skips the stage of the next level too once the gate was closed', async () => {
    const { stores } = await startCapture({ permission: 'unknown' });
    stores.navigation.goHome();

    stores.playFlow.openLevel(findLevel('dog'));
    await finishListenStage(stores);

    expect(stores.navigation.currentRoute.levelPlay.stage).toBe('write');
  });
});

test('ignores a microphone button that is released after the level was left', async () => {
  const { stores, services, speak } = await startSpeakStage();
  stores.navigation.goBack();

  await speak.pressMicrophone();

  expect(services.speechListener.captureCount).toBe(0);
});
