import createError from 'http-errors';
import { once } from 'node:events';
import pLimit from 'p-limit';

// One second below the app's timeout, which leaves time for the round trip.
const LOOKUP_TIMEOUT_MS = 5000;
const STALL_THRESHOLD_MS = 1000;
// Each slot is freed within STALL_THRESHOLD_MS on demand, so this bounds the wait in the queue to 2 s.
const QUEUED_LOOKUPS_PER_SLOT = 2;

async function rejectOnAbort(signal) {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

/**
 * Returns `runLookup(lookup)`, which calls `lookup(signal)` under a timeout, `concurrency` at a time.
 * A stalled lookup yields its slot to a queued one, so silent hosts cannot starve healthy ones.
 */
export function createLookupLimiter(concurrency) {
  const runInSlot = pLimit(concurrency);
  const stalledControllers = new Set();

  function preemptOldestStalledLookup() {
    const [controller] = stalledControllers;
    stalledControllers.delete(controller);
    controller?.abort(createError(503, { code: 'server_busy' }));
  }

  async function runPreemptibly(lookup, controller) {
    const stallTimer = setTimeout(() => {
      stalledControllers.add(controller);
      if (runInSlot.pendingCount > 0) preemptOldestStalledLookup();
    }, STALL_THRESHOLD_MS);

    try {
      return await Promise.race([rejectOnAbort(controller.signal), lookup(controller.signal)]);
    } finally {
      clearTimeout(stallTimer);
      stalledControllers.delete(controller);
    }
  }

  return async function runLookup(lookup) {
    const lookupCount = runInSlot.activeCount + runInSlot.pendingCount;
    if (lookupCount >= concurrency * (1 + QUEUED_LOOKUPS_PER_SLOT)) {
      throw createError(503, { code: 'server_busy' });
    }
    if (lookupCount >= concurrency) preemptOldestStalledLookup();

    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(createError(504, { code: 'timeout' })),
      LOOKUP_TIMEOUT_MS,
    );
    try {
      return await runInSlot(runPreemptibly, lookup, controller);
    } finally {
      clearTimeout(timer);
    }
  };
}
