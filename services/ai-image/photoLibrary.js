import {
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import { getAssetsAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

const IS_WRITE_ONLY = false;
const MEDIA_KINDS = ['photo'];

export const photoLibrary = {
  /** Resolves to 'undetermined', 'granted', 'limited' or 'denied'. */
  async getAccess() {
    const { status, accessPrivileges } = await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_KINDS);
    return accessPrivileges === 'limited' ? 'limited' : status;
  },
  requestAccess: () => requestPermissionsAsync(IS_WRITE_ONLY, MEDIA_KINDS),
  editLimitedSelection: () => presentPermissionsPicker(MEDIA_KINDS),

  // Query cannot count without listing every asset.
  countPhotos: async () => (await getAssetsAsync({ first: 1, mediaType: MEDIA_KINDS })).totalCount,

  /** Newest first. An asset id is a ph:// or content:// URI, which expo-image can display. */
  async listPhotos({ offset, limit }) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
      .offset(offset)
      .limit(limit)
      .exeForMetadata();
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
