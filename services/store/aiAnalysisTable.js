const TOPIC = 'aiAnalyses';

/**
 * Replaces the earlier analysis of the same asset, or of a picked copy of the same file, and takes over
 * its id, which an open screen may hold. Resolves to the stored id.
 */
export async function saveAnalysis(transaction, analysis) {
  const { assetId, fingerprint, imageUri, score, verdict, createdAt, modifiedAt, sweepId } = analysis;
  const [replacedRow] = await transaction.getAllAsync(
    'DELETE FROM aiAnalyses WHERE assetId = ? OR (fingerprint = ? AND sweepId IS NULL) RETURNING id',
    [assetId, fingerprint],
  );
  const { id } = replacedRow ?? analysis;
  const signals = JSON.stringify(analysis.signals);
  await transaction.runAsync(
    `INSERT INTO aiAnalyses (id, assetId, fingerprint, imageUri, score, verdict, createdAt, modifiedAt,
       sweepId, signals)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, assetId, fingerprint, imageUri, score, verdict, createdAt, modifiedAt, sweepId, signals],
  );
  transaction.markChanged(TOPIC);
  return id;
}

export async function selectAnalysis(connection, analysisId) {
  const row = await connection.getFirstAsync('SELECT * FROM aiAnalyses WHERE id = ?', [analysisId]);
  return row && { ...row, signals: JSON.parse(row.signals) };
}

export async function selectAssetIdByFingerprint(connection, fingerprint) {
  const sql = 'SELECT assetId FROM aiAnalyses WHERE fingerprint = ?';
  return (await connection.getFirstAsync(sql, [fingerprint]))?.assetId ?? null;
}

/** The `limit` highest scores with `verdict`, or with any verdict when it is null. */
export function selectTopAnalyses(connection, { verdict, limit }) {
  return connection.getAllAsync(
    `SELECT id, imageUri, score, verdict FROM aiAnalyses ${verdict ? 'WHERE verdict = ?' : ''}
     ORDER BY score DESC, seq LIMIT ?`,
    verdict ? [verdict, limit] : [limit],
  );
}

/** An object from verdict to count. A verdict with no analyses is absent. */
export async function countAnalysesByVerdict(connection) {
  const sql = 'SELECT verdict, count(*) AS analysisCount FROM aiAnalyses GROUP BY verdict';
  const rows = await connection.getAllAsync(sql, []);
  return Object.fromEntries(rows.map(({ verdict, analysisCount }) => [verdict, analysisCount]));
}

/** Records that sweep `sweepId` saw `assetIds`. Resolves to a Map from each stored one to its `modifiedAt`. */
export async function markAssetsSeen(transaction, assetIds, sweepId) {
  const placeholders = assetIds.map(() => '?').join(', ');
  const rows = await transaction.getAllAsync(
    `UPDATE aiAnalyses SET sweepId = ? WHERE assetId IN (${placeholders}) RETURNING assetId, modifiedAt`,
    [sweepId, ...assetIds],
  );
  return new Map(rows.map(({ assetId, modifiedAt }) => [assetId, modifiedAt]));
}

/** Deletes the analyses of library photos that sweep `sweepId` did not see. Picked files stay. */
export async function deleteUnseenAnalyses(transaction, sweepId) {
  await transaction.runAsync('DELETE FROM aiAnalyses WHERE sweepId <> ?', [sweepId]);
  transaction.markChanged(TOPIC);
}

export async function deleteAllAnalyses(transaction) {
  await transaction.runAsync('DELETE FROM aiAnalyses');
  transaction.markChanged(TOPIC);
}
