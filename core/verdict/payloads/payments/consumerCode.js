import { createSecretField } from '../fields.js';

// The start of tag 85 with the value "CPV01", in base64.
const PREFIX = 'hQVDUFYwM';

/** Reads an EMV consumer-presented code, which holds the payer's own account data. */
export function readConsumerCode(text) {
  // Base64 has no dots, and a link has.
  if (!text.startsWith(PREFIX) || text.includes('.')) return null;
  return { kind: 'consumerCode', fields: [createSecretField('accountData', text)], redactedText: PREFIX };
}
