import { maskPhi } from '@wary/core/phi';

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('\0', ' ')
    .toLowerCase();
}

// A payload is stored as a JSON string, because SQLite bindings end text at the first NUL character.
function toScan({ payload, phiFound, isRedacted, ...columns }) {
  return {
    ...columns,
    payload: JSON.parse(payload),
    phiFound: Boolean(phiFound),
    isRedacted: Boolean(isRedacted),
  };
}

/** `searchText` is what a History search matches; it must not hold passwords. */
export async function insertScan(transaction, scan, searchText) {
  const { lastInsertRowId } = await transaction.runAsync(
    `INSERT INTO scans (id, createdAt, kind, payloadType, payloadKind, verdict, riskScore, phiFound,
       isRedacted, productId, title, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      scan.id,
      scan.createdAt,
      scan.kind,
      scan.payloadType,
      scan.payloadKind,
      scan.verdict,
      scan.riskScore,
      Number(scan.phiFound),
      Number(scan.isRedacted),
      scan.productId,
      scan.title,
      JSON.stringify(scan.payload),
    ],
  );
  await transaction.runAsync('INSERT INTO searchTexts (seq, text, maskedText) VALUES (?, ?, ?)', [
    lastInsertRowId,
    normalizeSearchText(searchText.includes(scan.title) ? searchText : `${scan.title}\n${searchText}`),
    scan.phiFound ? normalizeSearchText(maskPhi(searchText)) : null,
  ]);
  transaction.markChanged('scans');
}

/** Resolves to false when the scan no longer exists. */
export async function updateScanVerdict(transaction, scanId, { verdict, riskScore }) {
  const sql = 'UPDATE scans SET verdict = ?, riskScore = ? WHERE id = ?';
  const { changes } = await transaction.runAsync(sql, [verdict, riskScore, scanId]);
  transaction.markChanged('scans');
  return changes > 0;
}

/** Ends the pending state of every scan of `barcode` and titles it `title`. */
export async function completeProductScans(transaction, barcode, title) {
  await transaction.runAsync("UPDATE scans SET verdict = 'safe', title = ? WHERE productId = ?", [
    title,
    barcode,
  ]);
  await transaction.runAsync(
    'UPDATE searchTexts SET text = ? WHERE seq IN (SELECT seq FROM scans WHERE productId = ?)',
    [normalizeSearchText(`${title}\n${barcode}`), barcode],
  );
  transaction.markChanged('scans');
}

export async function selectScan(connection, scanId) {
  const row = await connection.getFirstAsync('SELECT * FROM scans WHERE id = ?', [scanId]);
  return row && toScan(row);
}

/** Newest first. With `masksPhi`, `searchText` is matched against masked text only. */
export async function selectScanPage(connection, { verdict, searchText, masksPhi, beforeSeq, limit }) {
  const conditions = ['seq < ?'];
  const params = [beforeSeq ?? Number.MAX_SAFE_INTEGER];
  if (verdict) {
    // A finished product scan is stored as 'safe' but has no safety verdict.
    conditions.push("verdict = ? AND kind = 'qr'");
    params.push(verdict);
  }
  if (searchText) {
    conditions.push(`instr(${masksPhi ? 'coalesce(maskedText, text)' : 'text'}, ?) > 0`);
    params.push(normalizeSearchText(searchText));
  }

  // CROSS JOIN keeps the narrow table as the outer loop.
  const source = searchText ? 'searchTexts CROSS JOIN scans USING (seq)' : 'scans';
  const orderColumn = searchText ? 'searchTexts.seq' : 'seq';
  const rows = await connection.getAllAsync(
    `SELECT scans.* FROM ${source} WHERE ${conditions.join(' AND ')} ORDER BY ${orderColumn} DESC LIMIT ?`,
    [...params, limit],
  );
  return rows.map(toScan);
}

/** Reads every page that a search scans, which leaves them in SQLite's cache. */
export function cacheSearchTexts(connection) {
  return connection.getFirstAsync('SELECT count(maskedText) FROM searchTexts');
}

async function deleteScansWhere(transaction, condition, params) {
  const { changes } = await transaction.runAsync(`DELETE FROM scans WHERE ${condition}`, params);
  transaction.markChanged('scans');
  return changes;
}

// Each resolves to the number of scans deleted. Dependent rows go by ON DELETE CASCADE.

export function deleteScanById(transaction, scanId) {
  return deleteScansWhere(transaction, 'id = ?', [scanId]);
}

export function deleteScansBefore(transaction, cutoffIsoTime) {
  return deleteScansWhere(transaction, 'createdAt < ?', [cutoffIsoTime]);
}

export function deleteAllScans(transaction) {
  return deleteScansWhere(transaction, 'TRUE', []);
}

export async function countScansBefore(connection, cutoffIsoTime) {
  const sql = 'SELECT count(*) AS scanCount FROM scans WHERE createdAt < ?';
  return (await connection.getFirstAsync(sql, [cutoffIsoTime])).scanCount;
}
