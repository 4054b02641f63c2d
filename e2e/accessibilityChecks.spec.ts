import { expect, test } from '@playwright/test';

import { findContrastFaults } from './support/accessibility/findContrastFaults';
import { findControlFaults } from './support/accessibility/findControlFaults';
import { measureControls } from './support/accessibility/measureControls';
import { measureTexts } from './support/accessibility/measureTexts';

const VIEWPORT = { width: 360, height: 640 };

function createButton(label: string, size: number, top = 0): string {
  const style = `position: fixed; left: 0; top: ${top}px; width: ${size}px; height: ${size}px`;
  return `<button style="${style}">${label}</button>`;
}

const faultyPages = [
  { html: createButton('', 96), fault: 'has no label' },
  { html: createButton('Next', 96).replace('<button', '<p tabindex="0"'), fault: 'has no role' },
  { html: createButton('Back', 71), fault: 'measures 71 dp, under 72' },
  { html: createButton('A, 2 stars', 95), fault: 'measures 95 dp, under 96' },
  { html: createButton('Next', 96, 600), fault: 'is outside the viewport' },
  { html: createButton('Next', 96) + createButton('Back', 72, 90), fault: 'overlaps "Back"' },
  { html: createButton('Next', 72) + createButton('Back', 72, 90), fault: "main action's size" },
];

for (const { html, fault } of faultyPages) {
  test(`the control check reports: ${fault}`, async ({ page }) => {
    await page.setContent(html);

    const faults = findControlFaults(await page.evaluate(measureControls), 'child', VIEWPORT);

    expect(faults).toEqual([expect.stringContaining(fault)]);
  });
}

test('the contrast check separates the two grays on either side of 4.5 to 1', async ({ page }) => {
  await page.setContent(
    '<div style="background: #fff"><p style="color: #767676">dark</p><p style="color: #777">light</p></div>',
  );

  const faults = findContrastFaults(await page.evaluate(measureTexts));

  expect(faults).toEqual(['"light" has a contrast of 4.48, under 4.5']);
});
