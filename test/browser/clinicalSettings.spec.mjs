import {
  answerSystemPrompts,
  suspendApp,
  getSwitch,
  openAuditTrail,
  setPhoneFacts,
  turnOnClinicalMode,
} from './clinicalActions.mjs';
import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function unlockApp(app, phone) {
  await expect(app.getVisibleText('Wary couldn’t confirm it’s you. Try again.')).toBeVisible();
  phone.isOwnerPresent = true;
  await app.getButton('Unlock').click();
}

test('a free user who closes the Paywall does not get clinical mode', async ({ app, page }) => {
  await app.openRoute('/settings');
  await getSwitch(page, 'Clinical mode').click();
  await app.closeScreen();

  await expect(getSwitch(page, 'Clinical mode')).not.toBeChecked();
});

test('subscribing from the switch turns on clinical mode and the lock', async ({ app, page }) => {
  await app.openRoute('/settings');
  await getSwitch(page, 'Clinical mode').click();
  await app.getButton('Subscribe').click();

  await expect(getSwitch(page, 'Clinical mode')).toBeChecked();
  await expect(getSwitch(page, 'Biometric lock')).toBeChecked();
});

test('a deep link waits behind the lock', async ({ app, page }) => {
  const phone = answerSystemPrompts(page);
  await turnOnClinicalMode(app);
  phone.isOwnerPresent = false;
  await app.openRoute('/audit-trail');

  await expect(app.getVisibleText('Wary is locked')).toBeVisible();
  await expect(page.getByText('Audit trail')).toHaveCount(0);

  await unlockApp(app, phone);
  await expect(page.getByTestId('audit-entry').first()).toContainText('Wary unlocked');
});

test('two minutes in the background close an open screen and lock the app', async ({ app, page }) => {
  const phone = answerSystemPrompts(page);
  await turnOnClinicalMode(app);
  await openAuditTrail(app);
  phone.isOwnerPresent = false;
  await suspendApp(page, 2 * MINUTE_MS);

  await expect(page.getByRole('alert')).toContainText('Wary couldn’t confirm it’s you');
  await expect(page.getByText('Audit trail')).toHaveCount(0);
  await expectNoSeriousAxeViolations(page);

  await unlockApp(app, phone);
  await app.pasteCode('hello');
  await expect(app.getVerdictBadge()).toBeVisible();
});

test('clinical mode stays on when the biometric prompt fails', async ({ app, page }) => {
  answerSystemPrompts(page).isOwnerPresent = false;
  await turnOnClinicalMode(app);
  await getSwitch(page, 'Clinical mode').click();

  await expect(app.getVisibleText('so nothing changed')).toBeVisible();
  await expect(getSwitch(page, 'Clinical mode')).toBeChecked();
});

test('the trail stays viewable after clinical mode is turned off', async ({ app, page }) => {
  answerSystemPrompts(page);
  await turnOnClinicalMode(app);
  await getSwitch(page, 'Clinical mode').click();
  await openAuditTrail(app);

  await expect(page.getByTestId('audit-entry').first()).toContainText('Clinical mode: Off');
});

test('a phone without a passcode is told why it cannot lock', async ({ app, page }) => {
  await setPhoneFacts(page, { hasPasscode: false });
  await turnOnClinicalMode(app);

  await expect(app.getVisibleText('this phone has no passcode')).toBeVisible();
  await expect(getSwitch(page, 'Biometric lock')).toBeDisabled();
});

test('shortening the retention period says how many scans will go, then deletes them', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(Date.now() - 8 * DAY_MS);
  await app.openRoute();
  await app.pasteCode('eight days old');
  await app.closeScreen();
  await page.clock.setSystemTime(Date.now());
  await turnOnClinicalMode(app);

  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(app.getVisibleText('1 scan is older and will be deleted now')).toBeVisible();
  await app.getButton('Delete 1 scan').click();

  await app.openTab('History');
  await expect(app.getVisibleText('No scans yet')).toBeVisible();
});

test('the Device Security Audit reports each fact, and Unknown for one it cannot read', async ({
  app,
  page,
}) => {
  await setPhoneFacts(page, { hasPasscode: false, isEnrolled: false, isRooted: null });
  await app.openRoute('/tools');
  await page.getByRole('button', { name: 'Device Security Audit' }).click();

  await expect(page.getByTestId('device-passcode')).toContainText('Not set');
  await expect(page.getByTestId('device-biometrics')).toContainText('Not enrolled');
  await expect(page.getByTestId('device-osVersion')).toContainText('iOS 26.2');
  await expect(page.getByTestId('device-jailbreak')).toContainText('Unknown');
  await expectNoSeriousAxeViolations(page);
});
