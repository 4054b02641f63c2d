import { BillingError, type BillingErrorCode } from '../../services/BillingService';

/** Returns `unreachable` for any `error` other than a `BillingError`, such as a timeout. */
export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'unreachable';
}
