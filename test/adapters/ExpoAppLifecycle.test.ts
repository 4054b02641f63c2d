import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { ExpoAppLifecycle } from '../../src/adapters/ExpoAppLifecycle';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function subscribeInState(initialState) {
  const subscription = { remove: jest.fn() };
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  AppState.currentState = initialState;
  const reports = [];
  const unsubscribe = new ExpoAppLifecycle().subscribeToForeground((isForeground) =>
    reports.push(isForeground),
  );
  return { reports, subscription, unsubscribe, emitState: addEventListener.mock.lastCall[1] };
}

test.each([
  ['an app switch on iOS', ['inactive', 'background', 'active']],
  ['an app switch on Android', ['background', 'active']],
  ['a declined call on iOS', ['inactive', 'active']],
])('reports %s as one departure and one return', (_, states) => {
  const { reports, emitState } = subscribeInState('active');

  for (const state of states) emitState(state);

  expect(reports).toEqual([false, true]);
});

test('does not report the activation at launch as a return', () => {
  const { reports, emitState } = subscribeInState('inactive');

  emitState('active');

  expect(reports).toEqual([]);
});

test('reports the first activation after a launch in the background', () => {
  const { reports, emitState } = subscribeInState('background');

  emitState('active');

  expect(reports).toEqual([true]);
});

test('removes its listener on unsubscribe', () => {
  const { subscription, unsubscribe } = subscribeInState('active');

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

test('hides the splash screen', () => {
  new ExpoAppLifecycle().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});
