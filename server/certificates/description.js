import createError from 'http-errors';
import { X509Certificate } from 'node:crypto';
import { checkServerIdentity } from 'node:tls';

const MAX_NAME_LENGTH = 128;
const COUNTRY_CODE = /^[A-Z]{2}$/;

/** The first value of the attribute `type` in a distinguished `name`, or null. */
function readAttribute(name, type) {
  const [value = ''] = [name?.[type]].flat();
  return [...value.trim()].slice(0, MAX_NAME_LENGTH).join('') || null;
}

function readCountry(name) {
  const country = readAttribute(name, 'C')?.toUpperCase() ?? '';
  return COUNTRY_CODE.test(country) ? country : null;
}

function isSelfSigned(peerCertificate) {
  const certificate = new X509Certificate(peerCertificate.raw);
  return certificate.verify(certificate.publicKey);
}

// `authorizationError` holds only OpenSSL's last error, for any certificate of the chain, so the leaf is
// examined directly.
function findInvalidReason(host, { authorizationError, peerCertificate }) {
  if (isSelfSigned(peerCertificate)) return 'self-signed';
  if (checkServerIdentity(host, peerCertificate)) return 'wrong-name';
  if (Date.parse(peerCertificate.valid_to) <= Date.now()) return 'expired';
  if (Date.parse(peerCertificate.valid_from) > Date.now()) return 'not-yet-valid';
  // Browsers fetch a missing intermediate and Node does not, so the certificate may well be valid.
  if (authorizationError === 'UNABLE_TO_VERIFY_LEAF_SIGNATURE') {
    throw createError(502, { code: 'incomplete_chain' });
  }
  return 'untrusted';
}

/** Converts a completed `handshake` with `host` to the reply of POST /v1/cert. */
export function describeCertificate(host, handshake) {
  const { authorized, peerCertificate } = handshake;
  const { subject, issuer } = peerCertificate;
  const reason = authorized ? null : findInvalidReason(host, handshake);
  const issuerName = readAttribute(issuer, 'O') ?? readAttribute(issuer, 'CN') ?? '';

  return {
    org: authorized ? readAttribute(subject, 'O') : null,
    country: authorized ? readCountry(subject) : null,
    // A self-signed certificate repeats its claimed organization as its issuer.
    issuer: reason === 'self-signed' ? host : issuerName,
    validFrom: new Date(peerCertificate.valid_from).toISOString(),
    validTo: new Date(peerCertificate.valid_to).toISOString(),
    valid: authorized,
    reason,
  };
}
