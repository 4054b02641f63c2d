import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ConfirmationDialog } from '../../../src/components/adult/ConfirmationDialog';

function renderDialog() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<ConfirmationDialog title="Delete?" message="" confirmLabel="Delete" {...callbacks} />);
  return callbacks;
}

test.each(['requestClose', 'accessibilityEscape'])('the system event %s cancels', (eventName) => {
  const { onCancel, onConfirm } = renderDialog();

  fireEvent(screen.getByRole('heading', { name: 'Delete?' }), eventName);

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('only iOS delays the confirmation until the modal is dismissed', () => {
  const { onConfirm } = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('a dismissal without a press does not confirm', () => {
  const { onConfirm } = renderDialog();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

  expect(onConfirm).not.toHaveBeenCalled();
});
