import { EMPTY_HEAD, selectFirstBreak } from './chain.js';

// An anchor is `{ seq, hash, recordedBreak }`: a copy of the trail's head, kept outside the database.
// It moves on with each entry, so `recordedBreak` preserves a mismatch that an append has seen.

export const RESTART_ACTION = 'trail.restarted';

export function createAnchor({ seq, hash } = EMPTY_HEAD, recordedBreak = null) {
  return { seq, hash, recordedBreak };
}

/** The first event of a trail that replaces the lost trail of `anchor`, as after a reinstall. */
export function createRestartEvent(anchor) {
  return { action: RESTART_ACTION, targetId: `${anchor.seq}:${anchor.hash}` };
}

function findMismatch(anchor, { lastEntry, anchoredEntry }) {
  if (lastEntry.seq < anchor.seq) return { seq: lastEntry.seq + 1, reason: 'missing' };
  // Entries past the anchor are no break: the app can stop between a commit and the anchor's write.
  const isMatch = anchor.seq === 0 || anchoredEntry?.hash === anchor.hash;
  return isMatch ? null : { seq: anchor.seq, reason: 'rebuilt' };
}

/**
 * Compares `anchor`, which may be null, with a trail's first and last entries and its entry at `anchor.seq`.
 * Returns null, or `{ seq, reason }` with the reason 'missing', 'rebuilt' or 'unanchored'.
 */
export function findAnchorBreak(anchor, { firstEntry, lastEntry, anchoredEntry }) {
  if (!lastEntry) return null;
  if (!anchor) return { seq: lastEntry.seq, reason: 'unanchored' };

  const isAnchorOfLostTrail =
    firstEntry.action === RESTART_ACTION && firstEntry.targetId === createRestartEvent(anchor).targetId;
  if (isAnchorOfLostTrail) return null;
  return selectFirstBreak([anchor.recordedBreak, findMismatch(anchor, { lastEntry, anchoredEntry })]);
}
