import { hasLockTimedOut } from '@wary/core/clinical';
import { createStore } from 'zustand/vanilla';

import { getText } from '../../locales';

/** `store` holds `{ isUnlocked, isInForeground }`. `isUnlocked` matters only while the lock is turned on. */
export function createSessionLock({ biometrics, clock, monotonicClock }) {
  const store = createStore(() => ({ isUnlocked: false, isInForeground: true }));
  let backgroundStart = null;

  const readClocks = () => ({ wallTime: clock.getTime(), monotonicTime: monotonicClock.getTime() });

  function handleAppState(appState) {
    // Face ID itself makes the app 'inactive', so only 'background' starts the timeout.
    if (appState === 'background') backgroundStart ??= readClocks();
    if (appState !== 'active') {
      store.setState({ isInForeground: false });
      return;
    }

    const hasTimedOut = backgroundStart !== null && hasLockTimedOut(backgroundStart, readClocks());
    backgroundStart = null;
    // One update, so that no frame has neither the cover nor the lock.
    store.setState(({ isUnlocked }) => ({ isInForeground: true, isUnlocked: isUnlocked && !hasTimedOut }));
  }

  /**
   * Resolves to 'confirmed', 'refused' or 'noPasscode'. A phone without a passcode cannot authenticate anyone,
   * and removing the passcode took the passcode, so callers let 'noPasscode' through.
   */
  async function authenticateOwner(purpose) {
    if (!(await biometrics.hasPasscode())) return 'noPasscode';
    return (await biometrics.authenticate(getText(`clinical.lock.prompts.${purpose}`)))
      ? 'confirmed'
      : 'refused';
  }

  return {
    store,
    handleAppState,
    authenticateOwner,
    markUnlocked: () => store.setState({ isUnlocked: true }),
  };
}
