/** Runs `action` now and discards its exception or rejection, for calls that have no recovery. */
export function runBestEffort(action: () => void | Promise<void>): void {
  void Promise.allSettled([new Promise((resolve) => resolve(action()))]);
}
