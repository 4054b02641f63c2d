import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { getDeviceState, updateDeviceState } from '../../../dev/fakes/deviceState';

/**
 * Returns the fakes that a new process finds on the same device. Unfinished work of the previous
 * process keeps the previous fakes, so it can no longer speak, listen or write.
 */
export function restartServices(previousServices: FakeServices): FakeServices {
  const services = { ...createFakeServices(), idGenerator: previousServices.idGenerator };
  for (const [key, value] of previousServices.storage.records) {
    services.storage.setString(key, value);
  }
  services.billing.isAcknowledged = previousServices.billing.isAcknowledged;
  updateDeviceState(services, getDeviceState(previousServices));
  return services;
}
