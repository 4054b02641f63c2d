/** Allows one async task at a time: starting a task aborts the previous one. */
export class CancellationScope {
  private controller = new AbortController();

  /** Returns the signal of the new task. */
  startTask(): AbortSignal {
    this.cancelTask();
    this.controller = new AbortController();
    return this.controller.signal;
  }

  cancelTask(): void {
    this.controller.abort();
  }
}
