import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { LevelPlayScreen } from '../../../src/screens/levelPlay/LevelPlayScreen';
import { createStores, type Stores } from '../../../src/stores/createStores';
import { startStores } from '../../../src/stores/startStores';
import { StoresContext } from '../../../src/stores/useStores';
import { createDevice, type DeviceOptions } from '../app/createDevice';

import { advanceToWrite } from './playLevel';

interface RenderedScreen {
  readonly services: FakeServices;
  readonly stores: Stores;
  /** Called on each React commit. */
  readonly onCommit: jest.Mock;
}

let stopStores: (() => void) | undefined;

beforeEach(() => stopStores?.());

/** Renders Level Play alone on the app's stores, which is faster than navigating to it. */
export async function renderLevelPlayScreen(
  word: string,
  options?: DeviceOptions,
): Promise<RenderedScreen> {
  jest.useFakeTimers();
  const services = createDevice({ isOwned: true, ...options });
  const stores = createStores(services);
  stopStores = startStores(stores, services);
  await jest.advanceTimersByTimeAsync(0);

  const level = stores.catalog.levels.find((candidate) => candidate.word === word);
  if (level !== undefined) stores.playFlow.openLevel(level);
  const route = stores.navigation.currentRoute;
  if (route?.name !== 'LevelPlay') throw new Error(`word "${word}" has no playable level`);

  const onCommit = jest.fn();
  render(
    <StoresContext value={stores}>
      <GestureHandlerRootView>
        <Profiler id="LevelPlay" onRender={onCommit}>
          <LevelPlayScreen levelPlay={route.levelPlay} />
        </Profiler>
      </GestureHandlerRootView>
    </StoresContext>,
  );
  return { services, stores, onCommit };
}

/** Renders Level Play alone, at its Write stage. */
export async function renderCanvas(word: string, options?: DeviceOptions): Promise<RenderedScreen> {
  const rendered = await renderLevelPlayScreen(word, {
    microphonePermission: 'denied',
    ...options,
  });
  await advanceToWrite(rendered.services, word);
  return rendered;
}
