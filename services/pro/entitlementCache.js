import { INITIAL_RECORD, advanceRecordTime, getCurrentEntitlement } from '@wary/core/subscription';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { entitlementSchema } from '../api/EntitlementApi';

const STORAGE_KEY = 'wary.subscription.v1';

const recordSchema = z.object({
  purchase: z.object({ id: z.string(), platform: z.string(), receipt: z.string() }).nullable(),
  entitlement: entitlementSchema,
  provisionalGrant: z.object({ purchaseId: z.string(), endTime: z.number() }).nullable(),
  time: z.number(),
  clockOffsetMs: z.number(),
});

/**
 * Persists the subscription record and publishes the current entitlement in `store`.
 * A storage failure is not an error: the phone's store reports the purchase again at the next launch.
 */
export function createEntitlementCache({ clock, keyValueStorage }) {
  const store = createStore(() => getCurrentEntitlement(INITIAL_RECORD));
  let record = INITIAL_RECORD;
  let loadPromise = null;

  async function loadRecord() {
    try {
      record = recordSchema.parse(JSON.parse(await keyValueStorage.getItem(STORAGE_KEY)));
    } catch {
      record = INITIAL_RECORD;
    }
  }

  async function publishRecord(getNextRecord) {
    await (loadPromise ??= loadRecord());
    record = getNextRecord(advanceRecordTime(record, clock.getTime()));
    store.setState(getCurrentEntitlement(record), true);
  }

  /** Resolves to the entitlement at this moment, without any network request. */
  async function getEntitlement() {
    await publishRecord((currentRecord) => currentRecord);
    return store.getState();
  }

  /** Saves and resolves to `getNextRecord(record)`. By default only the record's time changes. */
  async function updateRecord(getNextRecord = (currentRecord) => currentRecord) {
    await publishRecord(getNextRecord);
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(record)).catch(() => {});
    return record;
  }

  return { store, getEntitlement, updateRecord };
}
