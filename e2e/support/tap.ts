import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import { INPUT_GUARD_MS } from '../../src/stores/guidance/InputGuardStore';

import { waitForPageTime } from './waitForPageTime';

const RENDER_DELAY_MS = 100;

/** A new screen or stage ignores touches until the guard's timer has fired and React has rendered. */
export async function waitForInputGuard(page: Page): Promise<void> {
  await waitForPageTime(page, INPUT_GUARD_MS);
  await waitForPageTime(page, RENDER_DELAY_MS);
}

/** A string `name` must equal the whole accessibility label. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Waits for the button and for the input guard, then touches its center. */
export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  const button = getButton(page, name);
  await expect(button).toBeVisible();
  await expect(button).toBeEnabled();
  await waitForInputGuard(page);
  // Without `force`, Playwright waits for the button to stop moving, and some pulse forever.
  await button.tap({ force: true });
}
