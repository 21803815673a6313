import { X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';

import { issueCertificate } from '../pki/index.mjs';

const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';

/** A made-up chain in the shape of Apple's. The options override those of `issueCertificate`. */
export async function createAppleSigner({ intermediateOptions, leafOptions } = {}) {
  const root = await issueCertificate({ subject: { CN: 'Sample Store Root' }, isAuthority: true });
  const intermediate = await issueCertificate({
    subject: { CN: 'Sample Store Intermediate' },
    issuer: root,
    isAuthority: true,
    extensionOids: [INTERMEDIATE_MARKER_OID],
    ...intermediateOptions,
  });
  const leaf = await issueCertificate({
    subject: { CN: 'Sample Store Signing' },
    issuer: intermediate,
    extensionOids: [LEAF_MARKER_OID],
    ...leafOptions,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload, header) {
    return new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c, ...header })
      .sign(leaf.privateKey);
  }

  return { x5c, rootFingerprint: new X509Certificate(root.der).fingerprint256, signPayload };
}
