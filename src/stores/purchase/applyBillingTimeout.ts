import pTimeout from 'p-timeout';

const BILLING_TIMEOUT_MS = 15_000;

/** Rejects if a connection or query is still pending at the timeout. The payment sheet has none. */
export function applyBillingTimeout<Value>(request: Promise<Value>): Promise<Value> {
  return pTimeout(request, { milliseconds: BILLING_TIMEOUT_MS });
}
