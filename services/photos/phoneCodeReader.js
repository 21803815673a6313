import { File, Paths } from 'expo-file-system';

import { photoCodeReader } from './photoCodeReader';
import { combineCodeReaders } from './photoDecoder';

/** A photoCodeReader that also uses `photoDecoder`, if there is one, and deletes the picker's copy of the photo. */
export function createPhoneCodeReader(photoDecoder) {
  const reader = photoDecoder ? combineCodeReaders(photoCodeReader, photoDecoder) : photoCodeReader;

  async function readCodes(uri) {
    try {
      return await reader.readCodes(uri);
    } finally {
      // The copy would keep a secret or a deleted scan readable. A file outside the cache is the user's own.
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    }
  }

  return { readCodes };
}
