export async function insertAuditEntry(transaction, { seq, at, action, targetId, prevHash, hash }) {
  await transaction.runAsync(
    'INSERT INTO auditEntries (seq, at, action, targetId, prevHash, hash) VALUES (?, ?, ?, ?, ?, ?)',
    [seq, at, action, targetId, prevHash, hash],
  );
  transaction.markChanged('auditEntries');
}

/** Resolves to the entries that `anchor` is compared with. Each is undefined when it does not exist. */
export async function selectBoundaryEntries(connection, anchor) {
  const entries = await connection.getAllAsync(
    `SELECT * FROM auditEntries
     WHERE seq IN (?, (SELECT min(seq) FROM auditEntries), (SELECT max(seq) FROM auditEntries)) ORDER BY seq`,
    [anchor?.seq ?? null],
  );
  return {
    firstEntry: entries[0],
    lastEntry: entries[entries.length - 1],
    anchoredEntry: entries.find(({ seq }) => seq === anchor?.seq),
  };
}

/** Oldest first. By default, every entry: a row inserted below seq 1 must not escape verification. */
export function selectAuditEntriesAfter(connection, afterSeq = Number.MIN_SAFE_INTEGER, limit = -1) {
  return connection.getAllAsync('SELECT * FROM auditEntries WHERE seq > ? ORDER BY seq LIMIT ?', [
    afterSeq,
    limit,
  ]);
}

/** Newest first. */
export function selectAuditEntriesBefore(connection, beforeSeq, limit) {
  return connection.getAllAsync('SELECT * FROM auditEntries WHERE seq < ? ORDER BY seq DESC LIMIT ?', [
    beforeSeq ?? Number.MAX_SAFE_INTEGER,
    limit,
  ]);
}
