import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';

import { PRODUCTS, hasActiveSubscription } from './storeAccount.mjs';

const SLOW_REPLY_MS = 3000;
const FORGED_TRANSACTION = { id: '0', isVerified: true, jwsRepresentation: 'not.signed.receipt' };
const INTRODUCTORY_OFFER = { isFreeTrial: true, period: 'P1W' };

/** The routes that dev/stand-ins/storeKit.js calls. Replies have the shapes of the native module. */
export function createStoreKitRouter({ store, signer }) {
  const router = Router();

  async function serializeTransaction(transaction) {
    return {
      id: transaction.transactionId,
      productId: transaction.productId,
      purchaseTime: transaction.purchaseDate,
      isVerified: true,
      jwsRepresentation: await signer.signPayload(transaction),
    };
  }

  router.post('/accounts', (_request, response) => response.json({ accountId: randomUUID() }));

  router.use('/accounts/:accountId', async (request, response, next) => {
    if (store.behaviour.store === 'slow') await sleep(SLOW_REPLY_MS);
    if (store.behaviour.store === 'unavailable') return response.status(503).json({ code: 'ERR_NETWORK' });
    response.locals.account = store.getAccount(request.params.accountId);
    return next();
  });

  router.get('/accounts/:accountId/products', (_request, response) => {
    const isEligibleForIntroOffer = store.isEligibleForTrial(response.locals.account);
    const offerFields = { introductoryOffer: INTRODUCTORY_OFFER, isEligibleForIntroOffer };
    response.json(PRODUCTS.map(({ id, displayPrice }) => ({ id, displayPrice, ...offerFields })));
  });

  router.get('/accounts/:accountId/transactions', async (_request, response) => {
    const { account } = response.locals;
    const activeTransactions = hasActiveSubscription(account) ? [account.subscription.transaction] : [];
    const isAwaitingApproval = account.pendingProductId !== null;
    response.json({
      currentEntitlements: await Promise.all(activeTransactions.map(serializeTransaction)),
      unfinished: await Promise.all(account.unfinishedTransactions.map(serializeTransaction)),
      isAwaitingApproval,
    });
  });

  router.post('/accounts/:accountId/purchase', async ({ body: { productId } }, response) => {
    const { account } = response.locals;
    const outcome = store.behaviour.purchase;
    if (outcome === 'cancelled') return response.json({ status: 'userCancelled' });
    if (outcome === 'failed') return response.status(402).json({ code: 'ERR_STOREKIT' });
    if (outcome === 'forged') return response.json({ status: 'success', transaction: FORGED_TRANSACTION });
    if (outcome === 'pending') {
      account.pendingProductId = productId;
      return response.json({ status: 'pending' });
    }
    store.completePurchase(account, productId);
    const transaction = await serializeTransaction(account.subscription.transaction);
    return response.json({ status: 'success', transaction });
  });

  router.post('/accounts/:accountId/finish', ({ body }, response) => {
    const { account } = response.locals;
    account.unfinishedTransactions = account.unfinishedTransactions.filter(
      ({ transactionId }) => transactionId !== body.transactionId,
    );
    response.json({});
  });

  router.post('/accounts/:accountId/sign-in', (request, response) => {
    response.json({ accountId: store.signInAccountId ?? request.params.accountId });
    store.signInAccountId = null;
  });

  return router;
}
