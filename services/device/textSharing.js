import { Share } from 'react-native';

// expo-sharing accepts only local files, so text goes through React Native's share sheet.
export const textSharing = {
  shareText: (message) => Share.share({ message }),
};
