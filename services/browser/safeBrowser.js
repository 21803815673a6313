import pLimit from 'p-limit';

import { createBrowserSession } from './browserSession';

/**
 * A session exists only in memory and only after its charge, so a deep link to the browser's route,
 * or a reload of it, finds no session and contacts no site.
 */
export function createSafeBrowser({ auditTrail, certApi, database, fetchHop, quota, verdictReports }) {
  const sessionByScanId = new Map();
  // Openings run one at a time, so that a double tap is charged once.
  const runExclusively = pLimit(1);

  async function startSession(scanId) {
    const session = createBrowserSession({ certApi, fetchHop }, verdictReports.getReport(scanId));
    await database.runTransaction(async (transaction) => {
      await quota.chargeUsage(transaction, ['browserUses']);
      await auditTrail.appendEntry(transaction, 'browser.opened', scanId);
    });
    sessionByScanId.set(scanId, session);
    session.openScannedLink();
    return session;
  }

  const getSession = (scanId) => sessionByScanId.get(scanId) ?? null;

  /** Charges one browser use and starts loading the scan's link. Rejects with QuotaExceededError. */
  function openSession(scanId) {
    return runExclusively(() => getSession(scanId) ?? startSession(scanId));
  }

  function closeSession(scanId) {
    getSession(scanId)?.abortVisit();
    sessionByScanId.delete(scanId);
  }

  return { openSession, getSession, closeSession };
}
