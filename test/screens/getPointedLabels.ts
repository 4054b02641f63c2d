import { screen, within } from '@testing-library/react-native';

/** Returns the label of each button that shows the pointing hand. */
export function getPointedLabels(): string[] {
  return screen
    .getAllByRole('button')
    .filter((button) => within(button).queryByTestId('pointing-hand') !== null)
    .map((button) => button.props['aria-label']);
}
