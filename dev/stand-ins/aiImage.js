import { saveCrop } from '../../services/ai-image/saveCrop';

// Set this localStorage item to 'limited' or 'denied' to see those states.
const ACCESS_KEY = 'dev.photoAccess';
const LIMITED_SELECTION_STEP = 4;

async function fetchBytes(uri) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function readCrop(fileUri) {
  const cropUri = await saveCrop(fileUri);
  return fetchBytes(cropUri).finally(() => URL.revokeObjectURL(cropUri));
}

async function openFile(fileUri) {
  const bytes = await fetchBytes(fileUri);
  return {
    size: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
    readCrop: () => readCrop(fileUri),
    close() {},
  };
}

function createPhotoLibrary(libraryUrl) {
  const getAccess = async () => localStorage.getItem(ACCESS_KEY) ?? 'undetermined';
  let limitedCount = LIMITED_SELECTION_STEP;

  async function fetchVisiblePhotos() {
    const photos = await (await fetch(libraryUrl)).json();
    return (await getAccess()) === 'limited' ? photos.slice(0, limitedCount) : photos;
  }

  return {
    getAccess,
    async requestAccess() {
      localStorage.setItem(ACCESS_KEY, 'granted');
    },
    async editLimitedSelection() {
      limitedCount += LIMITED_SELECTION_STEP;
    },
    countPhotos: async () => (await fetchVisiblePhotos()).length,
    async listPhotos({ offset, limit }) {
      const photos = (await fetchVisiblePhotos()).slice(offset, offset + limit);
      return photos.map(({ fileName }) => ({
        assetId: fileName,
        imageUri: `${libraryUrl}/${fileName}`,
        modifiedAt: 0,
      }));
    },
    async locatePhoto(assetId) {
      const { isCloudOnly } = (await fetchVisiblePhotos()).find(({ fileName }) => fileName === assetId);
      return { isCloudOnly, fileUri: `${libraryUrl}/${assetId}` };
    },
  };
}

export function createAiImageStandIns({ backendUrl }) {
  return {
    imageFiles: { openFile, deletePickedCopies() {} },
    photoLibrary: createPhotoLibrary(`${backendUrl}/dev/photos`),
  };
}
