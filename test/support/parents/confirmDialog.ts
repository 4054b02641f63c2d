import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { advanceTime } from '../app/advanceTime';
import { pressButton } from '../app/pressButton';

/** Presses a dialog's confirm button. On iOS it also emits the event that ends the dismissal. */
export async function confirmDialog(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  if (Platform.OS === 'ios') fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  await advanceTime(0);
}
