import { getLinkableText, parseContentLines, unfoldLines } from './contentLines.js';
import { createField } from './fields.js';
import { createRecord } from './keyValueRecord.js';

const DATE_TIME = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(?:\d\d)?(Z)?)?$/i;

function formatDateTime(value) {
  const match = DATE_TIME.exec(value.trim());
  if (!match) return value;
  const [, year, month, day, hour, minute, utcMarker] = match;
  return [`${year}-${month}-${day}`, hour && `${hour}:${minute}`, utcMarker && 'UTC']
    .filter(Boolean)
    .join(' ');
}

export function readCalendarEvent(text) {
  if (!/^begin:v(?:calendar|event)/i.test(text)) return null;
  const lines = unfoldLines(text);
  const calendar = parseContentLines(lines);
  // A time zone definition before the event has a DTSTART of its own.
  const eventIndex = lines.findIndex((line) => /^begin:vevent/i.test(line));
  const { getValue } = createRecord(calendar.entries.slice(Math.max(0, eventIndex)));

  return {
    kind: 'event',
    title: getValue('SUMMARY'),
    fields: [
      createField('event', getValue('SUMMARY')),
      createField('starts', formatDateTime(getValue('DTSTART'))),
      createField('ends', formatDateTime(getValue('DTEND'))),
      createField('place', getValue('LOCATION')),
      createField('note', getValue('DESCRIPTION')),
    ],
    linkableText: getLinkableText(lines, calendar),
    unfoldedText: lines.join('\n'),
  };
}
