import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';

import { startHttpServer } from '../../../dev/listen.mjs';

const CLIENT_EMAIL = 'verifier@sample-project.example';
const ACCESS_TOKEN = 'sample-access-token';
const TOKEN_ROUTE =
  '/androidpublisher/v3/applications/app.wary.scanner/purchases/subscriptionsv2/tokens/:token';

/**
 * Serves Google's token endpoint and subscriptionsv2 on loopback.
 * `getReply(purchaseToken)` resolves to the `{ status, body }` of a lookup.
 */
export async function startGooglePlayServer({ getReply, onTokenIssued }) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const app = express();
  const { url, close } = await startHttpServer(app);
  const tokenUrl = `${url}/token`;

  function isValidGrant({ grant_type: grantType, assertion }) {
    const options = { issuer: CLIENT_EMAIL, audience: tokenUrl, requiredClaims: ['iat', 'exp'] };
    return jwtVerify(assertion, publicKey, options).then(
      ({ payload }) =>
        grantType === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher',
      () => false,
    );
  }

  app.post('/token', express.urlencoded(), async (request, response) => {
    if (!(await isValidGrant(request.body))) return response.status(400).json({ error: 'invalid_grant' });
    onTokenIssued();
    return response.json({ access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' });
  });

  app.get(TOKEN_ROUTE, async (request, response) => {
    if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) return response.sendStatus(401);
    const { status, body } = await getReply(request.params.token);
    return response.status(status).json(body);
  });

  return {
    keyFile: { client_email: CLIENT_EMAIL, private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }) },
    googlePlay: { tokenUrl, apiUrl: url },
    close,
  };
}
