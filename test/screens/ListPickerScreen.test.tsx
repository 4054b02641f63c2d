import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/advanceTime';
import { pressButton } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';

import { getPointedLabels } from './getPointedLabels';

const wordLists = [
  { name: 'Family', words: ['Mia'] },
  { name: 'Pets', words: ['Rex'] },
];

test('opens the words of the picked list', async () => {
  await renderApp({ wordLists });
  await pressButton(/^My Words/);

  await pressButton(/^Pets/);

  expect(screen.getByRole('button', { name: 'Rex, 0 stars' })).toBeOnTheScreen();
});

test('goes back from a list to the picker', async () => {
  await renderApp({ wordLists });
  await pressButton(/^My Words/);
  await pressButton(/^Pets/);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'My Words' })).toBeOnTheScreen();
});

test('points at the first unfinished list when the child gives no input', async () => {
  await renderApp({ wordLists, progress: { 'list-family-mia': {} } });
  await pressButton(/^My Words/);

  await advanceTime(9000);

  expect(getPointedLabels()).toEqual(['Pets, 0 stars']);
});

test('mounts only the first rows of 50 lists', async () => {
  await renderApp({
    wordLists: Array.from({ length: 50 }, (_, index) => ({
      name: `Week ${index}`,
      words: ['sun'],
    })),
  });

  await pressButton(/^My Words/);

  expect(screen.getAllByRole('button', { name: /^Week/ }).length).toBeLessThan(25);
});
