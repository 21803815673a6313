import * as Device from 'expo-device';
import { Platform } from 'react-native';

export const deviceFacts = {
  // On Android, Device.osName can be a build fingerprint.
  getOs: () => ({ osName: Platform.OS === 'ios' ? 'iOS' : 'Android', osVersion: Device.osVersion }),
  isRooted: () => Device.isRootedExperimentalAsync(),
};
