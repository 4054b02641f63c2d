import { RecordStore } from '../src/stores/storage/RecordStore';
import { SINGLETON_ID } from '../src/stores/storage/storageSchema';

import { createFakeServices } from './fakes/createFakeServices';
import type { FakeServices } from './fakes/createFakeServices';
import { getDeviceState, updateDeviceState } from './fakes/deviceState';
import type { DeviceState } from './fakes/deviceState';
import { DEVICE_STATE_KEY } from './storageKeys';

const NEW_DEVICE_STATE: DeviceState = {
  ...getDeviceState(createFakeServices()),
  modelStatus: 'missing',
  microphonePermission: 'unknown',
};

/** Applies the saved device state to `services`, or that of a new device on a first visit. */
export function loadDeviceState(services: FakeServices): void {
  const json = localStorage.getItem(DEVICE_STATE_KEY);
  const state = json === null ? NEW_DEVICE_STATE : (JSON.parse(json) as Partial<DeviceState>);
  updateDeviceState(services, state);
}

export function saveDeviceState(services: FakeServices): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(getDeviceState(services)));
}

/** Erases the app's records and restarts it on a new device. */
export function resetDevice(services: FakeServices): void {
  for (const key of services.storage.getAllKeys()) services.storage.removeKey(key);
  updateDeviceState(services, NEW_DEVICE_STATE);
  location.reload();
}

/** Removes the purchase from the store account and from the app's cache, and restarts the app. */
export function removeOwnership(services: FakeServices): void {
  new RecordStore(services.storage).removeRecord('entitlement', SINGLETON_ID);
  updateDeviceState(services, { storeOwnership: 'none' });
  location.reload();
}
