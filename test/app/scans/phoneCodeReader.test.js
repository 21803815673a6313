import { scanFromURLAsync } from 'expo-camera';

import { createPhoneCodeReader } from '../../../services/photos/phoneCodeReader';

const mockDeleteFile = jest.fn();

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
  Paths: { cache: { uri: 'file:///cache/' } },
}));

beforeEach(() => {
  mockDeleteFile.mockClear();
  scanFromURLAsync.mockResolvedValue([{ type: 256, data: 'Table 12' }]);
});

test("the picker's copy is deleted once it has been read", async () => {
  const codes = await createPhoneCodeReader(null).readCodes('file:///cache/ImagePicker/1.jpg');

  expect(codes).toEqual([{ symbology: 'qr', payload: 'Table 12' }]);
  expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/ImagePicker/1.jpg');
});

test('a photo outside the cache is never deleted', async () => {
  await createPhoneCodeReader(null).readCodes('file:///storage/DCIM/1.jpg');

  expect(mockDeleteFile).not.toHaveBeenCalled();
});
