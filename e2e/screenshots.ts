import path from 'node:path';

import { loadAppStates } from './support/loadAppStates';
import { test } from './support/test';
import { waitForPageTime } from './support/waitForPageTime';

const ENTRANCE_ANIMATION_MS = 1200;
const RESIZE_LAYOUT_MS = 600;

const outputDirectory = path.join(__dirname, '../screenshots');

const devices = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 0, bottom: 0 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
];

for (const state of loadAppStates()) {
  test(state.name, async ({ page, context }) => {
    const session = await context.newCDPSession(page);

    for (const [index, { width, height, insets }] of devices.entries()) {
      await page.setViewportSize({ width, height });
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      const shouldReach = index === 0 || state.isTransient;
      if (shouldReach) await state.reach(page);
      await waitForPageTime(page, shouldReach ? ENTRANCE_ANIMATION_MS : RESIZE_LAYOUT_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${width}x${height}`, `${state.name}.png`),
      });
    }
  });
}
