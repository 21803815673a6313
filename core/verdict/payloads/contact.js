import { getLinkableText, parseContentLines, unfoldLines } from './contentLines.js';
import { createField } from './fields.js';
import { parseKeyValueRecord } from './keyValueRecord.js';
import { getDialEffect } from './phone.js';

const MAX_REPEATED_FIELDS = 10;
const MECARD_PREFIX = /^mecard[:+]/i;

function joinParts(parts, separator) {
  return parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(separator);
}

function createContact({ getValue, getValues }, { name, partSeparator }) {
  const formatParts = (value) => joinParts(value.split(partSeparator), ', ');
  const phoneNumbers = getValues('TEL').map((number) => number.replace(/^tel:/i, ''));
  const createFields = (fieldName, values) =>
    values.slice(0, MAX_REPEATED_FIELDS).map((value) => createField(fieldName, value));
  const organization = formatParts(getValue('ORG'));
  return {
    payloadType: 'vcard',
    kind: 'vcard',
    title: name || organization,
    innerEffects: phoneNumbers.map(getDialEffect),
    fields: [
      createField('name', name),
      createField('organization', organization),
      createField('jobTitle', getValue('TITLE')),
      ...createFields('phone', phoneNumbers),
      ...createFields('email', getValues('EMAIL')),
      ...createFields('address', getValues('ADR').map(formatParts)),
      createField('birthday', getValue('BDAY').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')),
      createField('note', getValue('NOTE')),
    ],
  };
}

export function readVCard(text) {
  if (!/^begin:vcard/i.test(text)) return null;
  const lines = unfoldLines(text);
  const record = parseContentLines(lines);
  const [familyName, givenName, middleName, prefix, suffix] = record.getValue('N').split(';');
  const name =
    record.getValue('FN').trim() || joinParts([prefix, givenName, middleName, familyName, suffix], ' ');
  return {
    ...createContact(record, { name, partSeparator: ';' }),
    linkableText: getLinkableText(lines, record),
    unfoldedText: lines.join('\n'),
  };
}

export function readMeCard(text) {
  if (!MECARD_PREFIX.test(text)) return null;
  const record = parseKeyValueRecord(text.replace(MECARD_PREFIX, ''));
  const name = joinParts(record.getValue('N').split(',').reverse(), ' ');
  return {
    ...createContact(record, { name, partSeparator: ',' }),
    linkableText: record.entries.map((entry) => entry.text).join('\n'),
  };
}
