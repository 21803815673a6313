import { Linking } from 'react-native';

export const externalApps = {
  openUrl: (url) => Linking.openURL(url),
};
