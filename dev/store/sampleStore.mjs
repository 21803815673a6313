import { createAccount, startPeriod } from './storeAccount.mjs';

/** The choices for each behaviour of the store. The first is the default. */
export const BEHAVIOUR_CHOICES = {
  purchase: ['success', 'cancelled', 'pending', 'failed', 'forged'],
  trial: ['eligible', 'ineligible'],
  store: ['available', 'slow', 'unavailable'],
  verification: ['available', 'outage'],
};

export const DEFAULT_BEHAVIOUR = Object.fromEntries(
  Object.entries(BEHAVIOUR_CHOICES).map(([name, [defaultChoice]]) => [name, defaultChoice]),
);

/** The in-memory state of the sample store. */
export class SampleStore {
  accounts = new Map();
  behaviour = DEFAULT_BEHAVIOUR;
  /** The account that the next Restore signs in to, or null to stay in the install's own. */
  signInAccountId = null;

  getAccount(accountId) {
    if (!this.accounts.has(accountId)) this.accounts.set(accountId, createAccount());
    return this.accounts.get(accountId);
  }

  isEligibleForTrial(account) {
    return this.behaviour.trial === 'eligible' && account.subscription === null;
  }

  completePurchase(account, productId) {
    startPeriod(account, productId, this.isEligibleForTrial(account));
  }

  findSubscription(originalTransactionId) {
    if (this.behaviour.verification === 'outage') throw new Error('Simulated outage');
    return [...this.accounts.values()]
      .map(({ subscription }) => subscription)
      .find((subscription) => subscription?.transaction.originalTransactionId === originalTransactionId);
  }
}
