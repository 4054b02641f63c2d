/** Something that a user or the device can do in the current state. */
export interface Action {
  readonly name: string;
  /** The relative probability of being selected. */
  readonly weight: number;
  readonly run: () => unknown;
}

export function createAction(name: string, weight: number, run: () => unknown): Action {
  return { name, weight, run };
}

export function selectOption<const Option>(options: readonly Option[], index: number): Option {
  const option = options[index % options.length];
  if (option === undefined) throw new RangeError('options is empty');
  return option;
}

export function selectAction(actions: readonly Action[], index: number): Action {
  const weightedActions = actions.flatMap((action) => Array<Action>(action.weight).fill(action));
  return selectOption(weightedActions, index);
}
