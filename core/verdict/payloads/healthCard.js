import { createSecretField } from './fields.js';

// SMART Health Cards (digits), SMART Health Links (base64url) and EU health certificates (base45).
const HEALTH_CARD = /^(?:shc:\/[\d/]+|shlink:\/[\w=-]+|hc1:[\da-z $%*+./:-]+)$/i;

export function readHealthCard(text) {
  // An upper-case link uses only base45's alphabet, and must not escape the link checks behind this prefix.
  if (!HEALTH_CARD.test(text) || text.includes('://')) return null;
  return { kind: 'healthCard', fields: [createSecretField('healthData', text)] };
}
