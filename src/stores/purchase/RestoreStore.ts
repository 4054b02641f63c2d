import { runInAction } from 'mobx';
import pTimeout from 'p-timeout';

import type { BillingErrorCode, BillingService, Purchase } from '../../services/BillingService';
import { makeStoreObservable } from '../makeStoreObservable';

import type { EntitlementStore } from './EntitlementStore';
import { getBillingErrorCode } from './getBillingErrorCode';

/** Long enough for an adult to answer the app store's sign-in prompt. */
const ACCOUNT_SYNC_TIMEOUT_MS = 120_000;

export type RestoreStatus =
  'idle' | 'restoring' | 'restored' | 'pending' | 'nothingToRestore' | BillingErrorCode;

/** The state of Restore Purchase, in Parents Corner and on the Purchase screen. */
export class RestoreStore {
  status: RestoreStatus = 'idle';

  constructor(
    private readonly billing: BillingService,
    private readonly entitlement: EntitlementStore,
  ) {
    makeStoreObservable(this);
  }

  async restorePurchase(): Promise<void> {
    if (this.status === 'restoring') return;
    this.status = 'restoring';
    const status = await this.reconcileOwnership().catch(getBillingErrorCode);
    runInAction(() => (this.status = status));
  }

  dismissResult(): void {
    if (this.status !== 'restoring') this.status = 'idle';
  }

  private async reconcileOwnership(): Promise<RestoreStatus> {
    const wasOwned = this.entitlement.isOwned;
    // The plain query goes first, because it needs no sign-in.
    const purchase =
      (await this.entitlement.queryPurchase()) ?? (await this.queryAfterAccountSync());
    if (purchase !== undefined) return purchase.state === 'purchased' ? 'restored' : 'pending';

    // A refund emits no event, so a successful restore that finds nothing is its only sign.
    if (wasOwned) this.entitlement.revokeOwnership();
    return 'nothingToRestore';
  }

  private async queryAfterAccountSync(): Promise<Purchase | undefined> {
    await pTimeout(this.billing.restorePurchases(), { milliseconds: ACCOUNT_SYNC_TIMEOUT_MS });
    return this.entitlement.queryPurchase();
  }
}
