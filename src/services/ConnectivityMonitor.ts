/** Reads the operating system's connection state. It sends no request. */
export interface ConnectivityMonitor {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
