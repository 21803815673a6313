import { certificateCheck } from './certificate.js';
import { credentialsCheck } from './credentials.js';
import { emvCrcCheck } from './emvCrc.js';
import { emvSanityCheck } from './emvSanity.js';
import { executableCheck } from './executable.js';
import { homoglyphCheck } from './homoglyph.js';
import { injectionCheck } from './injection.js';
import { ipHostCheck } from './ipHost.js';
import { lengthCheck } from './length.js';
import { lookalikeCheck } from './lookalike.js';
import { schemeCheck } from './scheme.js';
import { shortenerCheck } from './shortener.js';
import { tldCheck } from './tld.js';
import { trustCheck } from './trust.js';

/**
 * The 14 checks, in order. A check has `inspectPayload(content, { payee })`, or
 * `inspectLink(link, { certificate, skipReason, findings })`, or both. `findings` holds, by code, what the
 * earlier checks found on the same link. Each returns a finding, or null when it does not apply.
 */
export const CHECKS = [
  schemeCheck,
  ipHostCheck,
  homoglyphCheck,
  lookalikeCheck,
  tldCheck,
  shortenerCheck,
  lengthCheck,
  credentialsCheck,
  injectionCheck,
  executableCheck,
  emvCrcCheck,
  emvSanityCheck,
  certificateCheck,
  trustCheck,
];
