import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { DeviceOptions } from '../support/app/createDevice';
import { pressButton } from '../support/app/pressButton';
import { advanceToWrite, playLevel } from '../support/levelPlay/playLevel';
import { renderListenStage } from '../support/levelPlay/renderStage';

const CANVAS_LABEL = 'Write A here, 1 of 1';

async function renderWriteStageWithoutModel(options: DeviceOptions): Promise<FakeServices> {
  const services = await renderListenStage('A', options);
  services.inkRecognizer.modelStatus = 'missing';
  await advanceToWrite(services, 'A');
  return services;
}

test('completes a paid level in airplane mode without a download or a store request', async () => {
  const services = await renderListenStage('dog', { isOnline: false });

  await playLevel(services, 'dog');

  expect(await screen.findByLabelText('3 stars')).toBeOnTheScreen();
  expect(services.billing.requests).toEqual([]);
  expect(services.inkRecognizer.downloadCount).toBe(0);
});

describe('when the model is missing at Write', () => {
  test('asks for a grown-up to connect in place of the canvas', async () => {
    await renderWriteStageWithoutModel({ isOnline: false });

    expect(await screen.findByText('Ask a grown-up to connect to the internet.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(CANVAS_LABEL)).not.toBeOnTheScreen();
  });

  test('downloads the model and shows the canvas when the connection returns', async () => {
    const { connectivity } = await renderWriteStageWithoutModel({ isOnline: false });
    await screen.findByRole('button', { name: 'Retry' });

    await act(async () => connectivity.setOnline(true));

    expect(await screen.findByLabelText(CANVAS_LABEL)).toBeOnTheScreen();
  });

  test('shows the canvas when Retry succeeds after a failed download', async () => {
    const { inkRecognizer } = await renderWriteStageWithoutModel({ downloadOutcome: 'failed' });
    await screen.findByRole('button', { name: 'Retry' });
    inkRecognizer.downloadOutcome = 'succeeded';

    await pressButton('Retry');

    expect(await screen.findByLabelText(CANVAS_LABEL)).toBeOnTheScreen();
  });

  test('returns to the grid on Back', async () => {
    await renderWriteStageWithoutModel({ isOnline: false });
    await screen.findByRole('button', { name: 'Retry' });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'A, 0 stars' })).toBeOnTheScreen();
  });
});
