import { screen } from '@testing-library/react-native';

import { pressButton } from './pressButton';
import { GATE_QUESTION_PATTERN, solveGateQuestion } from './solveGateQuestion';

/** Reads the open gate's question and confirms the correct answer. */
export async function passGate(): Promise<void> {
  await confirmAnswer(await getCorrectAnswer());
}

export async function failGate(): Promise<void> {
  await confirmAnswer((await getCorrectAnswer()) + 1);
}

async function getCorrectAnswer(): Promise<number> {
  const question = await screen.findByText(GATE_QUESTION_PATTERN);
  return solveGateQuestion(question.children.join(''));
}

async function confirmAnswer(answer: number): Promise<void> {
  for (const digit of String(answer)) await pressButton(digit);
  await pressButton(/^confirm/i);
}
