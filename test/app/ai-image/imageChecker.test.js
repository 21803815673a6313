import { QuotaExceededError } from '../../../services/pro/quota';
import { activatePro } from '../../support/stand-ins/pro';
import { createTestServices } from '../../support/testServices';
import { addPhotos } from './addPhotos';

let services;

beforeEach(() => {
  services = createTestServices();
});

const getRemainingCount = async () => (await services.quota.getRemainingUsage()).aiAnalyses;

async function listImageUris() {
  const { analyses } = await services.imageChecker.listResults({ verdict: null, limit: 1000 });
  return analyses.map(({ imageUri }) => imageUri);
}

/** Resolves to the last progress report. */
async function sweepLibrary({ cancelAtCount } = {}) {
  const controller = new AbortController();
  const onProgress = jest.fn(({ processedCount }) => processedCount === cancelAtCount && controller.abort());
  await services.imageChecker.sweepLibrary({ signal: controller.signal, onProgress });
  return onProgress.mock.lastCall[0];
}

describe('checkFile', () => {
  test('refuses a second file for a free user', async () => {
    await addPhotos(services, 2);
    await services.imageChecker.checkFile('photo-0');

    await expect(services.imageChecker.checkFile('photo-1')).rejects.toThrow(QuotaExceededError);
    expect(await listImageUris()).toEqual(['photo-0']);
  });

  test('reopens a copy of a checked file without a charge', async () => {
    const photos = await addPhotos(services, 1);
    photos.push({ ...photos[0], assetId: 'copy' });
    const analysisId = await services.imageChecker.checkFile('photo-0');

    expect(await services.imageChecker.checkFile('copy')).toBe(analysisId);
  });

  test('charges nothing for a missing file', async () => {
    await expect(services.imageChecker.checkFile('missing')).rejects.toMatchObject({
      reason: 'inaccessible',
    });
    expect(await getRemainingCount()).toBe(1);
  });

  test('charges nothing when the analysis cannot be stored', async () => {
    await addPhotos(services, 1);
    const sql = "CREATE TRIGGER failInsert BEFORE INSERT ON aiAnalyses BEGIN SELECT RAISE(FAIL, 'full'); END";
    await services.database.runQuery((connection) => connection.execAsync(sql));

    await expect(services.imageChecker.checkFile('photo-0')).rejects.toThrow('full');
    expect(await getRemainingCount()).toBe(1);
  });

  test('closes a file that is unreadable', async () => {
    const file = { size: 0, close: jest.fn() };
    services.photoLibrary.photos.push({ assetId: 'empty', file });

    await expect(services.imageChecker.checkFile('empty')).rejects.toMatchObject({ reason: 'empty' });
    expect(file.close).toHaveBeenCalledTimes(1);
  });
});

describe('sweepLibrary for a free user', () => {
  test('stores one result, then rejects', async () => {
    await addPhotos(services, 3);

    await expect(sweepLibrary()).rejects.toThrow(QuotaExceededError);
    expect(await listImageUris()).toEqual(['photo-0']);
  });

  test('counts cloud-only and unreadable photos without charging for them', async () => {
    const photos = await addPhotos(services, 3);
    photos[0].isCloudOnly = true;
    photos[1].file.size = 0;

    expect((await sweepLibrary()).outcomeCounts).toEqual({ checked: 1, cloudOnly: 1, unreadable: 1 });
  });

  test('neither charges for nor duplicates a photo that was picked before', async () => {
    await addPhotos(services, 1);
    await services.imageChecker.checkFile('photo-0');
    await sweepLibrary();

    expect(await listImageUris()).toEqual(['photo-0']);
  });
});

describe('sweepLibrary for a Pro user', () => {
  beforeEach(() => activatePro(services));

  test('checks every page of the library', async () => {
    await addPhotos(services, 205);

    expect(await sweepLibrary()).toMatchObject({ processedCount: 205, totalCount: 205 });
    expect(await listImageUris()).toHaveLength(205);
  });

  test('starts no photo after it is cancelled', async () => {
    await addPhotos(services, 10);
    await sweepLibrary({ cancelAtCount: 3 });

    expect(await listImageUris()).toHaveLength(3);
  });

  test('opens only modified photos on the next sweep', async () => {
    const photos = await addPhotos(services, 3);
    await sweepLibrary();
    photos[1].modifiedAt = 5;
    const openFile = jest.spyOn(services.imageFiles, 'openFile');

    expect((await sweepLibrary()).processedCount).toBe(3);
    expect(openFile.mock.calls).toEqual([['photo-1']]);
  });

  test('skips a photo that is deleted during the sweep', async () => {
    await addPhotos(services, 2);
    jest.spyOn(services.photoLibrary, 'locatePhoto').mockRejectedValueOnce(new Error('Asset not found'));

    expect((await sweepLibrary()).outcomeCounts).toMatchObject({ checked: 1, unreadable: 1 });
  });

  test.each([
    ['granted', ['photo-0']],
    ['limited', ['photo-0', 'photo-1']],
  ])('with %s access, keeps %j after photo-1 leaves the library', async (access, expectedUris) => {
    const photos = await addPhotos(services, 2);
    await sweepLibrary();
    photos.pop();
    jest.spyOn(services.photoLibrary, 'getAccess').mockResolvedValue(access);
    await sweepLibrary();

    expect(await listImageUris()).toEqual(expectedUris);
  });

  test('keeps every result when a later sweep is cancelled', async () => {
    await addPhotos(services, 2);
    await sweepLibrary();
    await sweepLibrary({ cancelAtCount: 0 });

    expect(await listImageUris()).toHaveLength(2);
  });
});

test('clearing the results deletes the copies of picked photos', async () => {
  const deletePickedCopies = jest.spyOn(services.imageFiles, 'deletePickedCopies');

  await services.imageChecker.clearResults();

  expect(deletePickedCopies).toHaveBeenCalled();
});
