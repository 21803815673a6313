import { decodePercentEscapes } from '../percentEncoding.js';
import { createRecord } from './keyValueRecord.js';
import { splitOnce } from './uriParts.js';

const LINE_BREAK = /\r\n|\r|\n/;
const FOLD = /(?:\r\n|\r|\n)[ \t]/g;

const isQuotedPrintable = (line) => /^[^:]*quoted-printable/i.test(line);

/** Joins the continuation lines of a vCard or iCalendar text. */
export function unfoldLines(text) {
  const lines = [];
  let isContinued = false;
  for (const line of text.replace(FOLD, '').split(LINE_BREAK)) {
    const joinedLine = isContinued ? lines.pop().slice(0, -1) + line : line;
    lines.push(joinedLine);
    isContinued = line.endsWith('=') && (isContinued || isQuotedPrintable(line));
  }
  return lines;
}

function parseContentLine(line) {
  if (!line.includes(':')) return { key: '', value: '' };
  const [head, encodedValue] = splitOnce(line, ':');
  const escapedValue = isQuotedPrintable(line)
    ? decodePercentEscapes(encodedValue.replace(/%/g, '%25').replace(/=(?=[0-9a-f]{2})/gi, '%'))
    : encodedValue;
  const value = escapedValue.replace(/\\([n,;:\\])/gi, (_, escaped) => (/n/i.test(escaped) ? '\n' : escaped));
  // "item1.URL;TYPE=work" has the key URL.
  const key = splitOnce(head, ';')[0].split('.').pop().trim().toUpperCase();
  return { key, value };
}

/** Reads unfolded `NAME;PARAMETER=x:value` lines. Values stay whole, so that a comma cannot split a link. */
export function parseContentLines(lines) {
  return createRecord(lines.map(parseContentLine));
}

// Identifiers, which can look like addresses but which no app opens.
const OPAQUE_KEYS = new Set(['UID', 'PRODID', 'TZID', 'TZURL']);
const PROPERTY_START = /^(?!https?:)(?:[\w-]+\.)?[\w-]+[;:](?!\/)/i;

/** The text of `lines` in which a link could stand: each value, and each line that is not a property. */
export function getLinkableText(lines, { entries }) {
  return entries
    .map(({ key, value }, index) => {
      if (OPAQUE_KEYS.has(key)) return '';
      return PROPERTY_START.test(lines[index]) ? value : lines[index];
    })
    .join('\n');
}
