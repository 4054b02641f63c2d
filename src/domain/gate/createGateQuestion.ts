const MIN_OPERAND = 3;
const MAX_OPERAND = 9;

export interface GateQuestion {
  readonly firstOperand: number;
  readonly secondOperand: number;
}

/** `getRandom` returns a number from 0 up to but excluding 1, like `Math.random`. */
export function createGateQuestion(getRandom: () => number): GateQuestion {
  const createOperand = (): number =>
    MIN_OPERAND + Math.floor(getRandom() * (MAX_OPERAND - MIN_OPERAND + 1));
  return { firstOperand: createOperand(), secondOperand: createOperand() };
}
