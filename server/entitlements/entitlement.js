import { FREE_ENTITLEMENT } from '@wary/core/subscription';

/** Returns the Entitlement for a subscription in good standing: Pro if `expiryTime` is after `time`. */
export function createEntitlement({ plan, expiryTime, inTrial, willRenew }, time) {
  if (expiryTime <= time) return FREE_ENTITLEMENT;
  return { isPro: true, plan, expiresAt: new Date(expiryTime).toISOString(), inTrial, willRenew };
}
