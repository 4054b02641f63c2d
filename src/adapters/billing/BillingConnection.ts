import { initConnection } from 'expo-iap';

import { toBillingError } from './toBillingError';
import { BillingError } from '../../services/BillingService';

/** Connects to the app store on first use, and again after any failure. */
export class BillingConnection {
  private isConnected = false;

  /** Runs `operation` once connected. Rejects only with `BillingError`. */
  async runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      // iOS resolves to false when purchases are restricted.
      this.isConnected ||= await initConnection();
      if (!this.isConnected) throw new BillingError('restricted');
      return await operation();
    } catch (error) {
      this.isConnected = false;
      throw toBillingError(error);
    }
  }
}
