import {
  EMPTY_HEAD,
  RESTART_ACTION,
  findAnchorBreak,
  findChainBreak,
  selectFirstBreak,
} from '@wary/core/audit';

import { selectAuditEntriesAfter, selectBoundaryEntries } from '../store/auditTable';
import { readAnchor } from './anchorStore';

const BATCH_SIZE = 500;

/** Returns `verifyTrail()`, which resolves to `{ entryCount, firstBreak, isEarlierTrailMissing }`. */
export function createAuditVerifier({ crypto, database, secureStorage }) {
  // One query a batch, so that memory stays flat and a scan need not wait for the whole trail.
  const readBatch = (afterSeq) =>
    database.runQuery((connection) => selectAuditEntriesAfter(connection, afterSeq, BATCH_SIZE));

  async function findStoredChainBreak() {
    let head = EMPTY_HEAD;
    for (let entries = await readBatch(); entries.length > 0; entries = await readBatch(head.seq)) {
      const chainBreak = await findChainBreak(head, entries, crypto.computeSha256);
      if (chainBreak) return chainBreak;
      head = entries[entries.length - 1];
    }
    return null;
  }

  async function readAnchorAndEntries(connection) {
    const anchor = await readAnchor(secureStorage);
    return { anchor, ...(await selectBoundaryEntries(connection, anchor)) };
  }

  return async function verifyTrail() {
    const { anchor, ...boundaryEntries } = await database.runQuery(readAnchorAndEntries);
    const { firstEntry, lastEntry } = boundaryEntries;
    return {
      entryCount: lastEntry?.seq ?? 0,
      firstBreak: selectFirstBreak([await findStoredChainBreak(), findAnchorBreak(anchor, boundaryEntries)]),
      isEarlierTrailMissing: firstEntry ? firstEntry.action === RESTART_ACTION : anchor?.seq > 0,
    };
  };
}
