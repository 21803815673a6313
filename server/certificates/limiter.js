import createError from 'http-errors';
import { once } from 'node:events';

// Two seconds below the app's timeout, which leaves time for a round trip over a poor mobile connection.
const LOOKUP_TIMEOUT_MS = 4000;
const STALL_THRESHOLD_MS = 1000;
// One running and two queued. A slot is freed within STALL_THRESHOLD_MS, so no job waits much over 2 s.
const MAX_JOBS_PER_SLOT = 3;

const createBusyError = () => createError(503, { code: 'server_busy' });
const createTimeoutError = () => createError(504, { code: 'timeout' });

async function rejectOnAbort(signal) {
  await once(signal, 'abort');
  throw signal.reason;
}

/**
 * Returns `runLookup(lookup)`, which calls `lookup(signal)` under a timeout, `concurrency` at a time.
 * A stalled job yields its slot to a queued one, so silent hosts cannot starve healthy ones.
 */
export function createLookupLimiter(concurrency) {
  const queuedJobs = new Set();
  const runningJobs = new Set();
  const stalledJobs = new Set();
  let pendingDispatch = null;

  // One job starts in each turn of the event loop, so that a burst of handshakes does not delay cached replies.
  function scheduleDispatch() {
    pendingDispatch ??= setImmediate(dispatchNextJob);
  }

  function dispatchNextJob() {
    pendingDispatch = null;
    const [job] = queuedJobs;
    if (!job) return;
    if (runningJobs.size >= concurrency) {
      const [oldestStalledJob] = stalledJobs;
      oldestStalledJob?.controller.abort(createBusyError());
      return;
    }

    queuedJobs.delete(job);
    runningJobs.add(job);
    job.stallTimer = setTimeout(markStalled, STALL_THRESHOLD_MS, job);
    job.onSlotAcquired();
    scheduleDispatch();
  }

  function markStalled(job) {
    stalledJobs.add(job);
    scheduleDispatch();
  }

  function removeJob(job) {
    clearTimeout(job.stallTimer);
    [queuedJobs, runningJobs, stalledJobs].forEach((jobs) => jobs.delete(job));
    scheduleDispatch();
  }

  return async function runLookup(lookup) {
    if (runningJobs.size + queuedJobs.size >= concurrency * MAX_JOBS_PER_SLOT) throw createBusyError();

    const job = { controller: new AbortController() };
    const { signal } = job.controller;
    const slot = new Promise((resolve) => (job.onSlotAcquired = resolve));
    const timer = setTimeout(() => job.controller.abort(createTimeoutError()), LOOKUP_TIMEOUT_MS);
    queuedJobs.add(job);
    scheduleDispatch();

    try {
      return await Promise.race([rejectOnAbort(signal), slot.then(() => lookup(signal))]);
    } finally {
      clearTimeout(timer);
      removeJob(job);
    }
  };
}
