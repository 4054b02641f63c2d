import type { FakeServices } from './fakes/createFakeServices';
import type { DeviceState } from './fakes/deviceState';

/** Lets Playwright and the browser console control the simulated device. */
export interface PreviewHandle {
  readonly services: FakeServices;
  updateDeviceState(changes: Partial<DeviceState>): void;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
