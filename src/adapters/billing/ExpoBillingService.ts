import * as Iap from 'expo-iap';

import type {
  BillingService,
  Product,
  Purchase,
  PurchaseUpdate,
} from '../../services/BillingService';
import { getErrorCode } from '../getErrorCode';

import { finishPaidPurchase } from './finishPaidPurchase';
import { runBillingOperation } from './runBillingOperation';
import { toBillingError } from './toBillingError';
import { toPurchases } from './toPurchases';

interface PurchaseRequest {
  readonly productId: string;
  /** The latest update since the request began. */
  outcome?: PurchaseUpdate;
}

export class ExpoBillingService implements BillingService {
  private readonly listeners = new Set<(update: PurchaseUpdate) => void>();
  private latestRequest: PurchaseRequest | undefined;
  private isPaymentSheetOpen = false;

  // An outcome can arrive as an event, from requestPurchase's promise, or both in either order.
  constructor() {
    Iap.purchaseUpdatedListener((purchase) => this.publishPurchases([purchase]));
    Iap.purchaseErrorListener((error) => void this.publishError(error));
  }

  fetchProduct(productId: string): Promise<Product> {
    return runBillingOperation(async () => {
      const products = await Iap.fetchProducts({ skus: [productId], type: 'in-app' });
      // An unknown product is absent on iOS and has an empty price on Android.
      const displayPrice = products?.[0]?.displayPrice ?? '';
      if (displayPrice === '') throw new Error(`The app store has no product "${productId}"`);
      return { productId, displayPrice };
    });
  }

  requestPurchase(productId: string): void {
    this.latestRequest = { productId };
    runBillingOperation(() => this.openPaymentSheet(productId)).catch((error: unknown) =>
      this.publishError(error),
    );
  }

  acknowledgePurchase(productId: string): Promise<void> {
    return runBillingOperation(() => finishPaidPurchase(productId));
  }

  async queryPurchases(): Promise<readonly Purchase[]> {
    return toPurchases(await runBillingOperation(() => Iap.getAvailablePurchases()));
  }

  restorePurchases(): Promise<void> {
    return runBillingOperation(() => Iap.restorePurchases());
  }

  subscribeToPurchaseUpdates(listener: (update: PurchaseUpdate) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async openPaymentSheet(sku: string): Promise<void> {
    // On Android a second request would reject the first.
    if (this.isPaymentSheetOpen) return;
    this.isPaymentSheetOpen = true;
    try {
      const result = await Iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku }, google: { skus: [sku] } },
      });
      this.publishPurchases([result ?? []].flat());
    } catch (error) {
      await this.publishError(error);
    } finally {
      this.isPaymentSheetOpen = false;
    }
  }

  private publishPurchases(storePurchases: readonly Iap.Purchase[]): void {
    for (const purchase of toPurchases(storePurchases)) {
      const isDuplicate = this.latestRequest?.outcome?.state === purchase.state;
      if (!isDuplicate) this.publishUpdate(purchase);
    }
  }

  /** Reports only a request's first outcome. A failed iOS product fetch also emits an error. */
  private async publishError(error: unknown): Promise<void> {
    const request = this.latestRequest;
    if (request === undefined) return;
    const update = await this.interpretError(request.productId, error);
    if (request.outcome === undefined) this.publishUpdate(update);
  }

  private async interpretError(productId: string, error: unknown): Promise<PurchaseUpdate> {
    const failure: PurchaseUpdate = { state: 'error', code: toBillingError(error).code };
    switch (getErrorCode(error)) {
      case Iap.ErrorCode.UserCancelled:
        return { state: 'cancelled' };
      case Iap.ErrorCode.DeferredPayment:
        return { productId, state: 'pending' };
      case Iap.ErrorCode.AlreadyOwned: {
        const purchases = await this.queryPurchases().catch(() => []);
        return purchases.find((purchase) => purchase.productId === productId) ?? failure;
      }
      default:
        return failure;
    }
  }

  private publishUpdate(update: PurchaseUpdate): void {
    if (this.latestRequest !== undefined) this.latestRequest.outcome = update;
    for (const listener of this.listeners) listener(update);
  }
}
