import assert from 'node:assert';

import { updateDeviceState } from '../../dev/fakes/deviceState';
import type { LevelPlayStore } from '../../src/stores/levelPlay/LevelPlayStore';
import type { Route } from '../../src/stores/navigation/routes';

import { createAction } from './action';
import { getUserActions } from './actions/getUserActions';
import { DOWNLOAD_METHOD_NAMES } from './serviceFaults';
import type { Simulation } from './Simulation';

const MAX_TURN_COUNT = 60;
const TURN_DURATION_MS = 15_000;

/**
 * Plays the open level, or a new one, to its end with visible controls only. It repairs just what
 * the model download needs. Every other fault stays, and the child never speaks.
 */
export async function finishLevel(simulation: Simulation): Promise<void> {
  const { services, stores } = simulation.app;
  await simulation.performAction(
    createAction('allow the download, then finish the level', 1, () => {
      for (const methodName of DOWNLOAD_METHOD_NAMES) simulation.faults.delete(methodName);
      updateDeviceState(services, { isOnline: true, downloadOutcome: 'succeeded' });
      if (!services.appLifecycle.isForeground) services.appLifecycle.setForeground(true);
    }),
  );

  for (let turnIndex = 0; turnIndex < MAX_TURN_COUNT; turnIndex++) {
    const route = stores.navigation.currentRoute;
    if (route?.name === 'LevelComplete') return;

    const actionName = getNextActionName(route);
    const action = getUserActions(simulation, 0).find(({ name }) => name === actionName);
    if (action !== undefined) await simulation.performAction(action);
    await simulation.waitForDuration(TURN_DURATION_MS);
  }
  assert.fail(`No level was finished in ${MAX_TURN_COUNT} turns`);
}

function getNextActionName(route: Route | undefined): string {
  if (route?.name === 'Setup') return 'retry';
  if (route?.name === 'Home') return 'play';
  return route?.name === 'LevelPlay' ? getNextLevelActionName(route.levelPlay) : 'back';
}

function getNextLevelActionName({ isWaitingForModel, stage, write }: LevelPlayStore): string {
  const { canvas } = write;
  if (stage === 'listen') return 'forward';
  if (stage === 'speak') return 'microphone';
  if (isWaitingForModel) return 'retry';
  if (write.canSkip) return 'skip';
  if (!canvas.currentGlyph.hasNewStroke) return 'trace the guide';
  return canvas.isLastGlyph ? 'done' : 'next glyph';
}
