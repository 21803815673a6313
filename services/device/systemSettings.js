import * as Linking from 'expo-linking';

export const systemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
