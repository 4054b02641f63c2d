import { spokenStrings } from '../../../src/content/strings/spokenStrings';
import {
  advanceTime,
  answerGate,
  launchStores,
  stallMethod,
  waitUntilSilent,
} from '../../support/stores/launchStores';
import { startSpeakStage, startWriteStage } from '../../support/stores/playLevel';

async function openSilentHome() {
  const app = await launchStores();
  await waitUntilSilent(app.stores);
  return app;
}

test.each([
  [7999, false],
  [8000, true],
])('after %i ms without input isHandVisible is %s', async (idleMs, expected) => {
  const { stores } = await openSilentHome();

  await advanceTime(idleMs);

  expect(stores.idlePrompt.isHandVisible).toBe(expected);
});

test('repeats the instruction at most three times', async () => {
  const { services } = await openSilentHome();

  await advanceTime(300_000);

  expect(services.speechSynthesizer.spokenTexts).toEqual(Array(4).fill(spokenStrings.home));
});

test('restarts the delay on a touch', async () => {
  const { stores } = await openSilentHome();
  await advanceTime(7000);

  stores.idlePrompt.resetPrompts();
  await advanceTime(7000);

  expect(stores.idlePrompt.isHandVisible).toBe(false);
});

test('does not prompt while the child draws', async () => {
  const { services, canvas } = await startWriteStage();
  const utteranceCount = services.speechSynthesizer.utterances.length;

  canvas.beginTouch();
  await advanceTime(20_000);

  expect(services.speechSynthesizer.utterances).toHaveLength(utteranceCount);
});

test('does not prompt while the microphone is open', async () => {
  const { services, speak } = await startSpeakStage();
  stallMethod(services.speechListener, 'captureSpeech');
  const utteranceCount = services.speechSynthesizer.utterances.length;

  void speak.pressMicrophone();
  await advanceTime(10_000);

  expect(services.speechSynthesizer.utterances).toHaveLength(utteranceCount);
});

test('does not prompt on an adult screen', async () => {
  const { stores } = await openSilentHome();
  stores.navigation.openGatedScreen('ParentsCorner');
  answerGate(stores);

  await advanceTime(20_000);

  expect(stores.idlePrompt.isHandVisible).toBe(false);
});
