import { memo } from 'react';

import { getText } from '../../locales';
import { describeAuditEntry } from '../../utils/auditText';
import { formatDate, formatTime } from '../../utils/dates';
import { ListCard } from '../Card';
import { Row } from '../Row';

function getEntryHint({ seq, at }) {
  const number = getText('clinical.trail.entryNumber', { seq });
  // The time of an entry that was tampered with may not be a time.
  const time = Date.parse(at);
  return Number.isNaN(time) ? number : `${number} · ${formatDate(time)}, ${formatTime(time)}`;
}

export const AuditEntryRow = memo(function AuditEntryRow({ entry, isBroken }) {
  const { icon, label } = describeAuditEntry(entry);
  return (
    <ListCard testID="audit-entry" accessible>
      <Row
        icon={isBroken ? 'close-circle' : icon}
        tone={isBroken ? 'dangerous' : 'accent'}
        label={label}
        hint={getEntryHint(entry)}
      />
    </ListCard>
  );
});
