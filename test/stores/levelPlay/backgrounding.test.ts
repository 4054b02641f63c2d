import { advanceTime, waitUntilSilent } from '../../support/stores/launchStores';
import {
  startLevel,
  startSpeakStage,
  startWriteStage,
  submitScribbles,
  traceText,
} from '../../support/stores/playLevel';

async function leaveAndReturn(services) {
  services.appLifecycle.setForeground(false);
  await advanceTime(60_000);
  services.appLifecycle.setForeground(true);
}

test('stops the voice in the background', async () => {
  const { services } = await startLevel();

  services.appLifecycle.setForeground(false);

  expect(services.speechSynthesizer.isSpeaking).toBe(false);
});

test('closes the microphone in the background', async () => {
  const { services, speak } = await startSpeakStage();
  void speak.pressMicrophone();

  services.appLifecycle.setForeground(false);

  expect(services.speechListener.isListening).toBe(false);
});

test('counts no miss for an interrupted capture', async () => {
  const { services, speak } = await startSpeakStage();
  void speak.pressMicrophone();

  await leaveAndReturn(services);

  expect(speak.missCount).toBe(0);
});

test.each([
  ['Listen', startLevel],
  ['Speak', startSpeakStage],
  ['Write', startWriteStage],
])('repeats the instruction on return to %s', async (_, startStage) => {
  const { services } = await startStage();

  await leaveAndReturn(services);

  expect(services.speechSynthesizer.isSpeaking).toBe(true);
});

test('moves to Write on return when the praise was interrupted', async () => {
  const { services, speak, levelPlay } = await startSpeakStage({ word: 'cat' });
  void speak.pressMicrophone();
  services.speechListener.emitTranscript('cat');
  await advanceTime(0);

  await leaveAndReturn(services);

  expect(levelPlay.stage).toBe('write');
});

test('skips Speak when permission was revoked in the background', async () => {
  const { stores, services, speak } = await startSpeakStage();
  services.speechListener.permission = 'denied';

  await leaveAndReturn(services);
  await waitUntilSilent(stores);

  expect(speak.outcome).toBe('skipped');
});

test('keeps the ink', async () => {
  const { services, canvas } = await startWriteStage({ word: 'A' });
  traceText(canvas, 'A');

  await leaveAndReturn(services);

  expect(canvas.hasInk).toBe(true);
});

test('keeps the miss count', async () => {
  const { services, write } = await startWriteStage();
  await submitScribbles(write, 2);

  await leaveAndReturn(services);

  expect(write.missCount).toBe(2);
});
