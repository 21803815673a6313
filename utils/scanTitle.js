import { createPhiMasker, maskPhi } from '@wary/core/phi';

import { getText } from '../locales';
import { escapeInvisibleCharacters } from './displayText';

const MAX_TITLE_LENGTH = 260;

/** One line that identifies a scan in a list. */
export function getScanTitle({ title, payload, payloadKind }, { masksPhi }) {
  if (!title && payloadKind !== 'text') return getText(`payloads.kinds.${payloadKind}`);

  let text = title || payload;
  // Masking comes before truncation, which could otherwise cut a finding in two.
  if (masksPhi) text = title ? createPhiMasker(payload)(title) : maskPhi(payload);
  return escapeInvisibleCharacters(text.replace(/\s+/g, ' ').trim().slice(0, MAX_TITLE_LENGTH));
}
