import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Calls `listener` whenever the device gets a new connection. Returns an unsubscribe function. */
  addReconnectListener(listener) {
    let previousStateKey = null;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android repeats an unchanged state whenever the signal strength changes.
      const stateKey = `${type}:${isConnected}:${isInternetReachable}`;
      if (isConnected && stateKey !== previousStateKey) listener();
      previousStateKey = stateKey;
    });
    return () => subscription.remove();
  },
};
