import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmationDialog } from '../../../src/components/adult/ConfirmationDialog';

test.each(['requestClose', 'accessibilityEscape'])('the system event %s cancels', (eventName) => {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<ConfirmationDialog title="Delete?" message="" confirmLabel="Delete" {...callbacks} />);

  fireEvent(screen.getByRole('heading', { name: 'Delete?' }), eventName);

  expect(callbacks.onCancel).toHaveBeenCalledTimes(1);
  expect(callbacks.onConfirm).not.toHaveBeenCalled();
});
