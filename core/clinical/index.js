export { auditDevice } from './deviceAudit.js';
export { hasLockTimedOut } from './lockTimeout.js';
export { RETENTION_DAY_OPTIONS, getRetentionCutoff, isShorterRetention } from './retention.js';
