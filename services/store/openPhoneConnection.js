import { openDatabaseAsync } from 'expo-sqlite';

export function openPhoneConnection(fileName) {
  return openDatabaseAsync(fileName);
}
