/** Resolves after `delayMs`, or as soon as `signal` aborts. A `delayMs` of 0 starts no timer. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  if (delayMs === 0 || signal?.aborted) return Promise.resolve();

  return new Promise((resolve) => {
    const finishDelay = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishDelay);
      resolve();
    };
    const timer = setTimeout(finishDelay, delayMs);
    signal?.addEventListener('abort', finishDelay);
  });
}
