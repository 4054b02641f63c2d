import { fireEvent, screen } from '@testing-library/react-native';

import { INPUT_GUARD_MS } from '../../../src/stores/guidance/InputGuardStore';

import { advanceTime } from './advanceTime';

type Control = ReturnType<typeof screen.getByRole>;

/** Presses `control` without waiting. A child's button is activated as by a screen reader. */
export async function pressControl(control: Control): Promise<void> {
  const actions: { name: string }[] = control.props.accessibilityActions ?? [];
  if (actions.some(({ name }) => name === 'activate')) {
    // A child's button takes touches through a native gesture, which Jest cannot hit-test.
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  } else {
    fireEvent.press(control);
  }
  await advanceTime(0);
}

/** Waits for the button and for the input guard, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await screen.findByRole('button', { name });
  await advanceTime(INPUT_GUARD_MS);
  await pressControl(screen.getByRole('button', { name }));
}
