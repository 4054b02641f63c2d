import { createAction, selectAction } from './action';
import type { Action } from './action';
import { getDeviceActions } from './actions/getDeviceActions';
import { getUserActions } from './actions/getUserActions';
import type { Simulation } from './Simulation';

/** The indexes wrap around the actions of the current state, so every step is valid anywhere. */
export interface Step {
  readonly actionIndex: number;
  /** Selects the action's argument, such as a tile or a fault. */
  readonly optionIndex: number;
  /** Selects a second control of the same screen, which is pressed at the same instant. */
  readonly secondActionIndex: number | null;
  readonly delayMs: number;
}

export async function performStep(simulation: Simulation, step: Step): Promise<void> {
  await simulation.performAction(selectStepAction(simulation, step));
  if (step.delayMs > 0) await simulation.waitForDuration(step.delayMs);
}

function selectStepAction(simulation: Simulation, step: Step): Action {
  const userActions = getUserActions(simulation, step.optionIndex);
  const deviceActions = getDeviceActions(simulation, step.optionIndex);
  const action = selectAction([...deviceActions, ...userActions], step.actionIndex);
  if (step.secondActionIndex === null || !userActions.includes(action)) return action;

  const secondAction = selectAction(userActions, step.secondActionIndex);
  return createAction(`${action.name} + ${secondAction.name}`, 1, () => {
    action.run();
    secondAction.run();
  });
}
