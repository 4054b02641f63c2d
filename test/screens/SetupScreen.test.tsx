import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/advanceTime';
import { renderApp } from '../support/app/renderApp';

import { getPointedLabels } from './getPointedLabels';

test('explains a failed download', async () => {
  await renderApp({ modelStatus: 'missing', downloadOutcome: 'failed' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t arrive/);
});

test('points at Retry when the child gives no input', async () => {
  await renderApp({ modelStatus: 'missing', isOnline: false });

  await advanceTime(9000);

  expect(getPointedLabels()).toEqual(['Retry']);
});
