import { decodePercentEscapes } from '../percentEncoding.js';
import { createField, createSecretField } from './fields.js';
import { parseUri, splitOnce } from './uriParts.js';

const isSecretParameter = (pair) => /^(?:amp;)?secret=/i.test(decodePercentEscapes(pair));

/** Reads an authenticator app's set-up code. */
export function readTwoStep(text) {
  if (!/^(?:apple-)?otpauth:/i.test(text)) return null;
  const { path, getValue } = parseUri(text);
  const label = splitOnce(path, '/')[1];
  const [labelIssuer, account] = label.includes(':') ? splitOnce(label, ':') : ['', label];
  const issuer = getValue('issuer').replace(/\+/g, ' ') || labelIssuer;

  const [address, query] = splitOnce(text, '?');
  const pairs = query.split('&');
  const secretPair = pairs.find(isSecretParameter);
  // Without its parameter the seed may stand anywhere, so nothing after the scheme is shown or kept.
  if (!secretPair) {
    const [scheme, rest] = splitOnce(text, ':');
    return { kind: 'twoStep', fields: [createSecretField('secretKey', rest)], redactedText: `${scheme}:` };
  }

  return {
    kind: 'twoStep',
    title: issuer || account,
    fields: [
      createField('service', issuer),
      createField('account', account.trim()),
      createSecretField('secretKey', splitOnce(decodePercentEscapes(secretPair), '=')[1]),
    ],
    redactedText: `${address}?${pairs.map((pair) => (isSecretParameter(pair) ? 'secret=' : pair)).join('&')}`,
  };
}
