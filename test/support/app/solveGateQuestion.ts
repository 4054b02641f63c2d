const operandValues: Record<string, number> = {
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
};

const operandPattern = `(${Object.keys(operandValues).join('|')})`;

export const GATE_QUESTION_PATTERN = new RegExp(`${operandPattern} times ${operandPattern}`);

/** Returns the answer to a displayed question such as "seven times four". */
export function solveGateQuestion(questionText: string): number {
  const [, firstWord = '', secondWord = ''] = GATE_QUESTION_PATTERN.exec(questionText) ?? [];
  const firstOperand = operandValues[firstWord];
  const secondOperand = operandValues[secondWord];
  if (firstOperand === undefined || secondOperand === undefined) {
    throw new Error(`questionText "${questionText}" is not a gate question`);
  }
  return firstOperand * secondOperand;
}
