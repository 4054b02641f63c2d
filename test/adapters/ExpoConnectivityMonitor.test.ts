import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { ExpoConnectivityMonitor } from '../../src/adapters/ExpoConnectivityMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const monitor = new ExpoConnectivityMonitor();

test.each([
  ['a validated network', true, { isConnected: true, isInternetReachable: true }],
  ['an unvalidated network', true, { isConnected: true, isInternetReachable: false }],
  ['an unknown transport', true, { isConnected: false, isInternetReachable: true }],
  ['no network', false, { isConnected: false, isInternetReachable: false }],
])('with %s, isOnline is %s', async (_, expected, state) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await monitor.isOnline()).toBe(expected);
});

test('reports a connection that returns', () => {
  const listener = jest.fn();
  monitor.subscribeToConnectivity(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: true });

  expect(listener).toHaveBeenCalledWith(true);
});

test('removes its listener on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  jest.mocked(addNetworkStateListener).mockReturnValue(subscription);
  const unsubscribe = monitor.subscribeToConnectivity(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
