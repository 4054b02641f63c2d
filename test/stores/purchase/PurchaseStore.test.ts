import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { PAYMENT_SHEET_DURATION_MS } from '../../../dev/fakes/FakeBillingService';
import {
  advanceTime,
  answerGate,
  failMethod,
  launchStores,
  terminateApp,
} from '../../support/stores/launchStores';

const FOUR_DAYS_MS = 4 * 24 * 60 * 60 * 1000;

async function openPurchase(billingState = {}) {
  const services = createFakeServices();
  Object.assign(services.billing, billingState);
  const app = await launchStores(services);
  app.stores.navigation.openGatedScreen('Purchase');
  answerGate(app.stores);
  await advanceTime(0);
  return app;
}

async function pressBuy({ stores, services }, purchaseOutcome) {
  services.billing.purchaseOutcome = purchaseOutcome;
  stores.purchase.buyFullUnlock();
  await advanceTime(PAYMENT_SHEET_DURATION_MS);
}

async function buyWithOutcome(purchaseOutcome) {
  const app = await openPurchase();
  await pressBuy(app, purchaseOutcome);
  return app;
}

describe('status', () => {
  test.each([
    ['purchased', 'owned'],
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['unreachable', 'unreachable'],
    ['restricted', 'restricted'],
  ])('after the outcome %s is %s', async (purchaseOutcome, expectedStatus) => {
    const { stores } = await buyWithOutcome(purchaseOutcome);

    expect(stores.purchase.status).toBe(expectedStatus);
  });

  test.each([
    [14_999, 'loading'],
    [15_000, 'unreachable'],
  ])('after %i ms without an answer is %s', async (elapsedMs, expectedStatus) => {
    const { stores } = await openPurchase({ storeAvailability: 'stalled' });

    await advanceTime(elapsedMs);

    expect(stores.purchase.status).toBe(expectedStatus);
  });

  test('stays buying for as long as the payment sheet is open', async () => {
    const { stores } = await buyWithOutcome('stalled');

    await advanceTime(600_000);

    expect(stores.purchase.status).toBe('buying');
  });

  test('is owned on arrival when the account already has the purchase', async () => {
    const { stores } = await openPurchase({ ownership: 'purchased' });

    expect(stores.purchase.status).toBe('owned');
  });
});

describe('a paid purchase', () => {
  test('is granted when it completes after the screen closed', async () => {
    const { stores, services } = await buyWithOutcome('stalled');
    stores.navigation.goBack();

    services.billing.approvePurchase();

    expect(stores.entitlement.isOwned).toBe(true);
  });

  test('is granted when it completes after the process was killed', async () => {
    const { services } = await buyWithOutcome('stalled');
    terminateApp();
    services.billing.approvePurchase();

    const { stores } = await launchStores(services);

    expect(stores.entitlement.isOwned).toBe(true);
  });

  test('is granted on foreground when the app store had reported an error', async () => {
    const { stores, services } = await buyWithOutcome('unreachable');
    services.billing.ownership = 'purchased';

    services.appLifecycle.setForeground(true);
    await advanceTime(0);

    expect(stores.entitlement.isOwned).toBe(true);
  });

  test('is acknowledged at the next launch after acknowledgement failed', async () => {
    const { services } = await buyWithOutcome('stalled');
    const acknowledgeSpy = failMethod(services.billing, 'acknowledgePurchase');
    services.billing.approvePurchase();
    await advanceTime(0);
    acknowledgeSpy.mockRestore();

    await launchStores(services);

    expect(services.billing.isAcknowledged).toBe(true);
  });
});

describe('a pending purchase', () => {
  test('unlocks nothing', async () => {
    expect((await buyWithOutcome('pending')).stores.entitlement.isOwned).toBe(false);
  });

  test('leaves Buy enabled', async () => {
    expect((await buyWithOutcome('pending')).stores.purchase.canBuy).toBe(true);
  });

  test('survives a restart although no query lists it', async () => {
    const { services } = await buyWithOutcome('pending');
    services.billing.ownership = 'none';

    const { stores } = await launchStores(services);

    expect(stores.entitlement.isPending).toBe(true);
  });

  test('is granted although two later payment sheets were cancelled', async () => {
    const app = await buyWithOutcome('pending');
    await pressBuy(app, 'cancelled');
    await pressBuy(app, 'cancelled');
    terminateApp();
    app.services.billing.approvePurchase();

    const { stores } = await launchStores(app.services);

    expect(stores.entitlement.isOwned).toBe(true);
  });

  test('expires when the clock was set back by more than three days', async () => {
    const { services } = await buyWithOutcome('pending');
    services.billing.ownership = 'none';
    jest.setSystemTime(Date.now() - FOUR_DAYS_MS);

    const { stores } = await launchStores(services);

    expect(stores.entitlement.isPending).toBe(false);
  });

  test('expires when no query lists it after three days', async () => {
    const { services } = await buyWithOutcome('pending');
    services.billing.ownership = 'none';
    await advanceTime(FOUR_DAYS_MS);

    const { stores } = await launchStores(services);

    expect(stores.entitlement.isPending).toBe(false);
  });
});

test.each(['purchased', 'cancelled'])(
  'does not contact the app store at launch after a %s purchase',
  async (purchaseOutcome) => {
    const { services } = await buyWithOutcome(purchaseOutcome);
    services.billing.requests.length = 0;

    await launchStores(services);

    expect(services.billing.requests).toEqual([]);
  },
);
