import * as Iap from 'expo-iap';

import { ExpoBillingService } from '../../../src/adapters/billing/ExpoBillingService';
import { describeOnPlatform } from '../describeOnPlatform';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const iap = jest.mocked(Iap);

const productId = 'full_unlock';
const paidPurchase = { productId, purchaseState: 'purchased', purchaseToken: 'token' };
const pendingPurchase = { ...paidPurchase, purchaseState: 'pending' };
const acknowledgedPurchase = { ...paidPurchase, isAcknowledgedAndroid: true };
const unreachableError = { name: 'BillingError', code: 'unreachable' };
const restrictedError = { name: 'BillingError', code: 'restricted' };

let billing;
let updates;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockResolvedValue(null);
  billing = new ExpoBillingService();
  updates = [];
  unsubscribe = billing.subscribeToPurchaseUpdates((update) => updates.push(update));
});

async function requestPurchase() {
  billing.requestPurchase(productId);
  await jest.advanceTimersByTimeAsync(0);
}

function emitPurchase(purchase) {
  iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
}

async function emitError(code) {
  iap.purchaseErrorListener.mock.lastCall[0]({ code });
  await jest.advanceTimersByTimeAsync(0);
}

function createError(code) {
  return Object.assign(new Error(code), { code });
}

describe('connection', () => {
  test('is not opened by subscribing', () => {
    expect(iap.initConnection).not.toHaveBeenCalled();
  });

  test('is opened for each operation, since Google Play can drop it', async () => {
    await billing.queryPurchases();
    await billing.queryPurchases();

    expect(iap.initConnection).toHaveBeenCalledTimes(2);
  });

  test('is opened again after an attempt that never settles', async () => {
    iap.initConnection.mockReturnValueOnce(new Promise(() => {}));
    billing.queryPurchases();

    expect(await billing.queryPurchases()).toEqual([]);
  });

  test('is restricted when initConnection resolves to false', async () => {
    iap.initConnection.mockResolvedValue(false);

    await expect(billing.queryPurchases()).rejects.toMatchObject(restrictedError);
  });

  test('is restricted when a query throws iap-not-available', async () => {
    iap.getAvailablePurchases.mockRejectedValue(createError('iap-not-available'));

    await expect(billing.queryPurchases()).rejects.toMatchObject(restrictedError);
  });

  test('is unreachable when initConnection rejects', async () => {
    iap.initConnection.mockRejectedValue(createError('init-connection'));

    await expect(billing.queryPurchases()).rejects.toMatchObject(unreachableError);
  });
});

describe('fetchProduct', () => {
  test('returns the localized price', async () => {
    iap.fetchProducts.mockResolvedValue([{ id: productId, displayPrice: '4,99 €' }]);

    expect(await billing.fetchProduct(productId)).toEqual({ productId, displayPrice: '4,99 €' });
  });

  test.each([
    ['an empty list', []],
    ['a placeholder without a price', [{ id: productId, displayPrice: '' }]],
  ])('rejects when an unknown product arrives as %s', async (_, products) => {
    iap.fetchProducts.mockResolvedValue(products);

    await expect(billing.fetchProduct(productId)).rejects.toMatchObject(unreachableError);
  });

  test('does not report its error event as a failed purchase', async () => {
    iap.fetchProducts.mockRejectedValue(createError('query-product'));

    await Promise.allSettled([billing.fetchProduct(productId), emitError('query-product')]);

    expect(updates).toEqual([]);
  });
});

