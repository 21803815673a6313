import { parseBarcode } from '@wary/core/food';
import { findPhi } from '@wary/core/phi';
import { RESCAN_WINDOW_MS } from '@wary/core/quota';
import { MAX_PAYLOAD_LENGTH, judge } from '@wary/core/verdict';
import pLimit from 'p-limit';

import { QuotaExceededError } from '../pro/quota';
import { insertScan, selectScan } from '../store/scanTable';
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
export function createScanner({ auditTrail, clock, crypto, database, quota, verdictReports }) {
  // Submissions run one at a time, so that simultaneous events for one code are charged once.
  const runExclusively = pLimit(1);
  let recentScans = [];

  function findRecentScan(rescanKey) {
    const isRecent = ({ time }) => Math.abs(clock.getTime() - time) <= RESCAN_WINDOW_MS;
    recentScans = recentScans.filter(isRecent);
    return recentScans.find((entry) => entry.rescanKey === rescanKey)?.scan;
  }

  /** Charges `resources` and stores the scan in one transaction. Resolves to whether it is stored. */
  function saveScan(scan, { isRescan, resources, searchText, writeDetails }) {
    async function writeScan(transaction) {
      if (isRescan && (await selectScan(transaction, scan.id))) return;
      await quota.chargeUsage(transaction, resources);
      await insertScan(transaction, scan, searchText);
      await writeDetails?.(transaction, scan.id);
      await auditTrail.appendEntry(transaction, 'scan.created', scan.id);
    }
    return database.runTransaction(writeScan).then(
      () => true,
      () => false,
    );
  }

  /**
   * Resolves to `{ scan, savePromise }` as soon as the quota allows the scan, so that the verdict does not
   * wait for the disk. A rescan is free and keeps its row. Only an exceeded quota rejects.
   */
  async function recordScan({ rescanKey, columns, resources, ...saveOptions }) {
    const recentScan = findRecentScan(rescanKey);
    if (recentScan) {
      return {
        scan: recentScan,
        savePromise: saveScan(recentScan, { ...saveOptions, isRescan: true, resources: [] }),
      };
    }

    await quota.assertAvailable(resources).catch((error) => {
      if (error instanceof QuotaExceededError) throw error;
    });
    const time = clock.getTime();
    const scan = { id: crypto.createUuid(), createdAt: new Date(time).toISOString(), ...columns };
    recentScans.push({ rescanKey, scan, time });
    return { scan, savePromise: saveScan(scan, { ...saveOptions, resources }) };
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
    const { scan, savePromise } = await recordScan({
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

    verdictReports.showReport({
      scan,
      payload,
      result,
      certificates: new Map(),
      earlierPayees,
      isSaved: true,
    });
    savePromise.then((isSaved) => {
      if (!isSaved) verdictReports.markUnsaved(scan.id);
    });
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
