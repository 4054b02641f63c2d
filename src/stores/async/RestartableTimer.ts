/** Holds at most one pending timeout. */
export class RestartableTimer {
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  restart(delayMs: number, onElapsed: () => void): void {
    this.cancel();
    this.timeoutId = setTimeout(onElapsed, delayMs);
  }

  cancel(): void {
    if (this.timeoutId !== undefined) clearTimeout(this.timeoutId);
  }
}
