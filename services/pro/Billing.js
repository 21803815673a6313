/**
 * The interface to the phone's store, implemented by appStoreBilling.js and playBilling.js.
 *
 * @typedef {{ id: 'yearly' | 'monthly', price: string, trialDuration: object | null }} Plan
 *   `price` is formatted by the store. `trialDuration` is a date-fns Duration, or null when not eligible.
 * @typedef {{ id: string, platform: 'ios' | 'android', receipt: string }} Purchase
 * @typedef {{ status: 'completed' | 'cancelled' | 'pending', purchase?: Purchase | null }} StoreResult
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(planId: string) => Promise<StoreResult>} purchase Also changes the plan of a subscriber.
 * @property {() => Promise<StoreResult>} restore May ask the user to sign in.
 * @property {() => Promise<Purchase | null>} getActivePurchase Never prompts.
 * @property {() => Promise<void>} acknowledgePurchases Tells the store that every paid purchase is delivered.
 * @property {(listener: () => void) => () => void} addUpdateListener Returns an unsubscribe function.
 * @property {() => Promise<void>} openSubscriptionManagement
 */

/** The store cannot be reached, does not allow purchases on this phone or does not offer the plans. */
export class StoreUnavailableError extends Error {}
