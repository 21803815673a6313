import { useCameraPermissions } from 'expo-camera';

import { useResumeEffect } from './useResumeEffect';

/** Asks for the camera on first use. Returns 'undetermined', 'granted' or 'denied'. */
export function useCameraAccess() {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  // The user may have granted access in the system settings meanwhile.
  useResumeEffect(refreshPermission);

  return permission?.status ?? 'undetermined';
}
