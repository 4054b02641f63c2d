import type * as Iap from 'expo-iap';

import type { Purchase } from '../../services/BillingService';

/** Keeps the pending and purchased entries, without their purchase tokens. */
export function toPurchases(storePurchases: readonly Iap.Purchase[]): Purchase[] {
  return storePurchases.flatMap(({ productId, purchaseState }) =>
    purchaseState === 'unknown' ? [] : [{ productId, state: purchaseState }],
  );
}
