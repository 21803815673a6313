import { addNetworkStateListener } from 'expo-network';

import { network } from '../../services/device/network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const ONLINE = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };

test.each([
  ['a repeated state counts once', [ONLINE, ONLINE, ONLINE], 1],
  ['each return of the network counts', [OFFLINE, ONLINE, OFFLINE, ONLINE], 2],
])('%s', (_description, states, expectedCallCount) => {
  const listener = jest.fn();
  network.addReconnectListener(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  for (const state of states) emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
