/** An in-memory photo library. `photoLibrary.photos` lists `{ assetId, file, modifiedAt, isCloudOnly }`. */
export function createAiImageStandIns() {
  const photos = [];
  // An asset id doubles as the URI of its file.
  const findPhoto = (assetId) => photos.find((photo) => photo.assetId === assetId);

  async function openFile(fileUri) {
    if (!findPhoto(fileUri)) throw new Error(`No file at ${fileUri}`);
    return { close() {}, ...findPhoto(fileUri).file };
  }

  async function listPhotos({ offset, limit }) {
    return photos
      .slice(offset, offset + limit)
      .map(({ assetId, modifiedAt = 0 }) => ({ assetId, imageUri: assetId, modifiedAt }));
  }

  return {
    imageFiles: { openFile, deletePickedCopies() {} },
    photoLibrary: {
      photos,
      getAccess: async () => 'granted',
      async requestAccess() {},
      async editLimitedSelection() {},
      countPhotos: async () => photos.length,
      listPhotos,
      locatePhoto: async (assetId) => ({ isCloudOnly: findPhoto(assetId).isCloudOnly, fileUri: assetId }),
    },
  };
}
