const DAY_MS = 24 * 60 * 60 * 1000;

/** How long Pro holds when the phone's store reports a subscription that the server cannot verify. */
const PROVISIONAL_PRO_MS = 3 * DAY_MS;

export const FREE_ENTITLEMENT = {
  isPro: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  willRenew: false,
};

/**
 * What the app persists about the subscription.
 * - `purchase`: the latest `{ id, platform, receipt }` from the phone's store.
 * - `entitlement`: the server's latest reply.
 * - `provisionalGrant`: `{ purchaseId, endTime }`; one purchase gets one grant between verifications.
 * - `time`: a monotonic estimate of the real time, `clockOffsetMs` ahead of the phone's clock.
 */
export const INITIAL_RECORD = {
  purchase: null,
  entitlement: FREE_ENTITLEMENT,
  provisionalGrant: null,
  time: 0,
  clockOffsetMs: 0,
};

/** A backward jump of `deviceTime` is added to the offset, so `time` keeps running from where it was. */
export function advanceRecordTime(record, deviceTime) {
  const time = Math.max(record.time, deviceTime + record.clockOffsetMs);
  return { ...record, time, clockOffsetMs: time - deviceTime };
}

/** Applies `activePurchase`, the subscription that the phone's store reports, or null for none. */
export function applyStoreReport(record, activePurchase) {
  return activePurchase ? { ...record, purchase: activePurchase } : { ...record, provisionalGrant: null };
}

/** Applies the server's reply for `record.purchase`. Its `verifiedAt` corrects the time in either direction. */
export function applyVerification(record, { verifiedAt, ...entitlement }, isActiveInStore) {
  const time = verifiedAt ? Date.parse(verifiedAt) : record.time;
  const clockOffsetMs = record.clockOffsetMs + time - record.time;
  const verifiedRecord = { ...record, entitlement, provisionalGrant: null, time, clockOffsetMs };

  if (entitlement.isPro) return verifiedRecord;
  if (!isActiveInStore) return { ...verifiedRecord, purchase: null };
  // An already expired grant, so that a refused purchase does not become Pro by going offline.
  return { ...verifiedRecord, provisionalGrant: { purchaseId: record.purchase.id, endTime: time } };
}

function hasUnexpiredEntitlement({ entitlement, time }) {
  return entitlement.isPro && time < Date.parse(entitlement.expiresAt);
}

/** Applies a failure to reach the server about `record.purchase`. */
export function applyVerificationFailure(record, isActiveInStore) {
  const purchaseId = record.purchase.id;
  const wasGranted = record.provisionalGrant?.purchaseId === purchaseId;
  if (!isActiveInStore || wasGranted || hasUnexpiredEntitlement(record)) return record;
  return { ...record, provisionalGrant: { purchaseId, endTime: record.time + PROVISIONAL_PRO_MS } };
}

/** The entitlement at `record.time`, with `isProvisional` and, for a verified one, `remainingDayCount`. */
export function getCurrentEntitlement(record) {
  const { entitlement, provisionalGrant, time } = record;
  if (hasUnexpiredEntitlement(record)) {
    const remainingDayCount = Math.ceil((Date.parse(entitlement.expiresAt) - time) / DAY_MS);
    return { ...entitlement, isProvisional: false, remainingDayCount };
  }
  if (provisionalGrant && time < provisionalGrant.endTime) {
    const expiresAt = new Date(provisionalGrant.endTime).toISOString();
    return { ...FREE_ENTITLEMENT, isPro: true, expiresAt, isProvisional: true };
  }
  return { ...FREE_ENTITLEMENT, isProvisional: false };
}
