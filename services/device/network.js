import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Calls `listener` whenever the device reports a connection. Returns an unsubscribe function. */
  addReconnectListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
