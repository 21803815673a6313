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
  // Saves a scan one query before its verdict. Only tasks in the database's queue read or write it.
  let cachedRead = null;

  function getUsageDate() {
    return format(clock.getTime(), 'yyyy-MM-dd');
  }

  /** Milliseconds until the next local midnight. */
  function getResetDelay() {
    const time = clock.getTime();
    return endOfDay(time).getTime() + 1 - time;
  }

  async function isExempt(resources) {
    return resources.length === 0 || (await subscription.getEntitlement()).isPro;
  }

  function assertWithinLimits(usage, resources) {
    const exhaustedResource = findExhaustedResource(usage, resources);
    if (exhaustedResource) throw new QuotaExceededError(exhaustedResource);
  }

  /** Today's usage, after every queued charge. */
  function readUsage() {
    return database.runQuery(async (connection) => {
      const date = getUsageDate();
      if (cachedRead?.date !== date) cachedRead = { date, usage: await selectUsage(connection, date) };
      return cachedRead.usage;
    });
  }

  /** Charges one use of each of `resources`, or rejects with QuotaExceededError and charges none. */
  async function chargeUsage(transaction, resources) {
    if (await isExempt(resources)) return;
    const date = getUsageDate();
    const usage = await selectUsage(transaction, date);
    assertWithinLimits(usage, resources);
    cachedRead = null;
    await saveUsage(transaction, date, incrementUsage(usage, resources));
  }

  /** Rejects like `chargeUsage`, without charging. Must be called outside a transaction. */
  async function assertAvailable(resources) {
    // Pro waits for the queue too, so that the caller's write starts as soon as this resolves.
    const usage = await readUsage();
    if (!(await isExempt(resources))) assertWithinLimits(usage, resources);
  }

  async function getRemainingUsage() {
    return getRemainingCounts(await readUsage());
  }

  return { chargeUsage, assertAvailable, getRemainingUsage, getUsageDate, getResetDelay };
}
