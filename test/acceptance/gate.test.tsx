import { screen } from '@testing-library/react-native';

import { type FakeServices } from '../../dev/fakes/createFakeServices';
import { advanceTime } from '../support/app/advanceTime';
import { failGate, passGate } from '../support/app/passGate';
import { pressButton } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';
import { GATE_QUESTION_PATTERN } from '../support/app/solveGateQuestion';
import { openParentsCorner } from '../support/parents/openParentsCorner';

async function renderGate(buttonName: string | RegExp = 'Grown-ups'): Promise<FakeServices> {
  const services = await renderApp();
  await pressButton(buttonName);
  return services;
}

test('a wrong answer closes the gate and opens no purchase screen', async () => {
  await renderGate(/^Animals/);

  await failGate();

  expect(screen.queryByText(GATE_QUESTION_PATTERN)).toBeNull();
  expect(screen.queryByText('Unlock all 108 levels')).toBeNull();
  expect(screen.getByRole('button', { name: 'Grown-ups' })).toBeOnTheScreen();
});

test('the question is written in words and never spoken', async () => {
  const { speechSynthesizer } = await renderGate();

  await advanceTime(10_000);

  expect(screen.getByText(GATE_QUESTION_PATTERN)).toBeOnTheScreen();
  expect(speechSynthesizer.spokenTexts.join(' ')).not.toMatch(/times/);
});

test('Delete removes the last digit of the answer', async () => {
  await renderGate();
  await pressButton('4');
  await pressButton('0');

  await pressButton('Delete');

  expect(screen.getByLabelText('Your answer: 4')).toBeOnTheScreen();
});

test('Confirm without an answer leaves the gate open', async () => {
  await renderGate();

  await pressButton('Confirm');

  expect(screen.getByText(GATE_QUESTION_PATTERN)).toBeOnTheScreen();
});

test('Close returns to the screen that opened the gate', async () => {
  await renderGate();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Grown-ups' })).toBeOnTheScreen();
});

test('a correct answer opens Parents Corner', async () => {
  await renderGate();

  await passGate();

  expect(screen.getByRole('heading', { name: 'Parents Corner' })).toBeOnTheScreen();
});

test('an answer is not reused after leaving Parents Corner', async () => {
  await renderApp();
  await openParentsCorner('Back');

  await pressButton('Grown-ups');

  expect(screen.getByLabelText('Your answer: empty')).toBeOnTheScreen();
});

test('Purchase asks again from Parents Corner', async () => {
  await renderApp();
  await openParentsCorner('Buy Full Version');

  await passGate();

  expect(screen.getByText('Unlock all 108 levels')).toBeOnTheScreen();
});

describe.each([
  { linkName: 'privacyPolicy', buttonNames: ['About and privacy', 'Read the privacy policy'] },
  { linkName: 'systemSettings', buttonNames: ['Settings', 'Open system settings'] },
])('the link $linkName', ({ linkName, buttonNames }) => {
  test('opens after its own correct answer', async () => {
    const { linkOpener } = await renderApp();
    await openParentsCorner(...buttonNames);

    await passGate();

    expect(linkOpener.openedLinks).toEqual([linkName]);
  });

  test('does not open after a wrong answer', async () => {
    const { linkOpener } = await renderApp();
    await openParentsCorner(...buttonNames);

    await failGate();

    expect(linkOpener.openedLinks).toEqual([]);
  });
});
