import { X509Certificate } from 'node:crypto';
import { Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import { APPLICATION_ID } from '@wary/core/subscription';
import { decodeJwt, decodeProtectedHeader } from 'jose';

// App Review buys in Sandbox. The library skips all signature checks for Xcode and LocalTesting.
const SIGNED_ENVIRONMENTS = new Set([Environment.PRODUCTION, Environment.SANDBOX]);
// The status of every transaction is read from Apple's server, which makes OCSP redundant.
const ENABLE_ONLINE_CHECKS = false;

/** Each function resolves to the payload of a JWS that Apple signed for this app, and otherwise rejects. */
export function createAppleSignatureVerifier({ rootFingerprint, appId }) {
  function createLibraryVerifier(jws) {
    const { alg, x5c } = decodeProtectedHeader(jws);
    const { environment } = decodeJwt(jws);
    if (alg !== 'ES256') throw new Error('JWS algorithm is not ES256');
    if (!SIGNED_ENVIRONMENTS.has(environment))
      throw new Error('JWS environment is not Production or Sandbox');

    const root = new X509Certificate(Buffer.from(x5c.at(-1), 'base64'));
    if (root.fingerprint256 !== rootFingerprint)
      throw new Error('JWS root certificate is not the pinned root');
    return new SignedDataVerifier([root.raw], ENABLE_ONLINE_CHECKS, environment, APPLICATION_ID, appId);
  }

  return {
    verifyTransaction: async (jws) => createLibraryVerifier(jws).verifyAndDecodeTransaction(jws),
    verifyRenewalInfo: async (jws) => createLibraryVerifier(jws).verifyAndDecodeRenewalInfo(jws),
  };
}
