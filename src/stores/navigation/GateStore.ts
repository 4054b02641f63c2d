import { createGateQuestion } from '../../domain/gate/createGateQuestion';
import { makeStoreObservable } from '../makeStoreObservable';

import type { RouteStack } from './RouteStack';

const MAX_ANSWER_LENGTH = 2;

/** One opening of the parental gate. Any answer closes it, and a correct one calls `onPass`. */
export class GateStore {
  readonly question = createGateQuestion(Math.random);
  answerText = '';

  constructor(
    private readonly routeStack: RouteStack,
    private readonly onPass: () => void,
  ) {
    makeStoreObservable(this);
  }

  private get isOpen(): boolean {
    const route = this.routeStack.currentRoute;
    return route?.name === 'Gate' && route.gate === this;
  }

  enterDigit(digit: number): void {
    if (this.answerText.length < MAX_ANSWER_LENGTH) this.answerText += String(digit);
  }

  deleteDigit(): void {
    this.answerText = this.answerText.slice(0, -1);
  }

  submitAnswer(): void {
    if (!this.isOpen || this.answerText === '') return;
    this.routeStack.popRoute();
    const { firstOperand, secondOperand } = this.question;
    if (Number(this.answerText) === firstOperand * secondOperand) this.onPass();
  }
}
