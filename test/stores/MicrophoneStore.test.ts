import { reaction } from 'mobx';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { failMethod, launchStores } from '../support/stores/launchStores';

function launchWithoutPermission() {
  const services = createFakeServices();
  services.speechListener.permission = 'unknown';
  return launchStores(services);
}

test('never reports on after a grant when the speech pack is missing', async () => {
  const { stores, services } = await launchWithoutPermission();
  services.speechListener.availability = 'speechPackMissing';
  const statuses = [];
  reaction(
    () => stores.microphone.status,
    (status) => statuses.push(status),
  );

  await stores.microphone.requestPermission();

  expect(statuses).toEqual(['speechPackMissing']);
});

test('keeps the last known status when the platform fails to report it', async () => {
  const { stores, services } = await launchStores();
  failMethod(services.speechListener, 'getPermission');
  failMethod(services.speechListener, 'getAvailability');

  await stores.microphone.refreshStatus();

  expect(stores.microphone.status).toBe('on');
});

test('offers the setup again after a restart', async () => {
  const firstLaunch = await launchWithoutPermission();
  firstLaunch.stores.microphone.markSetupOffered();

  const { stores } = await launchStores(firstLaunch.services);

  expect(stores.microphone.isSpeakStageEnabled).toBe(true);
});
