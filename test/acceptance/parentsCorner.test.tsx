import { screen } from '@testing-library/react-native';

import { type FakeServices } from '../../dev/fakes/createFakeServices';
import { type DeviceOptions } from '../support/app/createDevice';
import { passGate } from '../support/app/passGate';
import { pressButton } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';
import { openParentsCorner } from '../support/parents/openParentsCorner';

const playedOptions: DeviceOptions = {
  wordLists: [{ name: 'Family', words: ['Mia', 'Sam'] }],
  progress: {
    'alphabet-a': { stars: 3 },
    'alphabet-b': { stars: 2 },
    'list-family-mia': { stars: 1 },
  },
};

async function renderParentsCorner(options?: DeviceOptions): Promise<FakeServices> {
  const services = await renderApp(options);
  await openParentsCorner();
  return services;
}

function getProgressLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /(done, \d+ stars?|Locked)$/ })
    .map((row) => row.props.accessibilityLabel);
}

describe('progress', () => {
  test('totals the levels and stars of categories and lists', async () => {
    await renderParentsCorner(playedOptions);

    expect(screen.getByText('3 levels done')).toBeOnTheScreen();
    expect(screen.getByText('6 stars so far')).toBeOnTheScreen();
  });

  test('starts with the topics that the child has played', async () => {
    await renderParentsCorner(playedOptions);

    expect(getProgressLabels()).toEqual([
      'Alphabet, 2 of 26 levels done, 5 stars',
      'Family, 1 of 2 levels done, 1 star',
      'Numbers, Locked',
    ]);
  });

  test('Show all topics lists every category and list', async () => {
    await renderParentsCorner(playedOptions);

    await pressButton('Show all topics');

    expect(getProgressLabels()).toHaveLength(8);
  });

  test('mounts only the first rows of 50 lists', async () => {
    const wordLists = Array.from({ length: 50 }, (_, index) => ({
      name: `Week ${index}`,
      words: ['sun'],
    }));
    await renderParentsCorner({ wordLists });

    await pressButton('Show all topics');

    expect(screen.getByText('50 lists')).toBeOnTheScreen();
    expect(getProgressLabels().length).toBeLessThan(25);
  });
});

describe('the full version', () => {
  test('is not offered once it is owned', async () => {
    await renderParentsCorner({ isOwned: true });

    expect(screen.queryByRole('button', { name: 'Buy Full Version' })).toBeNull();
  });

  test('is offered without contacting the store', async () => {
    const { billing } = await renderParentsCorner();

    expect(screen.getByRole('button', { name: 'Buy Full Version' })).toBeOnTheScreen();
    expect(billing.requests).toEqual([]);
  });

  test.each<[string, DeviceOptions]>([
    ['Restoring…', { storeAvailability: 'stalled' }],
    ['Purchase restored', { storeOwnership: 'purchased' }],
    ['Waiting for approval', { storeOwnership: 'pending' }],
    ['No purchase found', { storeOwnership: 'none' }],
    ['Could not reach the store, try later', { isOnline: false }],
  ])('Restore Purchase shows "%s" for %j', async (expectedText, options) => {
    await renderParentsCorner(options);

    await pressButton('Restore Purchase');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  const NOTICE = 'Some changes are not saved yet';

  test('is still reported after a retry that fails', async () => {
    await renderParentsCorner({ shouldFailWrites: true });

    await pressButton('Try again');

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('is no longer reported after a retry that succeeds', async () => {
    const { storage } = await renderParentsCorner({ shouldFailWrites: true });
    storage.shouldFailWrites = false;

    await pressButton('Try again');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe('About and privacy', () => {
  test('shows the privacy statement and the credits offline', async () => {
    await renderParentsCorner({ isOnline: false });

    await pressButton('About and privacy');

    expect(screen.getByText(/No audio or transcript is saved or sent/)).toBeOnTheScreen();
    expect(screen.getByText(/UJI Pen Characters/)).toBeOnTheScreen();
  });

  test('reports a privacy policy that cannot be opened', async () => {
    const { linkOpener } = await renderApp();
    jest.spyOn(linkOpener, 'openPrivacyPolicy').mockRejectedValue(new Error('No browser'));
    await openParentsCorner('About and privacy', 'Read the privacy policy');

    await passGate();

    expect(screen.getByText('Could not open the privacy policy')).toBeOnTheScreen();
  });
});
