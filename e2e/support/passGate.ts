import type { Page } from '@playwright/test';

import { GATE_QUESTION_PATTERN, solveGateQuestion } from '../../test/support/app/solveGateQuestion';

import { getButton, waitForInputGuard } from './tap';

/** Reads the open gate's question and confirms the correct answer. */
export async function passGate(page: Page): Promise<void> {
  const answer = solveGateQuestion(await page.getByText(GATE_QUESTION_PATTERN).innerText());
  await waitForInputGuard(page);
  for (const digit of String(answer)) await getButton(page, digit).tap();
  await getButton(page, /^confirm/i).tap();
}
