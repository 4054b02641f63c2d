import { advanceTime, failMethod, launchStores } from '../../support/stores/launchStores';

async function launchWithPurchase() {
  const app = await launchStores();
  app.services.billing.approvePurchase();
  await advanceTime(0);
  return app;
}

test.each([
  [{ ownership: 'purchased' }, 'restored'],
  [{ ownership: 'pending' }, 'pending'],
  [{ ownership: 'none' }, 'nothingToRestore'],
  [{ storeAvailability: 'restricted' }, 'restricted'],
  [{ storeAvailability: 'stalled' }, 'unreachable'],
])('with %j ends as %s', async (billingState, expectedStatus) => {
  const { stores, services } = await launchStores();
  Object.assign(services.billing, billingState);

  void stores.restore.restorePurchase();
  await advanceTime(15_000);

  expect(stores.restore.status).toBe(expectedStatus);
});

test('keeps the entitlement when the app store is unreachable', async () => {
  const { stores, services } = await launchWithPurchase();
  services.connectivity.setOnline(false);

  await stores.restore.restorePurchase();

  expect(stores.entitlement.isOwned).toBe(true);
});

test('keeps the entitlement when the sign-in fails', async () => {
  const { stores, services } = await launchWithPurchase();
  services.billing.ownership = 'none';
  failMethod(services.billing, 'restorePurchases');

  await stores.restore.restorePurchase();

  expect(stores.entitlement.isOwned).toBe(true);
});

test('revokes a refunded purchase', async () => {
  const { stores, services } = await launchWithPurchase();
  services.billing.ownership = 'none';

  await stores.restore.restorePurchase();

  expect(stores.entitlement.isOwned).toBe(false);
});
