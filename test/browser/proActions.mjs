import { expect } from '@playwright/test';

async function postStoreForm(app, path, form) {
  await app.page.request.post(`${app.backendUrl}/dev/store${path}`, { form, failOnStatusCode: true });
}

/** Sets the choices of the sample store's page. An omitted one returns to its default. */
export function setStoreBehaviour(app, behaviour) {
  return postStoreForm(app, '/behaviour', behaviour);
}

/** Presses the button named `action` beside this install's account on the sample store's page. */
export async function runStoreAction(app, action) {
  const accountId = await app.page.evaluate(() => localStorage.getItem('dev.storeAccountId'));
  await postStoreForm(app, '/actions', { accountId, action });
}

/** Starts the yearly trial through Settings, and ends on the Settings tab. */
export async function subscribeToPro(app) {
  if (app.page.url() === 'about:blank') await app.openRoute();
  await app.openTab('Settings');
  await app.getButton('Get Wary Pro').click();
  await app.getButton('Subscribe').click();
  await expect(app.page.getByTestId('paywall')).toHaveCount(0);
  await expect(app.getVisibleText('Wary Pro · Yearly')).toBeVisible();
}

/** Ends the subscription in the store, reloads at '/' and waits until the app has saved the lapse. */
export async function expireSubscription(app) {
  await runStoreAction(app, 'lapse');
  await app.openRoute();
  await app.page.waitForFunction(
    () => !JSON.parse(localStorage.getItem('wary.subscription.v1')).entitlement.isPro,
  );
}
