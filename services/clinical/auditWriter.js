import { EMPTY_HEAD, createAnchor, createEntry, createRestartEvent, findAnchorBreak } from '@wary/core/audit';

import { insertAuditEntry, selectBoundaryEntries } from '../store/auditTable';
import { readAnchor, writeAnchor } from './anchorStore';

/** Returns `appendEvents(transaction, events)`, which chains each `{ action, targetId }` and moves the anchor. */
export function createAuditWriter({ clock, crypto, secureStorage }) {
  return async function appendEvents(transaction, events) {
    // undefined means unreadable. The events are still recorded, and the anchor is left as it is.
    const anchor = await readAnchor(secureStorage).catch(() => undefined);
    const boundaryEntries = await selectBoundaryEntries(transaction, anchor);
    const isNewTrail = !boundaryEntries.lastEntry;
    if (isNewTrail && anchor === undefined)
      throw new Error('Cannot start the audit trail: the anchor is unreadable');
    // An anchor precedes the first entry, so that entries without one are always a break.
    if (isNewTrail && !anchor) await writeAnchor(secureStorage, createAnchor());
    const restartEvents = isNewTrail && anchor?.seq > 0 ? [createRestartEvent(anchor)] : [];

    const at = new Date(clock.getTime()).toISOString();
    let head = boundaryEntries.lastEntry ?? EMPTY_HEAD;
    for (const event of [...restartEvents, ...events]) {
      head = await createEntry(head, { at, ...event }, crypto.computeSha256);
      await insertAuditEntry(transaction, head);
    }

    if (anchor === undefined) return;
    const nextAnchor = createAnchor(head, findAnchorBreak(anchor, boundaryEntries));
    // An anchor that lags is no break, and the next append catches it up.
    transaction.addCommitHook(() => writeAnchor(secureStorage, nextAnchor).catch(() => {}));
  };
}
