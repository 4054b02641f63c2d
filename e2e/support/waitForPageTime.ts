import type { Page } from '@playwright/test';

/** Waits on the page's own timer queue, so that the app's earlier timers fire first under load. */
export async function waitForPageTime(page: Page, durationMs: number): Promise<void> {
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    durationMs,
  );
}
