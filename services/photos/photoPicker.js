import { launchImageLibraryAsync } from 'expo-image-picker';

export const photoPicker = {
  /** Resolves to the picked assets (`uri`, `width`, `height`, `assetId`); empty when cancelled. */
  async pickPhotos({ allowsMultipleSelection = false } = {}) {
    // quality 1 without editing copies the original file, metadata included.
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      quality: 1,
      allowsMultipleSelection,
    });
    return result.canceled ? [] : result.assets;
  },
};
