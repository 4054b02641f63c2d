import { ErrorCode } from 'expo-iap';

import { BillingError } from '../../services/BillingService';
import { getErrorCode } from '../getErrorCode';

export function toBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  // Android's `billing-unavailable` is not a restriction: a declined card causes it too.
  const isRestricted = getErrorCode(error) === ErrorCode.IapNotAvailable;
  return new BillingError(isRestricted ? 'restricted' : 'unreachable', { cause: error });
}
