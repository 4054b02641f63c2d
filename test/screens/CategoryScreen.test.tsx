import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { getGridLayout } from '../../src/components/childGrid/getGridLayout';
import { advanceTime } from '../support/app/advanceTime';
import { layOutGrid } from '../support/app/layOutGrid';
import { pressButton } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';

import { buildCategoryProgress } from './buildCategoryProgress';
import { getPointedLabels } from './getPointedLabels';

async function openAlphabet(completedLevelCount: number): Promise<void> {
  await renderApp({ progress: buildCategoryProgress('alphabet', completedLevelCount) });
  await pressButton(/^Alphabet/);
  await layOutGrid();
}

test('locks Q to Z before the purchase', async () => {
  await openAlphabet(0);

  expect(screen.getAllByRole('button', { name: /^[Q-Z], locked$/ })).toHaveLength(10);
});

test('highlights the first unfinished level', async () => {
  await openAlphabet(9);

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('J, 0 stars');
});

test('highlights no level when only locked levels are unfinished', async () => {
  await openAlphabet(16);

  expect(screen.queryByRole('button', { selected: true })).toBeNull();
});

test('scrolls the first unfinished level from the fourth row to the second', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  const { rowHeight } = getGridLayout('bubble', 26, { width: 390, height: 844, isTablet: false });

  await openAlphabet(9);

  expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 2 * rowHeight, animated: false });
});

test('points at the first unfinished level when the child gives no input', async () => {
  await openAlphabet(2);

  await advanceTime(9000);

  expect(getPointedLabels()).toEqual(['C, 0 stars']);
});

test('points at the first level when every playable level is finished', async () => {
  await openAlphabet(16);

  await advanceTime(9000);

  expect(getPointedLabels()).toEqual(['A, 3 stars']);
});

test('does not render the grid again for the idle prompt and its speech', async () => {
  await openAlphabet(2);
  const renderList = jest.spyOn(FlatList.prototype, 'render');

  await advanceTime(9000);

  expect(renderList).not.toHaveBeenCalled();
});

test('returns to Home', async () => {
  await openAlphabet(0);

  await pressButton('Home');

  expect(screen.getByRole('button', { name: 'Let’s play!' })).toBeOnTheScreen();
});
