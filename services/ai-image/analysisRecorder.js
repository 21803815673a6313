import { analyzeImage, UnreadableImageError } from '@wary/core/ai-image';

import { saveAnalysis, selectAssetIdByFingerprint } from '../store/aiAnalysisTable';

export function createAnalysisRecorder({ clock, crypto, database, imageFiles, quota }) {
  async function analyzeFile(fileUri) {
    let file;
    try {
      file = await imageFiles.openFile(fileUri);
      return await analyzeImage(file);
    } catch (cause) {
      throw cause instanceof UnreadableImageError
        ? cause
        : new UnreadableImageError('inaccessible', { cause });
    } finally {
      file?.close();
    }
  }

  /**
   * Analyzes and stores the file at `fileUri`, and resolves to the id of the analysis. A library photo
   * passes `origin`: `{ assetId, imageUri, modifiedAt, sweepId }`. Only a file that is not stored yet is
   * charged. Rejects with UnreadableImageError or QuotaExceededError, and then changes nothing.
   */
  return async function recordAnalysis(fileUri, origin) {
    const result = await analyzeFile(fileUri);
    return database.runTransaction(async (transaction) => {
      const storedAssetId = await selectAssetIdByFingerprint(transaction, result.fingerprint);
      if (!storedAssetId) await quota.chargeUsage(transaction, ['aiAnalyses']);
      return saveAnalysis(transaction, {
        ...result,
        id: crypto.createUuid(),
        createdAt: new Date(clock.getTime()).toISOString(),
        // The picker gives a new copy each time, and often no asset id.
        assetId: storedAssetId ?? result.fingerprint,
        imageUri: fileUri,
        modifiedAt: null,
        sweepId: null,
        ...origin,
      });
    });
  };
}
