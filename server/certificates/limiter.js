import createError from 'http-errors';
import { once } from 'node:events';

// Two seconds below the app's timeout, which leaves time for a round trip over a poor mobile connection.
const LOOKUP_TIMEOUT_MS = 4000;
const STALL_THRESHOLD_MS = 1000;
const QUEUED_JOBS_PER_SLOT = 8;

async function rejectOnAbort(signal) {
  await once(signal, 'abort');
  throw signal.reason;
}

function abortJob(job, status, code) {
  job.controller.abort(createError(status, { code }));
}

/**
 * Returns `runLookup(lookup)`, which calls `lookup(signal)` under a timeout, `concurrency` at a time.
 * So that silent hosts cannot starve healthy ones, a stalled job yields its slot to a queued one, and the
 * queue is last in, first out.
 */
export function createLookupLimiter(concurrency) {
  const runningJobs = new Set();
  const stalledJobs = new Set();
  let queuedJobs = [];
  let pendingDispatch = null;

  // One job starts in each turn of the event loop, so that a burst of handshakes does not delay cached replies.
  function scheduleDispatch() {
    pendingDispatch ??= setImmediate(dispatchNewestJob);
  }

  function dispatchNewestJob() {
    pendingDispatch = null;
    if (queuedJobs.length === 0) return;
    if (runningJobs.size >= concurrency) {
      const [oldestStalledJob] = stalledJobs;
      if (oldestStalledJob) abortJob(oldestStalledJob, 503, 'server_busy');
      return;
    }

    const job = queuedJobs.pop();
    runningJobs.add(job);
    job.stallTimer = setTimeout(markStalled, STALL_THRESHOLD_MS, job);
    job.onSlotAcquired();
    scheduleDispatch();
  }

  function markStalled(job) {
    stalledJobs.add(job);
    scheduleDispatch();
  }

  function addJob(job) {
    queuedJobs.push(job);
    const isOverflowing = runningJobs.size + queuedJobs.length > concurrency * (1 + QUEUED_JOBS_PER_SLOT);
    if (isOverflowing) abortJob(queuedJobs.shift(), 503, 'server_busy');
    scheduleDispatch();
  }

  function removeJob(job) {
    clearTimeout(job.stallTimer);
    stalledJobs.delete(job);
    runningJobs.delete(job);
    queuedJobs = queuedJobs.filter((queuedJob) => queuedJob !== job);
    scheduleDispatch();
  }

  return async function runLookup(lookup) {
    const job = { controller: new AbortController() };
    const { signal } = job.controller;
    const slot = new Promise((resolve) => (job.onSlotAcquired = resolve));
    const result = Promise.race([rejectOnAbort(signal), slot.then(() => lookup(signal))]);
    const timer = setTimeout(abortJob, LOOKUP_TIMEOUT_MS, job, 504, 'timeout');

    addJob(job);
    try {
      return await result;
    } finally {
      clearTimeout(timer);
      removeJob(job);
    }
  };
}
