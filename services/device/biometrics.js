import * as LocalAuthentication from 'expo-local-authentication';

export const biometrics = {
  hasPasscode: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
  hasSensor: () => LocalAuthentication.hasHardwareAsync(),
  isEnrolled: () => LocalAuthentication.isEnrolledAsync(),
  /** Falls back to the phone's passcode. Resolves to whether the owner was recognised. */
  authenticate: async (promptMessage) =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
};
