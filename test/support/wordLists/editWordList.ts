import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { advanceTime } from '../app/advanceTime';
import type { DeviceOptions } from '../app/createDevice';
import { pressButton } from '../app/pressButton';
import { renderApp } from '../app/renderApp';
import { openParentsCorner } from '../parents/openParentsCorner';

export async function openWordLists(options?: DeviceOptions): Promise<FakeServices> {
  const services = await renderApp(options);
  await openParentsCorner('My Word Lists');
  return services;
}

export async function openNewList(options?: DeviceOptions): Promise<FakeServices> {
  const services = await openWordLists(options);
  await pressButton('New word list');
  return services;
}

/** Opens the editor on a stored list named "Family". */
export async function openStoredList(
  words: string[],
  options?: DeviceOptions,
): Promise<FakeServices> {
  const services = await openWordLists({ wordLists: [{ name: 'Family', words }], ...options });
  await pressButton('Edit Family');
  return services;
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function pressReturn(label: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(0);
}

/** Returns the text of each rendered word field. */
export function getRowTexts(): string[] {
  return screen.getAllByLabelText(/^Word \d+$/).map((field) => field.props.value);
}
