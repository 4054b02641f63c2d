import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ChildButton } from '../../src/components/ChildButton';

function renderButton({ isPointedAt = false } = {}): jest.Mock {
  const onPress = jest.fn();
  render(
    <ChildButton
      accessibilityLabel="Home"
      icon={HouseIcon}
      isPointedAt={isPointedAt}
      onPress={onPress}
    />,
  );
  return onPress;
}

async function fireTapStates(...states: State[]): Promise<void> {
  await act(async () => {
    fireGestureHandler(
      getByGestureTestId('Home'),
      states.map((state) => ({ state })),
    );
    await jest.runOnlyPendingTimersAsync();
  });
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('calls onPress once for a completed tap', async () => {
  const onPress = renderButton();

  await fireTapStates(State.BEGAN, State.ACTIVE, State.END);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('does not call onPress when a scroll cancels the tap', async () => {
  const onPress = renderButton();

  await fireTapStates(State.BEGAN, State.CANCELLED);

  expect(onPress).not.toHaveBeenCalled();
});

test('calls onPress when a screen reader activates it', () => {
  const onPress = renderButton();

  fireEvent(screen.getByRole('button', { name: 'Home' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('shows the hand while it is pointed at', () => {
  renderButton({ isPointedAt: true });

  expect(screen.getByTestId('pointing-hand')).toBeOnTheScreen();
});

test('shows no hand by default', () => {
  renderButton();

  expect(screen.queryByTestId('pointing-hand')).toBeNull();
});
