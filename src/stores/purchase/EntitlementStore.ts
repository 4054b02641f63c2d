import {
  type Entitlement,
  FULL_UNLOCK_PRODUCT_ID,
  NO_ENTITLEMENT,
} from '../../domain/purchase/entitlement';
import type { BillingService, Purchase, PurchaseUpdate } from '../../services/BillingService';
import { makeStoreObservable } from '../makeStoreObservable';
import type { RecordStore } from '../storage/RecordStore';
import { SINGLETON_ID } from '../storage/storageSchema';

import { applyBillingTimeout } from './applyBillingTimeout';

// A query does not list an Ask to Buy request, and a declined one emits no event. So a transaction
// that no query finds is closed by age.
const TRANSACTION_EXPIRY_MS = 3 * 24 * 60 * 60 * 1000;

/** The cached entitlement. It tracks a started purchase until it is acknowledged. */
export class EntitlementStore {
  private record: Entitlement;
  /** True if an earlier purchase request was unresolved when the latest payment sheet opened. */
  private hasEarlierRequest = false;

  constructor(
    private readonly billing: BillingService,
    private readonly records: RecordStore,
  ) {
    this.record = records.readRecord('entitlement', SINGLETON_ID) ?? NO_ENTITLEMENT;
    makeStoreObservable(this);
  }

  get isOwned(): boolean {
    return this.record.fullUnlock;
  }

  get isPending(): boolean {
    return this.record.state === 'pending';
  }

  /** Call before the payment sheet opens, so that the purchase survives a killed process. */
  openTransaction(): void {
    this.hasEarlierRequest = this.record.transactionOpenedAt !== null;
    this.updateRecord({ transactionOpenedAt: new Date().toISOString() });
  }

  applyPurchaseUpdate(update: PurchaseUpdate): void {
    // An error leaves the transaction open, because the payment may have gone through.
    if (update.state === 'error') return;
    if (update.state === 'cancelled') this.cancelPurchase();
    else if (update.productId === FULL_UNLOCK_PRODUCT_ID) this.applyPurchase(update);
  }

  /** Asks the app store for the purchase and applies it. Finding none revokes nothing. */
  async queryPurchase(): Promise<Purchase | undefined> {
    const allPurchases = await applyBillingTimeout(this.billing.queryPurchases());
    const purchases = allPurchases.filter(({ productId }) => productId === FULL_UNLOCK_PRODUCT_ID);
    const purchase = purchases.find(({ state }) => state === 'purchased') ?? purchases[0];
    if (purchase !== undefined) this.applyPurchase(purchase);
    return purchase;
  }

  /** Runs at launch and on foreground. It contacts the app store only for an open transaction. */
  async resumeOpenTransaction(): Promise<void> {
    if (this.record.transactionOpenedAt === null) return;
    try {
      await this.queryPurchase();
      this.closeTransactionIfExpired();
    } catch {
      // The transaction stays open, so the next launch or foreground retries.
    }
  }

  revokeOwnership(): void {
    this.updateRecord(NO_ENTITLEMENT);
  }

  private applyPurchase({ state }: Purchase): void {
    const now = new Date().toISOString();
    if (state === 'purchased') {
      this.updateRecord({
        fullUnlock: true,
        state: 'owned',
        verifiedAt: now,
        transactionOpenedAt: now,
      });
      void this.acknowledgePurchase();
    } else if (!this.isOwned) {
      this.updateRecord({ state: 'pending', transactionOpenedAt: now });
    }
  }

  private async acknowledgePurchase(): Promise<void> {
    try {
      await this.billing.acknowledgePurchase(FULL_UNLOCK_PRODUCT_ID);
      this.closeTransaction();
    } catch {
      // The transaction stays open, so the next launch or foreground retries.
    }
  }

  private cancelPurchase(): void {
    if (this.isOwned) return;
    // An earlier request can still be approved, so its transaction stays open.
    if (this.isPending || this.hasEarlierRequest) this.updateRecord({ state: 'none' });
    else this.closeTransaction();
  }

  private closeTransactionIfExpired(): void {
    const { transactionOpenedAt } = this.record;
    if (transactionOpenedAt === null) return;
    // The difference is negative after the clock was set back.
    const ageMs = Math.abs(Date.now() - Date.parse(transactionOpenedAt));
    if (ageMs > TRANSACTION_EXPIRY_MS) this.closeTransaction();
  }

  private closeTransaction(): void {
    this.updateRecord({ state: this.isOwned ? 'owned' : 'none', transactionOpenedAt: null });
  }

  private updateRecord(changes: Partial<Entitlement>): void {
    this.record = { ...this.record, ...changes };
    this.records.writeRecord('entitlement', SINGLETON_ID, this.record);
  }
}
