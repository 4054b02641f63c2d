export interface Product {
  readonly productId: string;
  /** The localized price, formatted by the app store. */
  readonly displayPrice: string;
}

export interface Purchase {
  readonly productId: string;
  readonly state: 'pending' | 'purchased';
}

/** `restricted`: the device forbids purchases. `unreachable`: any other failure. */
export type BillingErrorCode = 'unreachable' | 'restricted';

export type PurchaseUpdate =
  | Purchase
  | { readonly state: 'cancelled' }
  | { readonly state: 'error'; readonly code: BillingErrorCode };

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing request failed with code "${code}"`, options);
    this.code = code;
  }
}

/** The platform's in-app purchases. It connects on first use, and rejects with `BillingError`. */
export interface BillingService {
  fetchProduct(productId: string): Promise<Product>;
  /** Opens the payment sheet. Every outcome, including a failure, arrives as a `PurchaseUpdate`. */
  requestPurchase(productId: string): void;
  /** Resolves only once the app store has recorded the acknowledgement. Safe to repeat. */
  acknowledgePurchase(productId: string): Promise<void>;
  queryPurchases(): Promise<readonly Purchase[]>;
  /** Synchronizes with the store account, which can prompt for sign-in. Query afterwards. */
  restorePurchases(): Promise<void>;
  /** Does not contact the app store. Returns the function that unsubscribes. */
  subscribeToPurchaseUpdates(listener: (update: PurchaseUpdate) => void): () => void;
}
