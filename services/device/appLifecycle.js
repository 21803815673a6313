import { AppState } from 'react-native';

export const appLifecycle = {
  isActive: () => AppState.currentState === 'active',
  /** Calls `listener('active' | 'inactive' | 'background')` on each change. Returns an unsubscribe function. */
  addStateListener(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
