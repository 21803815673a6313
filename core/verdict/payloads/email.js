import { createField } from './fields.js';
import { parseKeyValueRecord } from './keyValueRecord.js';
import { parseUri, splitOnce } from './uriParts.js';

function parseMailto(text) {
  const { path, getValues } = parseUri(text);
  return {
    to: [path, ...getValues('to')].filter(Boolean).join(','),
    cc: getValues('cc').join(','),
    bcc: getValues('bcc').join(','),
    subject: getValues('subject').join(' '),
    body: getValues('body').join('\n'),
  };
}

function parseMatmsg(text) {
  const record = splitOnce(text, ':')[1];
  // Escaping the line breaks keeps a body of several lines in one entry.
  const { getValue, getValues } = parseKeyValueRecord(record.replace(/\r?\n/g, '\\\n'));
  return { to: getValues('TO').join(','), subject: getValue('SUB'), body: getValue('BODY') };
}

function parseSmtp(text) {
  const [, to, subject, ...bodyParts] = text.split(':');
  return { to, subject, body: bodyParts.join(':') };
}

const FORMATS = [
  [/^mailto:/i, parseMailto],
  [/^matmsg:/i, parseMatmsg],
  [/^smtp:[^\s/:@]+@/i, parseSmtp],
];

/** The address is rebuilt from what is shown, so that no unseen header (such as attach) reaches the mail app. */
function buildMailtoUrl({ to, ...headers }) {
  const encodeValue = (value) => encodeURIComponent(value).replace(/%40/g, '@').replace(/%2C/g, ',');
  const query = Object.entries(headers)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeValue(value)}`)
    .join('&');
  return `mailto:${encodeValue(to.trim())}${query && `?${query}`}`;
}

export function readEmail(text) {
  const [, parseMessage] = FORMATS.find(([prefix]) => prefix.test(text)) ?? [];
  if (!parseMessage) return null;

  const message = parseMessage(text);
  const { to, cc, bcc, subject, body } = message;
  return {
    kind: 'email',
    title: to,
    fields: [
      createField('to', to),
      createField('cc', cc),
      createField('bcc', bcc),
      createField('subject', subject),
      createField('message', body),
    ],
    linkableText: Object.values(message).join('\n'),
    openTarget: { app: 'mail', url: buildMailtoUrl(message) },
  };
}
