import type { ViewportSize } from '@playwright/test';

import { childStrings } from '../../../src/content/strings/childStrings';
import type { AppState } from '../appState';

import type { Bounds, ControlMeasurement } from './measureControls';

// The required sizes in dp. They repeat the theme's values, so that a change there fails the test.
const MIN_ADULT_SIZE = 48;
const MIN_CHILD_SIZE = 72;
const MIN_MAIN_ACTION_SIZE = 96;

/** Absorbs subpixel rounding. */
const TOLERANCE = 0.5;

const GRID_ITEM_LABEL = /, (\d+ stars?|locked)/;

/** Describes each way in which `controls` miss the requirements for touch targets. */
export function findControlFaults(
  controls: readonly ControlMeasurement[],
  audience: AppState['audience'],
  viewport: ViewportSize,
): string[] {
  const faults: string[] = [];
  for (const [index, control] of controls.entries()) {
    const { label, bounds } = control;
    const name = `"${label}" at (${Math.round(bounds.left)}, ${Math.round(bounds.top)})`;
    const minSize = getMinSize(label, audience);

    if (label === '') faults.push(`${name} has no label`);
    if (!control.hasRole) faults.push(`${name} has no role`);
    if (getShorterSide(bounds) < minSize - TOLERANCE) {
      faults.push(`${name} measures ${Math.round(getShorterSide(bounds))} dp, under ${minSize}`);
    }
    if (audience === 'child' && isOutsideViewport(control, viewport)) {
      faults.push(`${name} is outside the viewport`);
    }
    for (const other of controls.slice(index + 1)) {
      if (hasOverlap(control.visibleBounds, other.visibleBounds)) {
        faults.push(`${name} overlaps "${other.label}"`);
      }
    }
  }
  if (audience === 'child' && lacksMainAction(controls)) {
    faults.push(`No control has the main action's size of ${MIN_MAIN_ACTION_SIZE} dp`);
  }
  return faults;
}

function getMinSize(label: string, audience: AppState['audience']): number {
  if (audience === 'adult' || label === childStrings.grownUps) return MIN_ADULT_SIZE;
  return GRID_ITEM_LABEL.test(label) ? MIN_MAIN_ACTION_SIZE : MIN_CHILD_SIZE;
}

/** A screen that only waits has at most one control, which leaves it, and so no main action. */
function lacksMainAction(controls: readonly ControlMeasurement[]): boolean {
  const maxSize = Math.max(...controls.map(({ bounds }) => getShorterSide(bounds)));
  return controls.length > 1 && maxSize < MIN_MAIN_ACTION_SIZE - TOLERANCE;
}

function getShorterSide({ left, top, right, bottom }: Bounds): number {
  return Math.min(right - left, bottom - top);
}

function isOutsideViewport(control: ControlMeasurement, { width, height }: ViewportSize): boolean {
  const { left, top, right, bottom } = control.bounds;
  if (left < -TOLERANCE || right > width + TOLERANCE) return true;
  const isScrollingGridItem = control.isInScrollContainer && GRID_ITEM_LABEL.test(control.label);
  return !isScrollingGridItem && (top < -TOLERANCE || bottom > height + TOLERANCE);
}

function hasOverlap(first: Bounds, second: Bounds): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > TOLERANCE && height > TOLERANCE;
}
