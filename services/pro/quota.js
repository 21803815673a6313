export class QuotaExceededError extends Error {}

export function createQuota() {
  return { chargeUsage: async () => {} };
}
