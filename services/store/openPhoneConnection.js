import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { excludeDirectoryFromBackup } from '../../modules/wary-backup-exclusion';

export async function openPhoneConnection(fileName) {
  // iOS can reset the flag, so it is set at every launch. On Android the manifest turns backups off.
  if (Platform.OS === 'ios') await excludeDirectoryFromBackup(defaultDatabaseDirectory);
  return openDatabaseAsync(fileName);
}
