import { act, screen } from '@testing-library/react-native';

import { type FakeServices } from '../../dev/fakes/createFakeServices';
import { advanceTime } from '../support/app/advanceTime';
import { type DeviceOptions } from '../support/app/createDevice';
import { layOutGrid } from '../support/app/layOutGrid';
import { passGate } from '../support/app/passGate';
import { pressButton } from '../support/app/pressButton';
import { renderApp, restartApp } from '../support/app/renderApp';

const BUY = 'Buy for $4.99';
const STORE_ERROR = 'Could not reach the store, try later';
const SUCCESS = 'Everything is unlocked!';

async function renderPurchase(options?: DeviceOptions): Promise<FakeServices> {
  const services = await renderApp(options);
  await pressButton(/^Animals/);
  await passGate();
  return services;
}

async function expectEverythingUnlocked(): Promise<void> {
  expect(screen.getAllByRole('button', { name: /^\w+, 0 stars$/ })).toHaveLength(7);
  await pressButton(/^Alphabet/);
  await layOutGrid();
  expect(screen.getAllByRole('button', { name: /^[Q-Z], 0 stars$/ })).toHaveLength(10);
}

describe('a successful purchase', () => {
  test('unlocks all 7 categories and the levels Q to Z', async () => {
    await renderPurchase();

    await pressButton(BUY);
    await pressButton('Start playing');

    await expectEverythingUnlocked();
  });

  test('stays unlocked in airplane mode after a restart', async () => {
    const services = await renderPurchase();
    await pressButton(BUY);
    await screen.findByText(SUCCESS);

    act(() => services.connectivity.setOnline(false));
    await restartApp(services);

    await expectEverythingUnlocked();
  });

  test('is granted even if it completes after the screen has closed', async () => {
    const { billing } = await renderPurchase({ purchaseOutcome: 'stalled' });
    await pressButton(BUY);
    await pressButton('Close');

    await act(async () => billing.approvePurchase());

    await expectEverythingUnlocked();
  });
});

describe('before buying', () => {
  test('the main button is busy while the price loads', async () => {
    await renderPurchase({ storeAvailability: 'stalled' });

    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();
  });

  test('a store that is silent for 15 s shows the store error', async () => {
    await renderPurchase({ storeAvailability: 'stalled' });

    await advanceTime(15_000);

    expect(screen.getByText(STORE_ERROR)).toBeOnTheScreen();
  });

  test('Try again loads the price once the store is reachable', async () => {
    const { billing } = await renderPurchase({ storeAvailability: 'unreachable' });
    billing.storeAvailability = 'available';

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
  });

  test('Try again removes the error of an earlier restore', async () => {
    const { billing } = await renderPurchase({ storeAvailability: 'unreachable' });
    await pressButton('Restore Purchase');
    billing.storeAvailability = 'available';

    await pressButton('Try again');

    expect(screen.queryByText(STORE_ERROR)).toBeNull();
  });

  test('a device that restricts purchases says so', async () => {
    await renderPurchase({ storeAvailability: 'restricted' });

    expect(screen.getByText('Purchases are turned off')).toBeOnTheScreen();
  });

  test.each([
    ['unsupported', 'No speaking step on this device'],
    ['speechPackMissing', 'Speaking needs a free download'],
  ] as const)('recognition that is %s shows "%s"', async (recognitionAvailability, note) => {
    await renderPurchase({ recognitionAvailability });

    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('a device that recognizes speech shows no note', async () => {
    await renderPurchase();

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('after pressing Buy', () => {
  test('both buttons are disabled while the payment sheet is open', async () => {
    await renderPurchase({ purchaseOutcome: 'stalled' });

    await pressButton(BUY);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore Purchase' })).toBeDisabled();
  });

  test.each([
    ['cancelled', 'Purchase canceled'],
    ['pending', 'Waiting for approval'],
    ['unreachable', STORE_ERROR],
  ] as const)('the outcome %s shows "%s" and offers Buy again', async (purchaseOutcome, title) => {
    await renderPurchase({ purchaseOutcome });

    await pressButton(BUY);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
  });

  test('a pending purchase unlocks nothing', async () => {
    await renderPurchase({ purchaseOutcome: 'pending' });
    await pressButton(BUY);
    await screen.findByText('Waiting for approval');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Animals, locked' })).toBeOnTheScreen();
  });

  test('an approval turns a pending purchase into a success', async () => {
    const { billing } = await renderPurchase({ storeOwnership: 'pending' });

    await act(async () => billing.approvePurchase());

    expect(screen.getByText(SUCCESS)).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for approval')).toBeNull();
  });
});

describe('Restore Purchase', () => {
  test('is busy, and disables Buy, while the store answers', async () => {
    const { billing } = await renderPurchase();
    billing.storeAvailability = 'stalled';

    await pressButton('Restore Purchase');

    expect(screen.getByRole('button', { name: 'Restoring…' })).toBeBusy();
    expect(screen.getByRole('button', { name: BUY })).toBeDisabled();
  });

  test('unlocks a purchase that the store account holds', async () => {
    const { billing } = await renderPurchase();
    billing.ownership = 'purchased';

    await pressButton('Restore Purchase');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
    expect(screen.getByText(SUCCESS)).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderPurchase();

    await pressButton('Restore Purchase');

    expect(screen.getByText('No purchase found')).toBeOnTheScreen();
  });
});
