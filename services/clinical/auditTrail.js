import { serializeExport } from '@wary/core/audit';

import { selectAuditEntriesAfter, selectAuditEntriesBefore } from '../store/auditTable';
import { readAnchor } from './anchorStore';
import { createAuditVerifier } from './auditVerifier';
import { createAuditWriter } from './auditWriter';

const PAGE_SIZE = 50;

export function createAuditTrail({ clock, crypto, database, fileSharing, secureStorage, settings }) {
  const appendEvents = createAuditWriter({ clock, crypto, secureStorage });
  const verifyTrail = createAuditVerifier({ crypto, database, secureStorage });

  const isRecording = () => settings.getSettings().clinicalMode;
  const recordEvents = (events) =>
    database.runTransaction((transaction) => appendEvents(transaction, events));

  /** In clinical mode, records `action` as part of `transaction`. `targetId` must never hold scanned text. */
  async function appendEntry(transaction, action, targetId = null) {
    if (isRecording()) await appendEvents(transaction, [{ action, targetId }]);
  }

  /** Like appendEntry, in a transaction of its own. */
  async function recordAction(action, targetId = null) {
    if (isRecording()) await recordEvents([{ action, targetId }]);
  }

  /** Records outside clinical mode too, because the change that turns the mode on is logged before it is saved. */
  function recordSettingChanges(changes) {
    return recordEvents(
      Object.entries(changes).map(([name, value]) => ({
        action: 'setting.changed',
        targetId: `${name}=${value}`,
      })),
    );
  }

  /** Resolves to `{ entries, nextCursor }`, newest first; `nextCursor` is null on the last page. */
  async function listEntries(cursor = null) {
    const entries = await database.runQuery((connection) =>
      selectAuditEntriesBefore(connection, cursor, PAGE_SIZE),
    );
    return { entries, nextCursor: entries.length === PAGE_SIZE ? entries[PAGE_SIZE - 1].seq : null };
  }

  /** Records the export, then offers the whole trail as a file in the share sheet. */
  async function exportTrail() {
    await recordEvents([{ action: 'trail.exported', targetId: null }]);
    const exportedAt = new Date(clock.getTime()).toISOString();
    const trail = await database.runQuery(async (connection) => ({
      // The entries must stay exportable when secure storage fails; the file then verifies as unanchored.
      anchor: await readAnchor(secureStorage).catch(() => null),
      entries: await selectAuditEntriesAfter(connection),
    }));
    const fileName = `wary-audit-trail-${exportedAt.slice(0, 10)}.json`;
    await fileSharing.shareJsonFile(fileName, serializeExport({ exportedAt, ...trail }));
  }

  return { appendEntry, recordAction, recordSettingChanges, listEntries, verifyTrail, exportTrail };
}
