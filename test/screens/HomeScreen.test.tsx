import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/advanceTime';
import { renderApp } from '../support/app/renderApp';

import { buildCategoryProgress } from './buildCategoryProgress';
import { getPointedLabels } from './getPointedLabels';

test('locks the six paid categories', async () => {
  await renderApp();

  expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(6);
});

test('totals the stars of a category on its tile', async () => {
  await renderApp({ progress: { 'alphabet-a': { stars: 3 }, 'alphabet-b': { stars: 2 } } });

  expect(screen.getByRole('button', { name: 'Alphabet, 5 stars' })).toBeOnTheScreen();
});

test('marks a finished category', async () => {
  await renderApp({ isOwned: true, progress: buildCategoryProgress('colors') });

  expect(screen.getByRole('button', { name: /finished$/ })).toHaveTextContent(/Colors/);
});

test('has no My Words tile without a list', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: /^My Words/ })).toBeNull();
});

test('points at the play button when the child gives no input', async () => {
  await renderApp();

  await advanceTime(9000);

  expect(getPointedLabels()).toEqual(['Let’s play!']);
});
