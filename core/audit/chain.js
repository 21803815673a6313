/** The head of a trail without entries. Its hash is the first entry's `prevHash`. */
export const EMPTY_HEAD = { seq: 0, hash: '0'.repeat(64) };

// JSON keeps the fields apart, so that no two entries share a hash input.
function getHashInput({ seq, at, action, targetId, prevHash }) {
  return prevHash + JSON.stringify([seq, at, action, targetId]);
}

/** Resolves to the entry that follows `head`. `computeSha256(text)` resolves to a lower-case hex digest. */
export async function createEntry(head, { at, action, targetId }, computeSha256) {
  const entry = { seq: head.seq + 1, at, action, targetId, prevHash: head.hash };
  return { ...entry, hash: await computeSha256(getHashInput(entry)) };
}

/**
 * Checks that `entries` continue the chain from `head`. Resolves to null, or to `{ seq, reason }` for the
 * first entry that is 'missing', 'edited', or 'unlinked' from the entry before it.
 */
export async function findChainBreak(head, entries, computeSha256) {
  const hashes = await Promise.all(entries.map((entry) => computeSha256(getHashInput(entry))));
  for (let index = 0; index < entries.length; index += 1) {
    const previous = entries[index - 1] ?? head;
    const { seq, prevHash, hash } = entries[index];
    if (seq !== previous.seq + 1) return { seq: previous.seq + 1, reason: 'missing' };
    if (hash !== hashes[index]) return { seq, reason: 'edited' };
    if (prevHash !== previous.hash) return { seq, reason: 'unlinked' };
  }
  return null;
}

/** Returns the break with the lowest `seq`, the first on a tie. `breaks` may hold nulls. */
export function selectFirstBreak(breaks) {
  return breaks.reduce((first, next) => (next && (!first || next.seq < first.seq) ? next : first), null);
}
