import { useEffect } from 'react';
import { useStore } from 'zustand';

import { PrivacyCover } from '../components/clinical/PrivacyCover';
import { useServices } from '../contexts/ServicesContext';
import { useRetentionPurge } from '../hooks/useRetentionPurge';
import { useSettings } from '../hooks/useSettings';
import { LockScreen } from './LockScreen';

/** Wraps the navigator. While locked it is not mounted at all, so no modal, dialog or deep link can show. */
export function ClinicalGate({ children }) {
  const { appLifecycle, appSwitcher, clinicalMode } = useServices();
  const { clinicalMode: isOn, biometricLock } = useSettings();
  const { isUnlocked, isInForeground } = useStore(clinicalMode.lockStore);

  useRetentionPurge();
  useEffect(() => {
    // Android keeps the services when it recreates the activity, which then resumes before this mounts.
    if (appLifecycle.isActive()) clinicalMode.handleAppState('active');
    return appLifecycle.addStateListener(clinicalMode.handleAppState);
  }, [appLifecycle, clinicalMode]);
  useEffect(() => {
    if (!isOn) return undefined;
    appSwitcher.hidePreview();
    return () => appSwitcher.showPreview();
  }, [appSwitcher, isOn]);

  if (isOn && biometricLock && !isUnlocked) return <LockScreen />;
  return (
    <>
      {children}
      {isOn && !isInForeground && <PrivacyCover />}
    </>
  );
}
