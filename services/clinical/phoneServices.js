import * as Device from 'expo-device';
import { File, Paths } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { monotonicClock } from './monotonicClock';

const MAX_BLUR_INTENSITY = 1;

// The database is not backed up, so its anchor must not move to another phone either.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const biometrics = {
  hasPasscode: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
  hasSensor: () => LocalAuthentication.hasHardwareAsync(),
  isEnrolled: () => LocalAuthentication.isEnrolledAsync(),
  /** Falls back to the phone's passcode. Resolves to whether the owner was recognised. */
  authenticate: async (promptMessage) =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
};

const deviceFacts = {
  // On Android, Device.osName can be a build fingerprint.
  getOs: () => ({ osName: Platform.OS === 'ios' ? 'iOS' : 'Android', osVersion: Device.osVersion }),
  isRooted: () => Device.isRootedExperimentalAsync(),
};

const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
};

const fileSharing = {
  // The file stays in the cache: on Android the receiving app may read it after the share sheet has closed.
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};

const appSwitcher = Platform.select({
  ios: {
    hidePreview: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    showPreview: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  android: {
    hidePreview: () => ScreenCapture.preventScreenCaptureAsync(),
    showPreview: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});

export function createClinicalPhoneServices() {
  return { appSwitcher, biometrics, deviceFacts, fileSharing, monotonicClock, secureStorage };
}
