import { FULL_UNLOCK_PRODUCT_ID } from '../../src/domain/purchase/entitlement';
import { BillingError } from '../../src/services/BillingService';
import type {
  BillingErrorCode,
  BillingService,
  Product,
  Purchase,
  PurchaseUpdate,
} from '../../src/services/BillingService';

import { Emitter } from './Emitter';
import type { FakeConnectivityMonitor } from './FakeConnectivityMonitor';
import { waitForDelay } from './waitForDelay';

export const PAYMENT_SHEET_DURATION_MS = 1000;

/** What the store account holds. */
export type Ownership = 'none' | Purchase['state'];

/** `stalled`: no request ever settles. */
export type StoreAvailability = 'available' | 'stalled' | BillingErrorCode;

/** How the payment sheet ends. `stalled`: it stays open until `emitPurchaseUpdate` is called. */
export type PurchaseOutcome = Purchase['state'] | 'cancelled' | 'stalled' | BillingErrorCode;

export class FakeBillingService implements BillingService {
  ownership: Ownership = 'none';
  isAcknowledged = false;
  storeAvailability: StoreAvailability = 'available';
  purchaseOutcome: PurchaseOutcome = 'purchased';
  responseDelayMs = 0;
  /** The name of each method that contacted the store, in call order. */
  readonly requests: (keyof BillingService)[] = [];
  readonly updateEmitter = new Emitter<PurchaseUpdate>();

  constructor(private readonly connectivity: FakeConnectivityMonitor) {}

  async fetchProduct(productId: string): Promise<Product> {
    await this.contactStore('fetchProduct');
    return { productId, displayPrice: '$4.99' };
  }

  requestPurchase(productId: string): void {
    this.requests.push('requestPurchase');
    const outcome = this.getErrorCode() ?? this.purchaseOutcome;
    if (outcome === 'stalled') return;

    const update = createPurchaseUpdate(productId, outcome);
    setTimeout(() => this.emitPurchaseUpdate(update), PAYMENT_SHEET_DURATION_MS);
  }

  async acknowledgePurchase(): Promise<void> {
    await this.contactStore('acknowledgePurchase');
    this.isAcknowledged = true;
  }

  async queryPurchases(): Promise<readonly Purchase[]> {
    await this.contactStore('queryPurchases');
    if (this.ownership === 'none') return [];
    return [{ productId: FULL_UNLOCK_PRODUCT_ID, state: this.ownership }];
  }

  restorePurchases(): Promise<void> {
    return this.contactStore('restorePurchases');
  }

  subscribeToPurchaseUpdates(listener: (update: PurchaseUpdate) => void): () => void {
    return this.updateEmitter.addListener(listener);
  }

  /** Records `update` in the store account and delivers it to the app, if the app is running. */
  emitPurchaseUpdate(update: PurchaseUpdate): void {
    if (update.state === 'pending' || update.state === 'purchased') this.ownership = update.state;
    this.updateEmitter.emitValue(update);
  }

  /** Completes a pending or stalled purchase, as a parent's Ask to Buy approval does. */
  approvePurchase(): void {
    this.emitPurchaseUpdate({ productId: FULL_UNLOCK_PRODUCT_ID, state: 'purchased' });
  }

  private async contactStore(methodName: keyof BillingService): Promise<void> {
    this.requests.push(methodName);
    if (this.storeAvailability === 'stalled') return new Promise(() => {});

    await waitForDelay(this.responseDelayMs);
    const errorCode = this.getErrorCode();
    if (errorCode !== null) throw new BillingError(errorCode);
  }

  private getErrorCode(): BillingErrorCode | null {
    if (this.storeAvailability === 'restricted') return 'restricted';
    const isReachable = this.connectivity.isConnected && this.storeAvailability !== 'unreachable';
    return isReachable ? null : 'unreachable';
  }
}

function createPurchaseUpdate(
  productId: string,
  outcome: Exclude<PurchaseOutcome, 'stalled'>,
): PurchaseUpdate {
  if (outcome === 'cancelled') return { state: 'cancelled' };
  if (outcome === 'pending' || outcome === 'purchased') return { productId, state: outcome };
  return { state: 'error', code: outcome };
}
