import { parseBarcode } from '@wary/core/food';
import { findPhi } from '@wary/core/phi';
import { RESCAN_WINDOW_MS } from '@wary/core/quota';
import { MAX_PAYLOAD_LENGTH, judge } from '@wary/core/verdict';
import pLimit from 'p-limit';

import { QuotaExceededError } from '../pro/quota';
import { insertScan } from '../store/scanTable';
import { saveCheckResults, savePayee, selectAcceptedPayees } from '../store/verdictTables';
import { toCheckResults } from './verdictReports';

/** The code cannot be checked. `reason` is 'empty', 'tooLong' or 'badBarcode'. Nothing was charged. */
export class InvalidCodeError extends Error {
  constructor(reason) {
    super(`Invalid code: ${reason}`);
    this.reason = reason;
  }
}

/** Takes a code from the camera, a photo or Paste through quota, judge and the store. */
export function createScanner({ auditTrail, clock, crypto, database, quota, scanHistory, verdictReports }) {
  // Submissions run one at a time, so that simultaneous events for one code are charged once.
  const runExclusively = pLimit(1);
  let recentScans = [];

  function findRecentScan(rescanKey) {
    const isRecent = ({ time }) => Math.abs(clock.getTime() - time) <= RESCAN_WINDOW_MS;
    recentScans = recentScans.filter(isRecent);
    return recentScans.find((entry) => entry.rescanKey === rescanKey)?.scan;
  }

  /**
   * Charges `resources` and stores the scan in one transaction; a rescan does neither.
   * Only an exceeded quota rejects: after a failed write the result is still shown, as unsaved.
   */
  async function recordScan({ rescanKey, columns, resources, searchText, writeDetails }) {
    const recentScan = findRecentScan(rescanKey);
    const scan = recentScan ?? {
      id: crypto.createUuid(),
      createdAt: new Date(clock.getTime()).toISOString(),
      ...columns,
    };

    let isSaved = true;
    try {
      if (recentScan && (await scanHistory.getScan(scan.id))) return { scan, isSaved };
      await database.runTransaction(async (transaction) => {
        if (!recentScan) await quota.chargeUsage(transaction, resources);
        await insertScan(transaction, scan, searchText);
        await writeDetails?.(transaction, scan.id);
        await auditTrail.appendEntry(transaction, 'scan.created', scan.id);
      });
    } catch (error) {
      if (error instanceof QuotaExceededError) throw error;
      isSaved = false;
    }
    if (!recentScan) recentScans.push({ rescanKey, scan, time: clock.getTime() });
    return { scan, isSaved };
  }

  async function submitProduct({ barcode, kind }, isPrepaid) {
    const { scan } = await recordScan({
      rescanKey: `product:${barcode}`,
      resources: isPrepaid ? [] : ['scans'],
      searchText: '',
      columns: {
        kind,
        payload: barcode,
        payloadType: 'other',
        payloadKind: 'product',
        title: barcode,
        verdict: 'pending',
        riskScore: 0,
        phiFound: false,
        isRedacted: false,
        productId: barcode,
      },
    });
    return scan;
  }

  function readAcceptedPayees(payee) {
    // With an unreadable store there is no History to compare with, and the report says that it is unsaved.
    return database.runQuery((connection) => selectAcceptedPayees(connection, payee.key)).catch(() => []);
  }

  async function submitPayload(payload) {
    let result = judge(payload);
    const earlierPayees = result.payee ? await readAcceptedPayees(result.payee) : [];
    if (earlierPayees.length > 0) result = judge(payload, { earlierPayees });

    const hasLink = result.links.length > 0 && !result.payment;
    const { scan, isSaved } = await recordScan({
      rescanKey: `qr:${payload}`,
      resources: hasLink ? ['scans', 'urlChecks'] : ['scans'],
      searchText: result.fields.some((field) => field.isSecret) ? '' : result.storablePayload,
      columns: {
        kind: 'qr',
        payload: result.storablePayload,
        payloadType: result.payloadType,
        payloadKind: result.kind,
        title: result.title,
        verdict: result.verdict,
        riskScore: result.riskScore,
        phiFound: findPhi(payload).length > 0,
        isRedacted: result.storablePayload !== payload,
        productId: null,
      },
      async writeDetails(transaction, scanId) {
        await saveCheckResults(transaction, scanId, toCheckResults(result));
        if (result.payee) await savePayee(transaction, scanId, result.payee);
      },
    });

    verdictReports.showReport({ scan, payload, result, certificates: new Map(), earlierPayees, isSaved });
    return scan;
  }

  /**
   * Resolves to the Scan. `symbology` is omitted for pasted text. `isPrepaid` marks a product number
   * taken from a link whose scan was already charged.
   * Rejects with InvalidCodeError or QuotaExceededError.
   */
  async function submitCode({ payload, symbology, isPrepaid = false }) {
    if (payload.length > MAX_PAYLOAD_LENGTH) throw new InvalidCodeError('tooLong');
    if (payload.trim() === '') throw new InvalidCodeError('empty');

    const productCode = symbology === 'qr' ? null : parseBarcode(payload, symbology);
    if (productCode) return runExclusively(() => submitProduct(productCode, isPrepaid));
    if (symbology && symbology !== 'qr') throw new InvalidCodeError('badBarcode');
    return runExclusively(() => submitPayload(payload));
  }

  /** Returns a scan that was just submitted, even one that could not be stored, or null. */
  function getRecentScan(scanId) {
    return recentScans.find(({ scan }) => scan.id === scanId)?.scan ?? null;
  }

  return { submitCode, getRecentScan };
}
