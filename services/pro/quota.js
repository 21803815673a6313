import { findExhaustedResource, getRemainingCounts, incrementUsage } from '@wary/core/quota';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';

import { saveUsage, selectUsage } from '../store/usageTable';

/** Today's free limit of `resource` is used up. Nothing was charged. */
export class QuotaExceededError extends Error {
  constructor(resource) {
    super(`Daily limit reached for resource "${resource}"`);
    this.resource = resource;
  }
}

/** Enforces the daily limits. `resources` is a list of keys of DAILY_LIMITS. Pro usage is not counted. */
export function createQuota({ clock, database, subscription }) {
  function getUsageDate() {
    return format(clock.getTime(), 'yyyy-MM-dd');
  }

  /** Milliseconds until the next local midnight. */
  function getResetDelay() {
    const time = clock.getTime();
    return endOfDay(time).getTime() + 1 - time;
  }

  /** Charges one use of each of `resources`, or rejects with QuotaExceededError and charges none. */
  async function chargeUsage(transaction, resources) {
    if (resources.length === 0 || (await subscription.getEntitlement()).isPro) return;
    const date = getUsageDate();
    const usage = await selectUsage(transaction, date);
    const exhaustedResource = findExhaustedResource(usage, resources);
    if (exhaustedResource) throw new QuotaExceededError(exhaustedResource);
    await saveUsage(transaction, date, incrementUsage(usage, resources));
  }

  async function getRemainingUsage() {
    return getRemainingCounts(
      await database.runQuery((connection) => selectUsage(connection, getUsageDate())),
    );
  }

  return { chargeUsage, getRemainingUsage, getUsageDate, getResetDelay };
}
