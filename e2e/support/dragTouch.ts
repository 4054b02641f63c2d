import type { Page } from '@playwright/test';

import { waitForPageTime } from './waitForPageTime';

/** A position in CSS pixels from the top left corner of the viewport. */
interface ViewportPoint {
  readonly x: number;
  readonly y: number;
}

/** Touches the first of `points`, rests there for `holdMs`, moves through the others and lifts. */
export async function dragTouch(
  page: Page,
  points: readonly ViewportPoint[],
  { holdMs } = { holdMs: 0 },
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, { x, y }] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
    if (index === 0) await waitForPageTime(page, holdMs);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
