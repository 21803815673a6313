import { createField, createMonospaceField } from './fields.js';
import { parseUri } from './uriParts.js';

const PREFIX = /^(?:sms|smsto|mms|mmsto):\/*/i;
const RECIPIENTS = /^(?:[\d\s+(),.-]|%2b|%20)*/i;
const SHORT_CODE = /^\d{3,6}$/;

/** Reads `SMSTO:number:body`, and `sms:number?body=` with "?", ";" or "&" before the parameters. */
export function readTextMessage(text) {
  if (!PREFIX.test(text)) return null;
  const rest = text.replace(PREFIX, '');
  const [recipientText] = RECIPIENTS.exec(rest);
  const tail = rest.slice(recipientText.length);
  if (!/^(?:$|[:?;&])/.test(tail)) return null;

  const { path, getValues } = parseUri(`sms:${recipientText}?${tail.slice(1)}`);
  const body = tail.startsWith(':') ? tail.slice(1) : getValues('body').join('\n');
  const numbers = path
    .replace(/[^\d+,]/g, '')
    .split(',')
    .filter(Boolean);
  const query = body && `?body=${encodeURIComponent(body)}`;

  return {
    kind: 'sms',
    title: numbers.join(', '),
    effect: numbers.some((number) => SHORT_CODE.test(number)) ? 'shortCode' : 'ordinary',
    fields: [createMonospaceField('to', numbers.join(', ')), createField('message', body)],
    linkableText: body || tail,
    openTarget: { app: 'messages', url: `sms:${numbers.join(',')}${query}` },
  };
}
