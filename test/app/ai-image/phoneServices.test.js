import { File } from 'expo-file-system';
import { Asset, Query } from 'expo-media-library';

import { imageFiles } from '../../../services/ai-image/imageFiles';
import { photoLibrary } from '../../../services/ai-image/photoLibrary';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));
jest.mock('expo-media-library', () => ({
  Asset: jest.fn(),
  AssetField: {},
  MediaType: {},
  Query: jest.fn(),
}));
jest.mock('../../../services/ai-image/saveCrop', () => ({ saveCrop: async () => 'file:///crop.jpg' }));

function createQuery(assets) {
  return {
    eq: () => createQuery(assets),
    orderBy: () => createQuery(assets),
    offset: (offset) => createQuery(assets.slice(offset)),
    limit: (limit) => createQuery(assets.slice(0, limit)),
    exeForMetadata: async () => assets,
  };
}

test.each([0, 1, 1024, 54_321])('counts a library of %i photos', async (photoCount) => {
  Query.mockImplementation(() => createQuery(Array(photoCount).fill({})));

  expect(await photoLibrary.countPhotos()).toBe(photoCount);
});

test('does not download a cloud-only photo', async () => {
  const getUri = jest.fn();
  Asset.mockImplementation(() => ({ getIsInCloud: async () => true, getUri }));

  expect(await photoLibrary.locatePhoto('ph://1')).toEqual({ isCloudOnly: true });
  expect(getUri).not.toHaveBeenCalled();
});

test('deletes the crop, and not the photo, when reading the crop fails', async () => {
  const deletedUris = [];
  File.mockImplementation((uri) => ({
    open: () => ({ size: 1 }),
    bytes: () => Promise.reject(new Error('Read failed')),
    delete: () => deletedUris.push(uri),
  }));
  const file = await imageFiles.openFile('file:///photo.jpg');

  await expect(file.readCrop()).rejects.toThrow('Read failed');
  expect(deletedUris).toEqual(['file:///crop.jpg']);
});
