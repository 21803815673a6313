import 'reflect-metadata';

import * as x509 from '@peculiar/x509';
import { KeyObject, webcrypto } from 'node:crypto';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(0x05, 0x00);
const DAY_MS = 24 * 60 * 60 * 1000;

/** The time `dayCount` days from now; a negative `dayCount` is in the past. */
export function getDateInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS);
}

function createName(attributes) {
  const relativeNames = Object.entries(attributes).flatMap(([type, values]) =>
    [values].flat().map((value) => ({ [type]: [{ utf8String: value }] })),
  );
  return new x509.Name(relativeNames);
}

function createExtensions({ isAuthority, hostNames, extensionOids }) {
  const keyUsage = isAuthority ? x509.KeyUsageFlags.keyCertSign : x509.KeyUsageFlags.digitalSignature;
  const alternativeNames = hostNames.map((value) => ({ type: 'dns', value }));
  return [
    new x509.BasicConstraintsExtension(isAuthority, undefined, true),
    new x509.KeyUsagesExtension(keyUsage, true),
    ...(hostNames.length > 0 ? [new x509.SubjectAlternativeNameExtension(alternativeNames)] : []),
    ...extensionOids.map((oid) => new x509.Extension(oid, false, DER_NULL)),
  ];
}

/**
 * Issues a certificate for a new EC P-256 key.
 *
 * - `subject`: attributes such as `{ C, O, CN }`; an array repeats the attribute.
 * - `issuer`: an earlier result made with `isAuthority`. Without it, the certificate is self-signed.
 * - `extensionOids`: marker extensions, each with a NULL value.
 *
 * `privateKey` is a KeyObject, and `der` a Buffer.
 */
export async function issueCertificate({
  subject,
  issuer,
  isAuthority = false,
  hostNames = [],
  extensionOids = [],
  notBefore = getDateInDays(isAuthority ? -3650 : -30),
  notAfter = getDateInDays(isAuthority ? 3650 : 180),
}) {
  const keys = await webcrypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create(
    {
      subject: createName(subject),
      issuer: createName(issuer?.subject ?? subject),
      notBefore,
      notAfter,
      publicKey: keys.publicKey,
      signingKey: issuer?.signingKey ?? keys.privateKey,
      signingAlgorithm: KEY_ALGORITHM,
      extensions: createExtensions({ isAuthority, hostNames, extensionOids }),
    },
    webcrypto,
  );

  return {
    subject,
    signingKey: keys.privateKey,
    privateKey: KeyObject.from(keys.privateKey),
    der: Buffer.from(certificate.rawData),
    pem: certificate.toString('pem'),
  };
}

/** Resolves to `{ root, intermediate }`, both in the name of `organization`. */
export async function createAuthority(organization) {
  const root = await issueCertificate({
    subject: { C: 'BE', O: organization, CN: 'Root' },
    isAuthority: true,
  });
  const intermediate = await issueCertificate({
    subject: { C: 'BE', O: organization, CN: 'Intermediate' },
    issuer: root,
    isAuthority: true,
  });
  return { root, intermediate };
}
