/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.wary.scanner';

/** In display order. */
export const PLAN_IDS = ['yearly', 'monthly'];

/** Google Play sells one subscription, whose base plan ids are PLAN_IDS. */
export const PLAY_PRODUCT_ID = 'wary_pro';

/** The App Store sells one product for each plan, all in one subscription group. */
export function getAppStoreProductId(planId) {
  return `${APPLICATION_ID}.pro.${planId}`;
}

export function findAppStorePlanId(productId) {
  return PLAN_IDS.find((planId) => getAppStoreProductId(planId) === productId) ?? null;
}
