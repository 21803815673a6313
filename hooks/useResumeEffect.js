import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Calls `onResume` each time the app returns to the foreground. */
export function useResumeEffect(onResume) {
  const { appLifecycle } = useServices();
  useEffect(
    () => appLifecycle.addStateListener((appState) => appState === 'active' && onResume()),
    [appLifecycle, onResume],
  );
}
