export interface AppLifecycle {
  hideSplashScreen(): void;
  /**
   * Reports false on an app switch or a call, and true on return. Returns the function that
   * unsubscribes.
   */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}
