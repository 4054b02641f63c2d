import { expect, type Page } from '@playwright/test';

import { childStrings } from '../../src/content/strings/childStrings';
import type { DeviceOptions } from '../../test/support/app/createDevice';

import type { AppState } from './appState';
import { openApp } from './openApp';
import { passGate } from './passGate';
import { tapButton } from './tap';

/** The name of a button to tap, or any other action. */
export type Step = string | RegExp | ((page: Page) => Promise<void>);

export const parentsCornerSteps: readonly Step[] = [childStrings.grownUps, passGate];

interface AdultStateDefinition {
  readonly name: string;
  readonly options?: DeviceOptions;
  readonly steps?: readonly Step[];
  /** Text that proves the state. It is scrolled into view. */
  readonly expectedText: string | RegExp;
  readonly isTransient?: boolean;
}

/** Each state is reached from Home by `sharedSteps`, followed by its own steps. */
export function createAdultStates(
  sharedSteps: readonly Step[],
  definitions: readonly AdultStateDefinition[],
): AppState[] {
  return definitions.map(({ name, options, steps = [], expectedText, isTransient }) => ({
    name,
    audience: 'adult',
    isTransient,
    async reach(page) {
      await openApp(page, options);
      for (const step of [...sharedSteps, ...steps]) {
        await (typeof step === 'function' ? step(page) : tapButton(page, step));
      }
      const text = page.getByText(expectedText, { exact: true }).filter({ visible: true }).last();
      await expect(text).toBeVisible();
      await text.scrollIntoViewIfNeeded();
    },
  }));
}
