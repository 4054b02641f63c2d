import { expect, type Locator, type Page } from '@playwright/test';

import { levelPlayStrings } from '../../src/content/strings/levelPlayStrings';
import type { Point } from '../../src/domain/ink/stroke';
import {
  CANVAS_LABEL_PATTERN,
  parseCanvasLabel,
  projectPoints,
} from '../../test/support/levelPlay/canvasGeometry';
import { createTrace, type Ink } from '../../test/support/levelPlay/sampleInk';
import { dragTouch } from '../support/dragTouch';
import { getButton } from '../support/tap';

function getCanvas(page: Page): Locator {
  return page.getByLabel(CANVAS_LABEL_PATTERN);
}

/** Converts the current glyph's units to CSS pixels in the viewport. */
export async function toPagePoints(page: Page, points: readonly Point[]): Promise<Point[]> {
  const box = await getCanvas(page).boundingBox();
  const viewBox = await page.getByTestId('current-glyph').getAttribute('viewBox');
  if (box === null || viewBox === null) throw new Error('The canvas is not visible');
  return projectPoints(points, viewBox, box.width).map(({ x, y }) => ({
    x: box.x + x,
    y: box.y + y,
  }));
}

/** Draws `ink` on the current glyph with one finger. */
export async function drawInk(page: Page, ink: Ink): Promise<void> {
  for (const stroke of ink) await dragTouch(page, await toPagePoints(page, stroke));
}

/** Traces the current glyph and waits for the slide. Resolves to false if it was the last glyph. */
export async function traceGlyph(page: Page): Promise<boolean> {
  const label = (await getCanvas(page).getAttribute('aria-label')) ?? '';
  const hasNextGlyph = await getButton(page, levelPlayStrings.nextGlyph).isVisible();
  await drawInk(page, createTrace(parseCanvasLabel(label).character));
  if (hasNextGlyph) await expect(getCanvas(page)).not.toHaveAttribute('aria-label', label);
  return hasNextGlyph;
}

export async function traceRemainingGlyphs(page: Page): Promise<void> {
  const hasNextGlyph = await traceGlyph(page);
  if (hasNextGlyph) await traceRemainingGlyphs(page);
}
