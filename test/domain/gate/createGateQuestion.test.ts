import { createGateQuestion } from '../../../src/domain/gate/createGateQuestion';

test('has 3 as its smallest operand', () => {
  expect(createGateQuestion(() => 0)).toEqual({ firstOperand: 3, secondOperand: 3 });
});

test('has 9 as its largest operand', () => {
  expect(createGateQuestion(() => 0.999)).toEqual({ firstOperand: 9, secondOperand: 9 });
});
