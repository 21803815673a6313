async function replaceRows(transaction, tableWithColumns, rows) {
  if (rows.length === 0) return;
  const placeholders = rows.map((row) => `(${row.map(() => '?').join(', ')})`).join(', ');
  await transaction.runAsync(
    `INSERT OR REPLACE INTO ${tableWithColumns} VALUES ${placeholders}`,
    rows.flat(),
  );
}

export function saveCheckResults(transaction, scanId, checkResults) {
  const rows = checkResults.map(({ code, status, detail }) => [scanId, code, status, detail]);
  return replaceRows(transaction, 'checkResults (scanId, code, status, detail)', rows);
}

/** `certificates` is a Map from host to certificate. */
export function saveCertificates(transaction, scanId, certificates) {
  const rows = [...certificates].map(([host, certificate]) => {
    const { org, country, issuer, validFrom = null, validTo, valid, reason = null } = certificate;
    return [scanId, host, org, country, issuer, validFrom, validTo, Number(valid), reason];
  });
  return replaceRows(
    transaction,
    'certificates (scanId, host, org, country, issuer, validFrom, validTo, valid, reason)',
    rows,
  );
}

export async function selectCertificates(connection, scanId) {
  const rows = await connection.getAllAsync(
    'SELECT host, org, country, issuer, validFrom, validTo, valid, reason FROM certificates WHERE scanId = ?',
    [scanId],
  );
  return new Map(rows.map(({ host, ...row }) => [host, { ...row, valid: Boolean(row.valid) }]));
}

export function savePayee(transaction, scanId, { key, accountIds, changedFrom }) {
  const row = [scanId, key, JSON.stringify(accountIds), changedFrom ? 'changed' : 'consistent'];
  return replaceRows(transaction, 'payees (scanId, payeeKey, accountIds, status)', [row]);
}

export function markPayeeConfirmed(transaction, scanId) {
  return transaction.runAsync("UPDATE payees SET status = 'confirmed' WHERE scanId = ?", [scanId]);
}

/**
 * The accounts accepted for `payeeKey` before the scan `beforeSeq`, and those that the user confirmed.
 * A changed account that nobody confirmed is left out, so scanning a swapped sticker twice still warns.
 */
export async function selectAcceptedPayees(connection, payeeKey, beforeSeq = Number.MAX_SAFE_INTEGER) {
  const rows = await connection.getAllAsync(
    `SELECT accountIds, createdAt, seq < ? AS isEarlier FROM payees JOIN scans ON scans.id = scanId
     WHERE payeeKey = ? AND (status = 'confirmed' OR (status = 'consistent' AND seq < ?))
     ORDER BY seq DESC`,
    [beforeSeq, payeeKey, beforeSeq],
  );
  // The first scan of a payee has nothing to differ from, whatever was confirmed after it.
  if (!rows.some((row) => row.isEarlier)) return [];
  return rows.map((row) => ({ accountIds: JSON.parse(row.accountIds), seenAt: row.createdAt }));
}
