import pTimeout from 'p-timeout';

/** The timeout for a native call that only reads device state. */
export const STATUS_TIMEOUT_MS = 3000;

/** Resolves to `fallback` if `promise` rejects or is still pending after `timeoutMs`. */
export function resolveOrFallback<Value, const Fallback>(
  promise: Promise<Value>,
  timeoutMs: number,
  fallback: Fallback,
): Promise<Value | Fallback> {
  return pTimeout(promise, { milliseconds: timeoutMs }).catch(() => fallback);
}
