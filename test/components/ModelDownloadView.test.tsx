import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { ModelDownloadView } from '../../src/components/modelDownload/ModelDownloadView';
import { MISSING_MODEL_STATUS } from '../../src/domain/handwritingModel/modelStatus';

function renderView(props: Partial<ComponentProps<typeof ModelDownloadView>>): void {
  render(
    <ModelDownloadView
      state="downloading"
      status={MISSING_MODEL_STATUS}
      offlineMessage="Connect"
      isSpeaking={false}
      isRetryPointedAt={false}
      onRetry={jest.fn()}
      {...props}
    />,
  );
}

test('reports no percentage when the download size is unknown', () => {
  renderView({ status: { ...MISSING_MODEL_STATUS, bytesDone: 5, bytesTotal: 0 } });

  expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeUndefined();
});

test('reports the percentage when the download size is known', () => {
  renderView({ status: { ...MISSING_MODEL_STATUS, bytesDone: 5, bytesTotal: 20 } });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

test('offers no Retry while downloading', () => {
  renderView({ state: 'downloading' });

  expect(screen.queryByRole('button')).toBeNull();
});

test.each(['offline', 'failed'] as const)('offers Retry in the state %s', (state) => {
  const onRetry = jest.fn();
  renderView({ state, onRetry });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});
