import pTimeout from 'p-timeout';

import { BillingError, type BillingErrorCode } from '../../services/BillingService';

const STORE_TIMEOUT_MS = 15_000;

/** For connecting and queries. The payment sheet has no timeout. */
export function limitToStoreTimeout<Value>(request: Promise<Value>): Promise<Value> {
  return pTimeout(request, { milliseconds: STORE_TIMEOUT_MS });
}

/** A timeout counts as `unreachable`. */
export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'unreachable';
}
