import { FULL_UNLOCK_PRODUCT_ID } from '../../domain/purchase/entitlement';
import type {
  BillingErrorCode,
  BillingService,
  PurchaseUpdate,
} from '../../services/BillingService';
import { CancellationScope } from '../async/CancellationScope';
import { makeStoreObservable } from '../makeStoreObservable';

import { applyBillingTimeout } from './applyBillingTimeout';
import type { EntitlementStore } from './EntitlementStore';
import { getBillingErrorCode } from './getBillingErrorCode';

type RequestStatus = 'loading' | 'ready' | 'buying' | 'cancelled' | BillingErrorCode;

export type PurchaseStatus = RequestStatus | 'pending' | 'owned';

/** The state of the Purchase screen. */
export class PurchaseStore {
  displayPrice: string | null = null;
  private requestStatus: RequestStatus = 'loading';
  private readonly loadScope = new CancellationScope();

  constructor(
    private readonly billing: BillingService,
    private readonly entitlement: EntitlementStore,
  ) {
    makeStoreObservable(this);
  }

  get status(): PurchaseStatus {
    if (this.entitlement.isOwned) return 'owned';
    if (this.entitlement.isPending && this.requestStatus === 'ready') return 'pending';
    return this.requestStatus;
  }

  /** Also true while a purchase is pending, since a declined request is never reported. */
  get canBuy(): boolean {
    return this.displayPrice !== null && this.status !== 'buying' && this.status !== 'owned';
  }

  /** Loads the price. Also applies an existing purchase, so that nobody is asked to pay twice. */
  async loadProduct(): Promise<void> {
    const signal = this.loadScope.startTask();
    this.displayPrice = null;
    this.requestStatus = 'loading';
    try {
      const [product] = await Promise.all([
        applyBillingTimeout(this.billing.fetchProduct(FULL_UNLOCK_PRODUCT_ID)),
        this.entitlement.queryPurchase(),
      ]);
      if (!signal.aborted) this.finishLoading('ready', product.displayPrice);
    } catch (error) {
      if (!signal.aborted) this.finishLoading(getBillingErrorCode(error), null);
    }
  }

  buyFullUnlock(): void {
    if (!this.canBuy) return;
    this.requestStatus = 'buying';
    this.entitlement.openTransaction();
    this.billing.requestPurchase(FULL_UNLOCK_PRODUCT_ID);
  }

  applyPurchaseUpdate(update: PurchaseUpdate): void {
    this.entitlement.applyPurchaseUpdate(update);
    if (this.requestStatus !== 'buying') return;
    if (update.state === 'error') this.requestStatus = update.code;
    else this.requestStatus = update.state === 'cancelled' ? 'cancelled' : 'ready';
  }

  private finishLoading(requestStatus: RequestStatus, displayPrice: string | null): void {
    this.requestStatus = requestStatus;
    this.displayPrice = displayPrice;
  }
}
