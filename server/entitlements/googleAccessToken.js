import { SignJWT } from 'jose';
import { z } from 'zod';

import { assertSuccessfulResponse, createRejectedCredentialsError } from './storeErrors.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const EXPIRY_MARGIN_MS = 60_000;

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns `getAccessToken({ time, signal })`, which caches the OAuth token of `serviceAccount`. */
export function createAccessTokenSource({ serviceAccount, tokenUrl }) {
  let cachedToken = { value: null, expiryTime: 0 };

  async function fetchToken({ time, signal }) {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.email)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(serviceAccount.privateKey);
    const body = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
    const response = await fetch(tokenUrl, { method: 'POST', body, signal });
    // OAuth reports an invalid grant with status 400.
    if (response.status === 400) throw createRejectedCredentialsError();
    assertSuccessfulResponse(response);

    const token = tokenSchema.parse(await response.json());
    return { value: token.access_token, expiryTime: time + token.expires_in * 1000 - EXPIRY_MARGIN_MS };
  }

  return async function getAccessToken({ time, signal }) {
    if (time >= cachedToken.expiryTime) cachedToken = await fetchToken({ time, signal });
    return cachedToken.value;
  };
}
