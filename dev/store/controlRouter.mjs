import { Status } from '@apple/app-store-server-library';
import { findAppStorePlanId } from '@wary/core/subscription';
import escapeHtml from 'escape-html';
import { Router } from 'express';

import { BEHAVIOUR_CHOICES, DEFAULT_BEHAVIOUR } from './sampleStore.mjs';
import { PRODUCTS, SUBSCRIPTION_EVENTS, hasActiveSubscription } from './storeAccount.mjs';

/** The actions that apply to an account in its present state, by name. */
function getAccountActions(store, accountId) {
  const account = store.getAccount(accountId);
  if (account.pendingProductId) {
    return new Map([
      ['approve', () => store.completePurchase(account, account.pendingProductId)],
      ['decline', () => (account.pendingProductId = null)],
    ]);
  }
  if (!hasActiveSubscription(account)) {
    return new Map([['buy outside the app', () => store.completePurchase(account, PRODUCTS[0].id)]]);
  }
  return new Map([
    ...[...SUBSCRIPTION_EVENTS].map(([name, applyEvent]) => [name, () => applyEvent(account)]),
    ['use for the next Restore', () => (store.signInAccountId = accountId)],
  ]);
}

function describeAccount({ pendingProductId, subscription }) {
  if (pendingProductId) return 'a purchase awaits approval';
  if (!subscription) return 'no subscription';
  const { productId, expiresDate } = subscription.transaction;
  const renewal = subscription.renewalInfo.autoRenewStatus ? 'on' : 'off';
  return `${findAppStorePlanId(productId)}, ${Status[subscription.status]}, renewal ${renewal},
    period ends ${new Date(expiresDate).toUTCString()}`;
}

function renderAccount(store, accountId) {
  const actionNames = [...getAccountActions(store, accountId).keys()];
  return `<li><form method="post" action="/dev/store/actions">
    <input type="hidden" name="accountId" value="${escapeHtml(accountId)}">
    <p><code>${escapeHtml(accountId.slice(0, 8))}</code>: ${describeAccount(store.getAccount(accountId))}</p>
    ${actionNames.map((name) => `<input type="submit" name="action" value="${name}">`).join(' ')}</form>`;
}

function renderBehaviourField(name, selectedChoice) {
  const options = BEHAVIOUR_CHOICES[name].map(
    (choice) => `<option ${choice === selectedChoice ? 'selected' : ''}>${choice}</option>`,
  );
  return `<p><label>${name} <select name="${name}">${options.join('')}</select></label></p>`;
}

function renderPage(store) {
  const fields = Object.keys(BEHAVIOUR_CHOICES).map((name) =>
    renderBehaviourField(name, store.behaviour[name]),
  );
  const accounts = [...store.accounts.keys()].reverse().map((accountId) => renderAccount(store, accountId));
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><title>Wary sample store</title>
    <body style="margin: 24px; font-family: system-ui, sans-serif"><h1>Wary sample store</h1>
    <h2>Behaviour</h2>
    <form method="post" action="/dev/store/behaviour">${fields.join('')}<button>Apply</button></form>
    <h2>Accounts, newest first</h2>
    <p>Each install gets an account when it first opens the Paywall. The app notices an approval at once,
    and any other change when it next comes to the foreground.</p>
    <ul>${accounts.join('')}</ul>`;
}

/** The page at /dev/store on which a developer chooses what the store does. */
export function createControlRouter(store) {
  return Router()
    .get('/', (_request, response) => response.send(renderPage(store)))
    .post('/behaviour', (request, response) => {
      store.behaviour = { ...DEFAULT_BEHAVIOUR, ...request.body };
      response.redirect(303, request.baseUrl);
    })
    .post('/actions', (request, response) => {
      const runAction = getAccountActions(store, request.body.accountId).get(request.body.action);
      if (!runAction) return response.status(409).send('That action no longer applies. Go back and reload.');
      runAction();
      return response.redirect(303, request.baseUrl);
    });
}
