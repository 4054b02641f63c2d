import { screen } from '@testing-library/react-native';

/** Finds drawn elements, which have no role or label because screen readers skip them. */
export function queryDecorations(
  testId: string | RegExp,
): ReturnType<typeof screen.queryAllByTestId> {
  return screen.queryAllByTestId(testId, { includeHiddenElements: true });
}
