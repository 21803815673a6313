import { getRetentionCutoff } from '@wary/core/clinical';

import { countScansBefore, deleteScansBefore } from '../store/scanTable';

export function createRetention({ auditTrail, clock, database, settings }) {
  /** Resolves to the number of scans that a retention of `retentionDays` would delete now. */
  function countExpiredScans(retentionDays) {
    const cutoff = getRetentionCutoff(retentionDays, clock.getTime());
    return database.runQuery((connection) => countScansBefore(connection, cutoff));
  }

  async function purgeExpiredScans() {
    const { clinicalMode, retentionDays } = settings.getSettings();
    if (!clinicalMode || retentionDays === null) return;

    const cutoff = getRetentionCutoff(retentionDays, clock.getTime());
    await database.runTransaction(async (transaction) => {
      const deletedCount = await deleteScansBefore(transaction, cutoff);
      if (deletedCount > 0)
        await auditTrail.appendEntry(transaction, 'history.purged', `count=${deletedCount}`);
    });
  }

  return { countExpiredScans, purgeExpiredScans };
}
