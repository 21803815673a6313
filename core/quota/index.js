/** A payload submitted again within this time is not charged. */
export const RESCAN_WINDOW_MS = 10_000;

/** What a free user may use in one local calendar day. */
export const DAILY_LIMITS = { scans: 5, urlChecks: 3, aiAnalyses: 1, browserUses: 3 };

export const RESOURCES = Object.keys(DAILY_LIMITS);

function mapResources(getCount) {
  return Object.fromEntries(RESOURCES.map((resource) => [resource, getCount(resource)]));
}

export const EMPTY_USAGE = mapResources(() => 0);

export function getRemainingCounts(usage) {
  return mapResources((resource) => Math.max(0, DAILY_LIMITS[resource] - usage[resource]));
}

/** Returns the first of `resources` whose daily limit `usage` has reached, or null. */
export function findExhaustedResource(usage, resources) {
  return resources.find((resource) => usage[resource] >= DAILY_LIMITS[resource]) ?? null;
}

export function incrementUsage(usage, resources) {
  return mapResources((resource) => usage[resource] + (resources.includes(resource) ? 1 : 0));
}
