import { jest } from '@jest/globals';

import { createLookupLimiter } from '../../../server/certificates/limiter.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a lookup that takes `durationMs`, or never ends. The returned record is updated as it runs. */
function startLookup(runLookup, durationMs) {
  const record = { state: 'queued' };
  const result = runLookup((signal) => {
    Object.assign(record, { state: 'running', signal });
    return new Promise((resolve) => durationMs && setTimeout(resolve, durationMs));
  });
  result.then(
    () => (record.state = 'completed'),
    (error) => (record.state = error.code),
  );
  return record;
}

function startLookups(runLookup, count, durationMs) {
  return Array.from({ length: count }, () => startLookup(runLookup, durationMs));
}

const getStates = (lookups) => lookups.map(({ state }) => state);

test('a lookup is aborted after 4 s', async () => {
  const lookup = startLookup(createLookupLimiter(2));

  await jest.advanceTimersByTimeAsync(4000);

  expect(lookup.state).toBe('timeout');
  expect(lookup.signal.aborted).toBe(true);
});

test('a slow lookup completes when nothing is queued', async () => {
  const lookup = startLookup(createLookupLimiter(1), 3900);

  await jest.advanceTimersByTimeAsync(4000);

  expect(lookup.state).toBe('completed');
});

test('lookups beyond the concurrency wait for a slot, in order of arrival', async () => {
  const lookups = startLookups(createLookupLimiter(2), 5, 100);

  await jest.advanceTimersByTimeAsync(150);

  expect(getStates(lookups)).toEqual(['completed', 'completed', 'running', 'running', 'queued']);
});

test('a lookup is refused at once when the queue is full', async () => {
  const lookups = startLookups(createLookupLimiter(1), 4);

  await jest.advanceTimersByTimeAsync(10);

  expect(getStates(lookups)).toEqual(['running', 'queued', 'queued', 'server_busy']);
});

test('a queued lookup preempts one lookup only after that has stalled for 1 s', async () => {
  const runLookup = createLookupLimiter(1);
  const silentLookup = startLookup(runLookup);
  await jest.advanceTimersByTimeAsync(500);
  const lookups = [silentLookup, startLookup(runLookup)];

  await jest.advanceTimersByTimeAsync(490);
  expect(getStates(lookups)).toEqual(['running', 'queued']);

  await jest.advanceTimersByTimeAsync(20);
  expect(getStates(lookups)).toEqual(['server_busy', 'running']);
});

test('a new lookup preempts the oldest stalled lookup at once, and no other', async () => {
  const runLookup = createLookupLimiter(2);
  const olderLookup = startLookup(runLookup);
  await jest.advanceTimersByTimeAsync(100);
  const newerLookup = startLookup(runLookup);
  await jest.advanceTimersByTimeAsync(2000);

  const newestLookup = startLookup(runLookup);
  await jest.advanceTimersByTimeAsync(10);

  expect(getStates([olderLookup, newerLookup, newestLookup])).toEqual(['server_busy', 'running', 'running']);
});

test.each([0, 255, 256, 400, 500])(
  'a healthy lookup at index %i among 500 silent ones completes within 2 s',
  async (index) => {
    const runLookup = createLookupLimiter(256);
    startLookups(runLookup, index);
    const healthyLookup = startLookup(runLookup, 50);
    startLookups(runLookup, 500 - index);

    await jest.advanceTimersByTimeAsync(2000);

    expect(healthyLookup.state).toBe('completed');
  },
);

test('time in the queue counts toward the timeout', async () => {
  const lookups = startLookups(createLookupLimiter(256), 500);

  await jest.advanceTimersByTimeAsync(4000);

  expect(new Set(getStates(lookups))).toEqual(new Set(['server_busy', 'timeout']));
});

test('a failed lookup frees its slot', async () => {
  jest.useRealTimers();
  const runLookup = createLookupLimiter(1);

  await expect(runLookup(() => Promise.reject(new Error('Reset')))).rejects.toThrow('Reset');
  await expect(runLookup(async () => 'certificate')).resolves.toBe('certificate');
});
