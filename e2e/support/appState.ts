import type { Page } from '@playwright/test';

/** One state of one screen. The screenshots and the accessibility test cover every state. */
export interface AppState {
  /** Unique, in kebab case. It is also the screenshot's file name. */
  readonly name: string;
  /** Selects the minimum control sizes. */
  readonly audience: 'child' | 'adult';
  /** Opens the app and resolves once it shows the state. */
  reach(page: Page): Promise<void>;
  /** Set if the state ends by itself or on a resize. It is then reached again for each size. */
  readonly isTransient?: boolean;
}
