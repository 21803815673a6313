import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_STORAGE_KEY = 'dev.storeAccountId';
const APPROVAL_POLL_INTERVAL_MS = 1000;

/** Plays the iOS side of modules/wary-billing against the sample store at `storeUrl`. */
export function createStoreKitStandIn({ storeUrl, openUrl }) {
  const listeners = new Set();

  async function requestStore(path, body) {
    const response = await fetch(`${storeUrl}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: body && { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }).catch(() => null);
    const reply = response ? await response.json() : { code: 'ERR_NETWORK' };
    if (!response?.ok) throw Object.assign(new Error(`Sample store request failed: ${path}`), reply);
    return reply;
  }

  /** A fresh install gets a new store account on its first request. */
  async function requestAccount(path, body) {
    let accountId = await AsyncStorage.getItem(ACCOUNT_STORAGE_KEY);
    if (!accountId) {
      ({ accountId } = await requestStore('/accounts', {}));
      await AsyncStorage.setItem(ACCOUNT_STORAGE_KEY, accountId);
    }
    return requestStore(`/accounts/${accountId}${path}`, body);
  }

  async function getTransactions(listName) {
    const isSignedIn = (await AsyncStorage.getItem(ACCOUNT_STORAGE_KEY)) !== null;
    return isSignedIn ? (await requestAccount('/transactions'))[listName] : [];
  }

  async function pollForApproval() {
    const transactions = await requestAccount('/transactions').catch(() => null);
    if (transactions?.isAwaitingApproval === false) listeners.forEach((listener) => listener());
    else setTimeout(pollForApproval, APPROVAL_POLL_INTERVAL_MS);
  }

  return {
    getProducts: () => requestAccount('/products'),
    getCurrentEntitlements: () => getTransactions('currentEntitlements'),
    getUnfinishedTransactions: () => getTransactions('unfinished'),
    finishTransaction: (transactionId) => requestAccount('/finish', { transactionId }),
    showManageSubscriptions: () => openUrl(storeUrl),
    async purchaseProduct(productId) {
      const result = await requestAccount('/purchase', { productId });
      if (result.status === 'pending') pollForApproval();
      return result;
    },
    async syncTransactions() {
      const { accountId } = await requestAccount('/sign-in', {});
      await AsyncStorage.setItem(ACCOUNT_STORAGE_KEY, accountId);
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
