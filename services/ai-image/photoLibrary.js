import {
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';

const IS_WRITE_ONLY = false;
const MEDIA_KINDS = ['photo'];
const FIRST_COUNT_STEP = 2 ** 18;

function queryAssets(offset, limit) {
  return new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
    .offset(offset)
    .limit(limit)
    .exeForMetadata();
}

/**
 * A binary search for the last offset. Query cannot count, and the legacy API's count needs write
 * permission on Android 12 and older.
 */
async function countPhotos() {
  let photoCount = 0;
  for (let step = FIRST_COUNT_STEP; step >= 1; step /= 2) {
    const assets = await queryAssets(photoCount + step - 1, 1);
    if (assets.length > 0) photoCount += step;
  }
  return photoCount;
}

export const photoLibrary = {
  /** Resolves to 'undetermined', 'granted', 'limited' or 'denied'. */
  async getAccess() {
    const { status, accessPrivileges } = await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_KINDS);
    return accessPrivileges === 'limited' ? 'limited' : status;
  },
  requestAccess: () => requestPermissionsAsync(IS_WRITE_ONLY, MEDIA_KINDS),
  editLimitedSelection: () => presentPermissionsPicker(MEDIA_KINDS),
  countPhotos,

  /** Newest first. An asset id is a ph:// or content:// URI, which expo-image can display. */
  async listPhotos({ offset, limit }) {
    const assets = await queryAssets(offset, limit);
    return assets.map(({ id, modificationTime }) => ({
      assetId: id,
      imageUri: id,
      modifiedAt: modificationTime ?? 0,
    }));
  },

  async locatePhoto(assetId) {
    const asset = new Asset(assetId);
    // getUri would download an iCloud original. getIsInCloud throws on Android.
    if (Platform.OS === 'ios' && (await asset.getIsInCloud())) return { isCloudOnly: true };
    return { isCloudOnly: false, fileUri: await asset.getUri() };
  },
};
