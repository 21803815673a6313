import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { saveCrop } from './saveCrop';

async function readCrop(fileUri) {
  const cropFile = new File(await saveCrop(fileUri));
  try {
    return await cropFile.bytes();
  } finally {
    cropFile.delete();
  }
}

export const imageFiles = {
  /** Resolves to the file that analyzeImage takes, plus `close()`. */
  async openFile(fileUri) {
    // The default mode also asks for write access, which library photos refuse.
    const handle = new File(fileUri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      readCrop: () => readCrop(fileUri),
      close: () => handle.close(),
    };
  },

  /** Deletes the copies that expo-image-picker made of picked photos. */
  deletePickedCopies() {
    const directory = new Directory(Paths.cache, 'ImagePicker');
    if (directory.exists) directory.delete();
  },
};
