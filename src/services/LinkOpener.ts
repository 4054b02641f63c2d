/** Destinations outside the app. Each method rejects if its destination cannot be opened. */
export interface LinkOpener {
  openPrivacyPolicy(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