describe('requestPurchase', () => {
  test('requests a one-time product from either store', async () => {
    await requestPurchase();

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    });
  });

  test.each([
    ['an object', paidPurchase],
    ['a list', [paidPurchase]],
  ])('reports a success that only the promise delivers, as %s', async (_, result) => {
    iap.requestPurchase.mockResolvedValue(result);

    await requestPurchase();

    expect(updates).toEqual([{ productId, state: 'purchased' }]);
  });

  test('reports a success that only the event delivers', async () => {
    await requestPurchase();

    emitPurchase(paidPurchase);

    expect(updates).toEqual([{ productId, state: 'purchased' }]);
  });

  test('reports once a success that both deliver', async () => {
    iap.requestPurchase.mockResolvedValue(paidPurchase);

    await requestPurchase();
    emitPurchase(paidPurchase);

    expect(updates).toHaveLength(1);
  });

  test.each([
    ['user-cancelled', { state: 'cancelled' }],
    ['deferred-payment', { productId, state: 'pending' }],
    ['iap-not-available', { state: 'error', code: 'restricted' }],
    ['network-error', { state: 'error', code: 'unreachable' }],
  ])('reports once the error %s that both deliver', async (code, expected) => {
    iap.requestPurchase.mockRejectedValue(createError(code));

    await requestPurchase();
    await emitError(code);

    expect(updates).toEqual([expected]);
  });

  test('reports an error that only the event delivers', async () => {
    await requestPurchase();

    await emitError('user-cancelled');

    expect(updates).toEqual([{ state: 'cancelled' }]);
  });

  test('reports a restricted connection as an update', async () => {
    iap.initConnection.mockResolvedValue(false);

    await requestPurchase();

    expect(updates).toEqual([{ state: 'error', code: 'restricted' }]);
  });

  test('reports a pending purchase and its later approval', async () => {
    await requestPurchase();

    emitPurchase(pendingPurchase);
    emitPurchase(paidPurchase);

    expect(updates.map(({ state }) => state)).toEqual(['pending', 'purchased']);
  });

  test('reports a success that follows an error', async () => {
    await requestPurchase();

    await emitError('service-timeout');
    emitPurchase(paidPurchase);

    expect(updates.map(({ state }) => state)).toEqual(['error', 'purchased']);
  });

  test('reports the queried purchase on already-owned', async () => {
    iap.requestPurchase.mockRejectedValue(createError('already-owned'));
    iap.getAvailablePurchases.mockResolvedValue([paidPurchase]);

    await requestPurchase();

    expect(updates).toEqual([{ productId, state: 'purchased' }]);
  });

  test('reports an error when the query after already-owned fails', async () => {
    iap.requestPurchase.mockRejectedValue(createError('already-owned'));
    iap.getAvailablePurchases.mockRejectedValue(createError('service-error'));

    await requestPurchase();

    expect(updates).toEqual([{ state: 'error', code: 'unreachable' }]);
  });

  test('sends no second request while the payment sheet is open', async () => {
    iap.requestPurchase.mockReturnValue(new Promise(() => {}));

    await requestPurchase();
    await requestPurchase();

    expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('reports the outcome of each successive request', async () => {
    iap.requestPurchase.mockRejectedValue(createError('user-cancelled'));

    await requestPurchase();
    await requestPurchase();

    expect(updates).toEqual([{ state: 'cancelled' }, { state: 'cancelled' }]);
  });
});

describe('subscribeToPurchaseUpdates', () => {
  test('reports a purchase that was requested before this launch', () => {
    emitPurchase(paidPurchase);

    expect(updates).toEqual([{ productId, state: 'purchased' }]);
  });

  test('reports nothing after unsubscribing', () => {
    unsubscribe();

    emitPurchase(paidPurchase);

    expect(updates).toEqual([]);
  });
});

describe('acknowledgePurchase', () => {
  test('finishes the transaction as a non-consumable', async () => {
    iap.getAvailablePurchases
      .mockResolvedValueOnce([paidPurchase])
      .mockResolvedValue([acknowledgedPurchase]);

    await billing.acknowledgePurchase(productId);

    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: paidPurchase,
      isConsumable: false,
    });
  });

  test.each([
    ['a pending purchase', pendingPurchase],
    ['a purchase of another product', { ...paidPurchase, productId: 'other' }],
  ])('does not finish %s', async (_, purchase) => {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);

    await expect(billing.acknowledgePurchase(productId)).rejects.toMatchObject(unreachableError);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  describeOnPlatform('ios', () => {
    test('resolves without an acknowledgement flag', async () => {
      iap.getAvailablePurchases.mockResolvedValue([paidPurchase]);

      await expect(billing.acknowledgePurchase(productId)).resolves.toBeUndefined();
    });
  });

  describeOnPlatform('android', () => {
    test('rejects when finishTransaction resolves without acknowledging', async () => {
      iap.getAvailablePurchases.mockResolvedValue([
        { ...paidPurchase, isAcknowledgedAndroid: false },
      ]);

      await expect(billing.acknowledgePurchase(productId)).rejects.toMatchObject(unreachableError);
    });

    test('does not finish an acknowledged purchase again', async () => {
      iap.getAvailablePurchases.mockResolvedValue([acknowledgedPurchase]);

      await billing.acknowledgePurchase(productId);

      expect(iap.finishTransaction).not.toHaveBeenCalled();
    });
  });
});

describe('queryPurchases', () => {
  test('returns pending and paid purchases without their tokens', async () => {
    iap.getAvailablePurchases.mockResolvedValue([pendingPurchase, paidPurchase]);

    expect(await billing.queryPurchases()).toEqual([
      { productId, state: 'pending' },
      { productId, state: 'purchased' },
    ]);
  });

  test('rejects a failed query instead of returning no purchases', async () => {
    iap.getAvailablePurchases.mockRejectedValue(createError('service-error'));

    await expect(billing.queryPurchases()).rejects.toMatchObject(unreachableError);
  });

  test('omits a purchase in an unknown state', async () => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...paidPurchase, purchaseState: 'unknown' }]);

    expect(await billing.queryPurchases()).toEqual([]);
  });
});

describe('restorePurchases', () => {
  test('rejects when the sign-in prompt is cancelled, so that nothing is revoked', async () => {
    iap.restorePurchases.mockRejectedValue(createError('user-cancelled'));

    await expect(billing.restorePurchases()).rejects.toMatchObject(unreachableError);
  });
});
