export const FULL_UNLOCK_PRODUCT_ID = 'full_unlock';

export interface Entitlement {
  readonly fullUnlock: boolean;
  /** ISO datetime at which the app store last confirmed ownership. No purchase token is stored. */
  readonly verifiedAt: string | null;
  readonly state: 'none' | 'pending' | 'owned';
  /** ISO datetime. Set only while a purchase is started, pending or unacknowledged. */
  readonly transactionOpenedAt: string | null;
}

export const NO_ENTITLEMENT: Entitlement = {
  fullUnlock: false,
  verifiedAt: null,
  state: 'none',
  transactionOpenedAt: null,
};
