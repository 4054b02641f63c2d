import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { buildScribbleStrokes, findLevel } from '../domainBuilders';

import { launchStores, waitUntilSilent } from './launchStores';

/** Launches with everything unlocked and opens the level of `word`. */
export async function startLevel({ word = 'cat', permission = 'granted', settings = {} } = {}) {
  const services = createFakeServices();
  services.speechListener.permission = permission;
  const { stores } = await launchStores(services);
  services.billing.approvePurchase();
  stores.settings.updateSettings(settings);
  stores.playFlow.openLevel(findLevel(word));
  return { stores, services, levelPlay: stores.navigation.currentRoute.levelPlay };
}

export async function finishListenStage(stores) {
  await waitUntilSilent(stores);
  stores.navigation.currentRoute.levelPlay.listen.finishStage();
  await waitUntilSilent(stores);
}

export async function startSpeakStage(options) {
  const app = await startLevel(options);
  await finishListenStage(app.stores);
  return { ...app, speak: app.levelPlay.speak };
}

export async function startWriteStage(options) {
  const app = await startLevel({ ...options, permission: 'denied' });
  await finishListenStage(app.stores);
  return { ...app, write: app.levelPlay.write, canvas: app.levelPlay.write.canvas };
}

export function drawStrokes(canvas, strokes) {
  for (const stroke of strokes) {
    canvas.beginTouch();
    canvas.endTouch(stroke);
  }
}

export function traceText(canvas, text) {
  for (const character of text) {
    drawStrokes(canvas, getGuideStrokes(character));
    canvas.showNextGlyph();
  }
}

export async function submitScribbles(write, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    drawStrokes(write.canvas, buildScribbleStrokes());
    await submitWriting(write);
  }
}

/** Presses Done and waits for the recognition result, but not for the speech that follows. */
export async function submitWriting(write) {
  void write.submitWriting();
  await jest.advanceTimersByTimeAsync(0);
}

/** Plays the open level to Level Complete. Speak must be disabled. */
export async function completeOpenLevel(stores) {
  await finishListenStage(stores);
  const { write } = stores.navigation.currentRoute.levelPlay;
  traceText(write.canvas, write.target.text);
  await submitWriting(write);
}
