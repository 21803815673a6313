const DAY_MS = 24 * 60 * 60 * 1000;

/** null keeps scans until the user deletes them. */
export const RETENTION_DAY_OPTIONS = [7, 30, 90, 365, null];

/** The ISO time before which a scan has outlived `retentionDays` at `time`. */
export function getRetentionCutoff(retentionDays, time) {
  return new Date(time - retentionDays * DAY_MS).toISOString();
}

export function isShorterRetention(retentionDays, currentRetentionDays) {
  return (retentionDays ?? Infinity) < (currentRetentionDays ?? Infinity);
}
