import type { GateQuestion } from '../../domain/gate/createGateQuestion';

const digitNames = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

export const gateStrings = {
  title: 'For grown-ups',
  prompt: 'To continue, enter the answer',
  formatQuestion: ({ firstOperand, secondOperand }: GateQuestion): string =>
    `${digitNames[firstOperand]} times ${digitNames[secondOperand]}`,
  formatAnswerLabel: (answerText: string): string => `Your answer: ${answerText || 'empty'}`,
  answerPlaceholder: '?',
  deleteDigit: 'Delete',
  confirm: 'Confirm',
} as const;
