import { screen } from '@testing-library/react-native';

import * as gridLayout from '../../src/components/childGrid/getGridLayout';
import { advanceTime } from '../support/app/advanceTime';
import { pressButton } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';

import { getPointedLabels } from './getPointedLabels';

async function openFailingScreen(): Promise<void> {
  await renderApp();
  jest.spyOn(gridLayout, 'getGridLayout').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  // React logs each error that a boundary catches.
  const logError = jest.mocked(console.error).mockImplementation(() => {});
  await pressButton(/^Alphabet/);
  logError.mockClear();
}

test('replaces a screen that throws on its first render', async () => {
  await openFailingScreen();

  expect(screen.getByRole('alert')).toHaveTextContent('Oops, I dropped my crayons!');
});

test('leads Home', async () => {
  await openFailingScreen();

  await pressButton('Home');

  expect(screen.getByRole('button', { name: 'Let’s play!' })).toBeOnTheScreen();
});

test('points at Home when the child gives no input', async () => {
  await openFailingScreen();

  await advanceTime(9000);

  expect(getPointedLabels()).toEqual(['Home']);
});
