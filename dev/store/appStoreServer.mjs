import { generateKeyPairSync } from 'node:crypto';
import { APPLICATION_ID } from '@wary/core/subscription';
import express from 'express';
import { jwtVerify } from 'jose';

import { startHttpServer } from '../listen.mjs';

const ISSUER_ID = 'sample-issuer';
const KEY_ID = 'SAMPLEKEY1';
const TRANSACTION_NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

async function createStatusReply({ status, transaction, renewalInfo }, signer) {
  const { environment, originalTransactionId } = transaction;
  const lastTransaction = {
    status,
    originalTransactionId,
    signedTransactionInfo: await signer.signPayload(transaction),
    signedRenewalInfo: await signer.signPayload({ environment, originalTransactionId, ...renewalInfo }),
  };
  return { environment, bundleId: APPLICATION_ID, data: [{ lastTransactions: [lastTransaction] }] };
}

/**
 * Serves "Get All Subscription Statuses" on loopback, and resolves to the `environment` variables and the
 * `appStore` dependency that point the server at it. `findSubscription(originalTransactionId)` returns
 * `{ status, transaction, renewalInfo }` or nothing; when it throws, the reply is a 500.
 */
export async function startAppStoreServer({ signer, findSubscription }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function isAuthorized(request) {
    const token = request.get('Authorization')?.replace(/^Bearer /, '');
    const options = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1', requiredClaims: ['iat', 'exp'] };
    return jwtVerify(token, publicKey, options).then(
      ({ payload, protectedHeader }) => payload.bid === APPLICATION_ID && protectedHeader.kid === KEY_ID,
      () => false,
    );
  }

  const app = express()
    .get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
      if (!(await isAuthorized(request))) return response.sendStatus(401);
      const subscription = await findSubscription(request.params.id);
      if (subscription?.transaction.environment !== request.params.environment) {
        return response.status(404).json(TRANSACTION_NOT_FOUND);
      }
      return response.json(await createStatusReply(subscription, signer));
    })
    .use((_error, _request, response, _next) => response.sendStatus(500));
  const { url, close } = await startHttpServer(app);

  return {
    environment: {
      APPLE_APP_ID: '1234567890',
      APPLE_ISSUER_ID: ISSUER_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    appStore: {
      rootFingerprint: signer.rootFingerprint,
      apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
    },
    close,
  };
}
