import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Asks for the camera on first use. Returns 'undetermined', 'granted' or 'denied'. */
export function useCameraAccess() {
  const { appLifecycle } = useServices();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  // The user may have granted access in the system settings meanwhile.
  useEffect(
    () => appLifecycle.addStateListener((state) => state === 'active' && refreshPermission()),
    [appLifecycle, refreshPermission],
  );

  return permission?.status ?? 'undetermined';
}
