import { QuotaExceededError } from './quota';

// The clinical lock unmounts the navigator, which drops a navigation that has not happened yet.
const PAYWALL_MOUNT_TIMEOUT_MS = 5000;

/** Lets an action wait for the Paywall. `openPaywall(reason)` navigates to it. */
export function createPaywallGate({ subscription, openPaywall }) {
  let closeCallbacks = [];
  let mountTimer = null;

  function settleRequests() {
    closeCallbacks.forEach((callback) => callback());
    closeCallbacks = [];
  }

  /** The Paywall calls this on mount, and the returned function on unmount, however it was closed. */
  function registerPaywall() {
    clearTimeout(mountTimer);
    return settleRequests;
  }

  /** Concurrent requests share one Paywall. */
  function showPaywall(reason) {
    if (closeCallbacks.length === 0) {
      mountTimer = setTimeout(settleRequests, PAYWALL_MOUNT_TIMEOUT_MS);
      openPaywall(reason);
    }
    return new Promise((resolve) => closeCallbacks.push(resolve));
  }

  /**
   * Resolves to whether the user has Pro, after showing the Paywall to a free user.
   * `reason` is a quota resource, 'clinical' or 'upgrade'.
   */
  async function requestPro(reason) {
    if ((await subscription.getEntitlement()).isPro) return true;
    await showPaywall(reason);
    return (await subscription.getEntitlement()).isPro;
  }

  /** Runs `action`. At a daily limit, runs it again after a subscription, or resolves to null without one. */
  async function runWithPaywall(action) {
    try {
      return await action();
    } catch (error) {
      if (!(error instanceof QuotaExceededError)) throw error;
      return (await requestPro(error.resource)) ? action() : null;
    }
  }

  return { requestPro, runWithPaywall, registerPaywall };
}
