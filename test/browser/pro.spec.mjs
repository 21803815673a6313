import { AppDriver } from '../support/AppDriver.mjs';
import { expect, test } from './fixtures.mjs';
import { expireSubscription, runStoreAction, setStoreBehaviour, subscribeToPro } from './proActions.mjs';

const FULL_ALLOWANCE_TEXT = '5 scans · 3 link checks left today';
const HOUR_MS = 60 * 60 * 1000;

async function checkCodes(app, payloadPrefix, codeCount) {
  for (let index = 1; index <= codeCount; index += 1) {
    await app.pasteCode(`${payloadPrefix}${index}`);
    await expect(app.getVerdictBadge()).toBeVisible();
    await app.closeScreen();
  }
}

/** Cuts off the server and the store. The web build itself still loads, as an installed app would. */
function disconnectBackend(app) {
  return app.page.route(`${app.backendUrl}/**`, (route) => route.abort());
}

test.afterEach(({ app }) => setStoreBehaviour(app, {}));

test('acceptance 2: a sixth scan opens the Paywall and shows no verdict', async ({ app }) => {
  await app.openRoute();
  await checkCodes(app, 'note ', 5);

  await app.scanCode('note 6');

  await expect(
    app.getVisibleText('You’ve used today’s 5 free scans, so this code wasn’t checked.'),
  ).toBeVisible();
  await expect(app.getVerdictBadge()).toHaveCount(0);
});

test('a fourth link opens the Paywall and charges nothing', async ({ app, page }) => {
  await app.openRoute();
  await checkCodes(app, 'https://example.com/', 3);

  await app.scanCode('https://example.com/4');
  await expect(app.getVisibleText('today’s 3 free link checks')).toBeVisible();
  await app.closeScreen();

  await expect(app.getVisibleText('2 scans · 0 link checks left today')).toBeVisible();
  await app.openTab('History');
  await expect(page.getByTestId('history-row')).toHaveCount(3);
});

test('a subscription from the first limit to a restore on a fresh install', async ({
  app,
  browser,
  page,
}) => {
  test.slow();

  await test.step('the limit opens the Paywall', async () => {
    await app.openRoute();
    await checkCodes(app, 'free ', 5);
    await app.scanCode('over the limit');
    await expect(app.getVisibleText('Free for 7 days, then $29.99 a year')).toBeVisible();
  });

  await test.step('the trial starts and the refused code is checked without a rescan', async () => {
    await app.getButton('Subscribe').click();
    await expect(app.getVerdictBadge()).toBeVisible();
    await expect(app.getVisibleText('over the limit').first()).toBeVisible();
    await app.closeScreen();
  });

  await test.step('links are unlimited', () => checkCodes(app, 'https://example.com/', 4));

  await test.step('Pro holds over an offline restart', async () => {
    await disconnectBackend(app);
    await app.openRoute();
    await checkCodes(app, 'offline ', 1);
    await page.unrouteAll();
  });

  await test.step('a lapse brings the limit back, with no second trial', async () => {
    await expireSubscription(app);
    await app.scanCode('after the lapse');
    await expect(app.getVisibleText('$29.99 a year, starting today.')).toBeVisible();
    await app.closeScreen();
  });

  await test.step('History is intact', async () => {
    await app.openTab('History');
    await expect(page.getByTestId('history-row')).toHaveCount(11);
  });

  await test.step('a new subscription is restored on a fresh install', async () => {
    await subscribeToPro(app);
    await runStoreAction(app, 'use for the next Restore');
    const freshApp = new AppDriver(await browser.newPage(), app);
    await freshApp.installStandIns();
    await freshApp.openRoute('/settings');
    await expect(freshApp.getVisibleText('Free plan')).toBeVisible();

    await freshApp.getButton('Restore purchases').click();

    await expect(freshApp.getVisibleText('Wary Pro · Yearly')).toBeVisible();
    await freshApp.page.close();
  });
});

for (const [action, expectedText] of [
  ['renew', /^Renews on/],
  ['cancel', /7 days left\.\sEnds on/],
  ['grace', /^Ends on/],
  ['refund', 'Free plan'],
]) {
  test(`Settings follows the store event "${action}"`, async ({ app, page }) => {
    await subscribeToPro(app);

    await runStoreAction(app, action);
    await page.reload();

    await expect(app.getVisibleText(expectedText)).toBeVisible();
  });
}

test('a purchase during an outage gives Pro and is verified later by itself', async ({ app, page }) => {
  await page.clock.install();
  await setStoreBehaviour(app, { verification: 'outage' });
  await app.openRoute('/settings');
  await app.getButton('Get Wary Pro').click();
  await app.getButton('Subscribe').click();
  await expect(app.getVisibleText('still confirming your subscription')).toBeVisible();

  await setStoreBehaviour(app, {});
  await page.clock.fastForward('01:00');

  await expect(app.getVisibleText('Free trial: 7 days left.')).toBeVisible();
});

test('offline, Pro ends at its expiry and setting the clock back does not revive it', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await subscribeToPro(app);
  await disconnectBackend(app);
  await page.clock.fastForward(8 * 24 * HOUR_MS);
  await expect(app.getVisibleText('Free plan')).toBeVisible();

  await page.clock.setSystemTime(Date.now());
  await app.getButton('Get Wary Pro').click();

  await expect(app.getVisibleText('The store isn’t available')).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  for (const [dayStart, hourCount] of [
    ['2027-03-14T00:00:00-05:00', 23],
    ['2027-11-07T00:00:00-04:00', 25],
  ]) {
    test(`the limits reset with the app open at the end of a ${hourCount}-hour day`, async ({
      app,
      page,
    }) => {
      await page.clock.install({ time: new Date(dayStart) });
      await app.openRoute();
      await checkCodes(app, 'morning ', 1);
      await page.clock.fastForward((hourCount - 0.5) * HOUR_MS);
      await checkCodes(app, 'evening ', 1);
      await expect(app.getVisibleText('3 scans · 3 link checks left today')).toBeVisible();

      await page.clock.fastForward(0.5 * HOUR_MS);

      await expect(app.getVisibleText(FULL_ALLOWANCE_TEXT)).toBeVisible();
    });
  }
});
