import { UnreadableImageError } from '@wary/core/ai-image';

import { deleteUnseenAnalyses, markAssetsSeen } from '../store/aiAnalysisTable';

const PAGE_SIZE = 100;

/** Reports the initial progress, and returns a function that counts one photo's outcome and reports again. */
function startProgress(totalCount, onProgress) {
  const outcomeCounts = { checked: 0, cloudOnly: 0, unreadable: 0 };
  let processedCount = 0;
  // Photos that are taken during a sweep can push the count past the initial total.
  const reportProgress = () =>
    onProgress({
      totalCount: Math.max(totalCount, processedCount),
      processedCount,
      outcomeCounts: { ...outcomeCounts },
    });

  reportProgress();
  return function countOutcome(outcome, photoCount = 1) {
    outcomeCounts[outcome] += photoCount;
    processedCount += photoCount;
    reportProgress();
  };
}

/**
 * Each sweep takes `{ signal, onProgress }`, handles one photo at a time and stops before the next one
 * once `signal` aborts. It rejects on QuotaExceededError or a storage error; earlier results stay stored.
 */
export function createSweeper({ crypto, database, photoLibrary }, recordAnalysis) {
  async function processFile(fileUri, origin) {
    try {
      await recordAnalysis(fileUri, origin);
      return 'checked';
    } catch (error) {
      if (error instanceof UnreadableImageError) return 'unreadable';
      throw error;
    }
  }

  async function processLibraryPhoto(photo, sweepId) {
    // This rejects for a photo that was deleted after its page was listed.
    const location = await photoLibrary.locatePhoto(photo.assetId).catch(() => null);
    if (!location) return 'unreadable';
    return location.isCloudOnly ? 'cloudOnly' : processFile(location.fileUri, { ...photo, sweepId });
  }

  async function filterChangedPhotos(photos, sweepId) {
    const assetIds = photos.map((photo) => photo.assetId);
    const storedTimes = await database.runTransaction((transaction) =>
      markAssetsSeen(transaction, assetIds, sweepId),
    );
    return photos.filter((photo) => storedTimes.get(photo.assetId) !== photo.modifiedAt);
  }

  async function sweepLibrary({ signal, onProgress }) {
    const sweepId = crypto.createUuid();
    const countOutcome = startProgress(await photoLibrary.countPhotos(), onProgress);

    for (let offset = 0; ; offset += PAGE_SIZE) {
      if (signal.aborted) return;
      const photos = await photoLibrary.listPhotos({ offset, limit: PAGE_SIZE });
      if (photos.length === 0) break;
      const changedPhotos = await filterChangedPhotos(photos, sweepId);
      countOutcome('checked', photos.length - changedPhotos.length);
      for (const photo of changedPhotos) {
        if (signal.aborted) return;
        countOutcome(await processLibraryPhoto(photo, sweepId));
      }
    }

    // With limited access, an unseen photo may still exist.
    if ((await photoLibrary.getAccess()) === 'granted') {
      await database.runTransaction((transaction) => deleteUnseenAnalyses(transaction, sweepId));
    }
  }

  async function sweepFiles(fileUris, { signal, onProgress }) {
    const countOutcome = startProgress(fileUris.length, onProgress);
    for (const fileUri of fileUris) {
      if (signal.aborted) return;
      countOutcome(await processFile(fileUri));
    }
  }

  return { sweepLibrary, sweepFiles };
}
