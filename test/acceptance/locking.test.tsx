import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/advanceTime';
import { pressButton } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';
import { GATE_QUESTION_PATTERN } from '../support/app/solveGateQuestion';
import { openLevel, playLevel } from '../support/levelPlay/playLevel';

test('plays P without the purchase', async () => {
  const { speechSynthesizer } = await renderApp();

  await openLevel('P');
  await screen.findByRole('button', { name: 'Continue' });

  expect(screen.getByRole('img', { name: 'P' })).toBeOnTheScreen();
  expect(speechSynthesizer.spokenTexts).toContain('P');
});

test('asks for a grown-up and opens the gate for Q without the purchase', async () => {
  const { speechSynthesizer } = await renderApp();

  await openLevel('Q');

  expect(speechSynthesizer.spokenTexts.at(-1)).toBe('Ask a grown-up.');
  expect(screen.getByText(GATE_QUESTION_PATTERN)).toBeOnTheScreen();
});

test('asks for a grown-up and opens the gate for a locked category', async () => {
  const { speechSynthesizer } = await renderApp();

  await pressButton('Animals, locked');
  await advanceTime(1000);

  expect(speechSynthesizer.spokenTexts.slice(-2)).toEqual(['Animals', 'Ask a grown-up.']);
  expect(screen.getByText(GATE_QUESTION_PATTERN)).toBeOnTheScreen();
});

test('plays Q with the purchase', async () => {
  await renderApp({ isOwned: true });

  await openLevel('Q');

  expect(screen.getByRole('img', { name: 'Q' })).toBeOnTheScreen();
});

test('returns to the grid, not the gate, after the last free level', async () => {
  const services = await renderApp();
  await openLevel('P');
  await playLevel(services, 'P');

  await pressButton('Next level');

  expect(screen.getByRole('button', { name: 'Q, locked' })).toBeOnTheScreen();
  expect(screen.queryByText(GATE_QUESTION_PATTERN)).not.toBeOnTheScreen();
});
