import { expect } from '@playwright/test';

import { subscribeToPro } from './proActions.mjs';

/**
 * Answers the stand-ins of the biometric prompt and the share sheet. Returns `{ isOwnerPresent, sharedTexts }`;
 * set `isOwnerPresent` to false to fail the prompt.
 */
export function answerSystemPrompts(page) {
  const phone = { isOwnerPresent: true, sharedTexts: [] };
  page.on('dialog', (dialog) => {
    if (dialog.type() === 'alert') phone.sharedTexts.push(dialog.message());
    return phone.isOwnerPresent ? dialog.accept() : dialog.dismiss();
  });
  return phone;
}

export const getSwitch = (page, name) => page.getByRole('switch', { name });

/** Subscribes, turns clinical mode on and ends on the Settings tab. */
export async function turnOnClinicalMode(app) {
  await subscribeToPro(app);
  await getSwitch(app.page, 'Clinical mode').click();
  await expect(getSwitch(app.page, 'Clinical mode')).toBeChecked();
}

export async function openAuditTrail(app) {
  await app.openTab('Settings');
  await app.page.getByRole('button', { name: 'Audit trail' }).click();
}

/** Sets the facts of the stand-in phone for each later page load. */
export function setPhoneFacts(page, facts) {
  return page.addInitScript((json) => localStorage.setItem('dev.phone', json), JSON.stringify(facts));
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function suspendApp(page, durationMs) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs);
  await setVisibility(page, 'visible');
}
