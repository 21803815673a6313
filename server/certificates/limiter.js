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

  function startNewestJob() {
    if (runningJobs.size >= concurrency || queuedJobs.length === 0) return;
    const job = queuedJobs.pop();
    runningJobs.add(job);
    job.stallTimer = setTimeout(markStalled, STALL_THRESHOLD_MS, job);
    job.onSlotAcquired();
  }

  function preemptOldestStalledJob() {
    const [job] = stalledJobs;
    if (!job || queuedJobs.length === 0) return;
    abortJob(job, 503, 'server_busy');
    removeJob(job);
  }

  function markStalled(job) {
    stalledJobs.add(job);
    preemptOldestStalledJob();
  }

  function addJob(job) {
    queuedJobs.push(job);
    startNewestJob();
    preemptOldestStalledJob();
    if (queuedJobs.length > concurrency * QUEUED_JOBS_PER_SLOT)
      abortJob(queuedJobs.shift(), 503, 'server_busy');
  }

  function removeJob(job) {
    clearTimeout(job.stallTimer);
    stalledJobs.delete(job);
    runningJobs.delete(job);
    queuedJobs = queuedJobs.filter((queuedJob) => queuedJob !== job);
    startNewestJob();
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
