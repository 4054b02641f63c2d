/** The subscribers to one event. */
export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  /** Returns the function that unsubscribes. */
  addListener(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitValue(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
