import {
  cacheSearchTexts,
  deleteAllScans,
  deleteScanById,
  selectScan,
  selectScanPage,
} from '../store/scanTable';

const PAGE_SIZE = 30;

export function createScanHistory({ auditTrail, database }) {
  /** Resolves to `{ scans, nextCursor }`; `nextCursor` is null on the last page. */
  async function listScans({ cursor, ...filters } = {}) {
    const scans = await database.runQuery((connection) =>
      selectScanPage(connection, { ...filters, beforeSeq: cursor, limit: PAGE_SIZE }),
    );
    return { scans, nextCursor: scans.length === PAGE_SIZE ? scans[PAGE_SIZE - 1].seq : null };
  }

  /** Speeds up the first search. A failure is left for that search to report. */
  function prepareSearch() {
    database.runQuery(cacheSearchTexts).catch(() => {});
  }

  function getScan(scanId) {
    return database.runQuery((connection) => selectScan(connection, scanId));
  }

  function deleteScan(scanId) {
    return database.runTransaction(async (transaction) => {
      const deletedCount = await deleteScanById(transaction, scanId);
      if (deletedCount > 0) await auditTrail.appendEntry(transaction, 'scan.deleted', scanId);
    });
  }

  function clearHistory() {
    return database.runTransaction(async (transaction) => {
      await deleteAllScans(transaction);
      await auditTrail.appendEntry(transaction, 'history.cleared');
    });
  }

  return { listScans, prepareSearch, getScan, deleteScan, clearHistory };
}
