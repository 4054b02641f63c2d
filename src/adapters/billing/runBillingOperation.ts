import { initConnection } from 'expo-iap';

import { BillingError } from '../../services/BillingService';

import { toBillingError } from './toBillingError';

/**
 * Connects to the app store, then runs `operation`. Rejects only with `BillingError`. It connects
 * every time, since Google Play can disconnect without an event and a live connection is reused.
 */
export async function runBillingOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    // iOS resolves to false when purchases are restricted.
    if (!(await initConnection())) throw new BillingError('restricted');
    return await operation();
  } catch (error) {
    throw toBillingError(error);
  }
}
