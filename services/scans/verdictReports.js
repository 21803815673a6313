import { findPhi } from '@wary/core/phi';
import { judge } from '@wary/core/verdict';
import { createStore } from 'zustand/vanilla';

import { getCheckReason } from '../../utils/checkText';
import { selectScan, updateScanVerdict } from '../store/scanTable';
import {
  markPayeeConfirmed,
  saveCertificates,
  saveCheckResults,
  selectAcceptedPayees,
  selectCertificates,
} from '../store/verdictTables';

export function toCheckResults(result) {
  return result.checks.map((check) => ({
    code: check.code,
    status: check.status,
    detail: getCheckReason(check),
  }));
}

function judgeReport(report) {
  const { payload, certificates, earlierPayees } = report;
  const result = judge(payload, { certificateOf: (host) => certificates.get(host) ?? null, earlierPayees });
  return { ...report, result };
}

/**
 * Holds, by scan id, the report that a Verdict screen shows:
 * `{ scan, payload, result, certificates, earlierPayees, isChecking, isSaved, isReopened }`.
 * `payload` includes unsaved secrets until the report is closed.
 */
export function createVerdictReports({ auditTrail, certApi, clock, database }) {
  const store = createStore(() => new Map());
  const latestRequestByScanId = new Map();

  const getReport = (scanId) => store.getState().get(scanId);

  function publishReport(report) {
    store.setState((reports) => new Map(reports).set(report.scan.id, report), true);
  }

  /** Does nothing once the report is closed. */
  function updateReport(scanId, changes) {
    const report = getReport(scanId);
    if (report) publishReport({ ...report, ...changes });
  }

  const markUnsaved = (scanId) => updateReport(scanId, { isSaved: false });

  function closeReport(scanId) {
    const reports = new Map(store.getState());
    reports.delete(scanId);
    store.setState(reports, true);
  }

  async function writeVerdict(transaction, { scan, result, certificates }) {
    const scanExists = await updateScanVerdict(transaction, scan.id, result);
    if (!scanExists) return;
    await saveCheckResults(transaction, scan.id, toCheckResults(result));
    await saveCertificates(transaction, scan.id, certificates);
  }

  function saveVerdict(report) {
    return database
      .runTransaction((transaction) => writeVerdict(transaction, report))
      .catch(() => markUnsaved(report.scan.id));
  }

  /** Publishes `report`, then fetches its missing certificates. History is updated even after it is closed. */
  async function showReport(report) {
    const scanId = report.scan.id;
    const missingHosts = report.result.hosts.filter((host) => !report.certificates.get(host)?.valid);
    publishReport({ ...report, isChecking: missingHosts.length > 0 });
    if (missingHosts.length === 0) return;

    const request = Promise.all(
      missingHosts.map(async (host) => [host, await certApi.fetchCertificate(host)]),
    );
    latestRequestByScanId.set(scanId, request);
    const replies = await request;
    if (latestRequestByScanId.get(scanId) !== request) return;
    latestRequestByScanId.delete(scanId);

    const certificates = new Map([
      ...report.certificates,
      ...replies.filter(([, certificate]) => certificate),
    ]);
    const checkedReport = judgeReport({ ...report, certificates });
    updateReport(scanId, { certificates, result: checkedReport.result, isChecking: false });
    await saveVerdict(checkedReport);
  }

  async function readReport(connection, scanId) {
    const storedScan = await selectScan(connection, scanId);
    if (!storedScan) return null;
    // A later release may recognise PHI that the one which stored the scan did not.
    const scan = { ...storedScan, phiFound: findPhi(storedScan.payload).length > 0 };

    const storedCertificates = await selectCertificates(connection, scanId);
    // A certificate that has expired since the scan no longer vouches for the host.
    const isCurrent = ([, { valid, validTo }]) => !valid || Date.parse(validTo) > clock.getTime();
    const certificates = new Map([...storedCertificates].filter(isCurrent));
    const report = judgeReport({
      scan,
      payload: scan.payload,
      certificates,
      earlierPayees: [],
      isSaved: true,
      isReopened: true,
    });

    const { payee } = report.result;
    if (!payee) return report;
    return judgeReport({
      ...report,
      earlierPayees: await selectAcceptedPayees(connection, payee.key, scan.seq),
    });
  }

  /** Judges a stored scan again, with the current lists. Resolves to false when the scan does not exist. */
  async function openReport(scanId) {
    if (getReport(scanId)) return true;

    const report = await database.runQuery((connection) => readReport(connection, scanId));
    if (!report) return false;
    await auditTrail.recordAction('scan.viewed', scanId);
    if (report.result.riskScore !== report.scan.riskScore) saveVerdict(report);
    showReport(report);
    return true;
  }

  /** Records that the user accepts the changed account of a payment code. */
  async function confirmPayee(scanId) {
    const report = await database.runTransaction(async (transaction) => {
      await markPayeeConfirmed(transaction, scanId);
      const confirmedReport = await readReport(transaction, scanId);
      if (!confirmedReport) throw new Error(`Cannot confirm the payee: scan ${scanId} is not stored`);
      await writeVerdict(transaction, confirmedReport);
      return confirmedReport;
    });
    updateReport(scanId, report);
  }

  const recheckCertificates = (scanId) => showReport(getReport(scanId));

  return {
    store,
    getReport,
    showReport,
    openReport,
    closeReport,
    markUnsaved,
    recheckCertificates,
    confirmPayee,
  };
}
