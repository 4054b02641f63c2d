import { render, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { App } from '../../../src/App';

import { advanceTime } from './advanceTime';
import { createDevice } from './createDevice';
import type { DeviceOptions } from './createDevice';
import { recordBackListeners } from './pressBack';
import { restartServices } from './restartServices';

/** Launches the app under fake timers on `createDevice(options)`. Returns that device's fakes. */
export async function renderApp(options?: DeviceOptions): Promise<FakeServices> {
  const services = createDevice(options);
  await launchApp(services);
  return services;
}

/** Launches the app on `services` that the test has prepared, for example with `jest.spyOn`. */
export async function launchApp(services: FakeServices): Promise<void> {
  jest.useFakeTimers();
  recordBackListeners();
  render(<App services={services} />);
  await advanceTime(0);
}

/** Kills the app and launches it on the same device. Returns the fakes of the new process. */
export async function restartApp(previousServices: FakeServices): Promise<FakeServices> {
  const services = restartServices(previousServices);
  screen.unmount();
  await launchApp(services);
  return services;
}
