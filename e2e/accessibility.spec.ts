import { expect } from '@playwright/test';

import { findContrastFaults } from './support/accessibility/findContrastFaults';
import { findControlFaults } from './support/accessibility/findControlFaults';
import { measureControls } from './support/accessibility/measureControls';
import { measureTexts } from './support/accessibility/measureTexts';
import { loadAppStates } from './support/loadAppStates';
import { waitForInputGuard } from './support/tap';
import { test } from './support/test';

const SMALLEST_PHONE = { width: 360, height: 640 };

// Reduced motion keeps each control at its resting size and position.
test.use({ viewport: SMALLEST_PHONE, contextOptions: { reducedMotion: 'reduce' } });

for (const state of loadAppStates()) {
  test(`${state.name} has usable controls and readable text`, async ({ page }) => {
    await state.reach(page);
    await waitForInputGuard(page);

    const controls = await page.evaluate(measureControls);
    const texts = await page.evaluate(measureTexts);

    expect.soft(findControlFaults(controls, state.audience, SMALLEST_PHONE)).toEqual([]);
    expect.soft(findContrastFaults(texts)).toEqual([]);
  });
}
