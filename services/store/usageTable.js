import { EMPTY_USAGE } from '@wary/core/quota';

export const USAGE_TOPIC = 'usage';

/** `date` is a local calendar date, as YYYY-MM-DD. */
export async function selectUsage(connection, date) {
  const usage = await connection.getFirstAsync(
    'SELECT scans, urlChecks, aiAnalyses, browserUses FROM usageDays WHERE date = ?',
    [date],
  );
  return usage ?? EMPTY_USAGE;
}

export async function saveUsage(transaction, date, { scans, urlChecks, aiAnalyses, browserUses }) {
  await transaction.runAsync(
    'REPLACE INTO usageDays (date, scans, urlChecks, aiAnalyses, browserUses) VALUES (?, ?, ?, ?, ?)',
    [date, scans, urlChecks, aiAnalyses, browserUses],
  );
  transaction.markChanged(USAGE_TOPIC);
}
