import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { updateDeviceState } from '../../../dev/fakes/deviceState';
import type { DeviceState } from '../../../dev/fakes/deviceState';

import type { StoredData } from './writeStoredData';
import { writeStoredData } from './writeStoredData';

export type DeviceOptions = Partial<DeviceState> & StoredData;

/** Returns the fakes of a ready device that differs only by `options`. */
export function createDevice(options: DeviceOptions = {}): FakeServices {
  const services = createFakeServices();
  writeStoredData(services.storage, options);
  updateDeviceState(services, {
    storeOwnership: options.isOwned ? 'purchased' : 'none',
    ...options,
  });
  return services;
}
