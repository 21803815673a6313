import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';
import { runStoreAction, setStoreBehaviour, subscribeToPro } from './proActions.mjs';

async function openPaywall(app, behaviour = {}) {
  await setStoreBehaviour(app, behaviour);
  await app.openRoute('/settings');
  await app.getButton('Get Wary Pro').click();
}

test.afterEach(({ app }) => setStoreBehaviour(app, {}));

test("both plans are offered at the store's prices, with the trial", async ({ app, page }) => {
  await openPaywall(app);

  await expect(page.getByRole('radio', { name: 'Yearly 7 days free $29.99 / year' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Monthly 7 days free $3.99 / month' })).not.toBeChecked();
});

test('the selected plan says what is charged and when', async ({ app, page }) => {
  await page.clock.install({ time: new Date(2027, 0, 7, 12) });
  await openPaywall(app);

  await page.getByRole('radio', { name: 'Monthly' }).click();

  await expect(app.getVisibleText('Free for 7 days, then $3.99 a month from 14 Jan.')).toBeVisible();
});

test('someone who is not eligible sees no trial wording', async ({ app, page }) => {
  await openPaywall(app, { trial: 'ineligible' });

  await expect(app.getVisibleText('$29.99 a year, starting today.')).toBeVisible();
  await expect(page.getByTestId('paywall')).not.toContainText(/free|trial/i);
});

test('a cancelled purchase leaves the Paywall as it was', async ({ app, page }) => {
  await openPaywall(app, { purchase: 'cancelled' });

  await Promise.all([page.waitForResponse(/\/purchase$/), app.getButton('Subscribe').click()]);

  await expect(app.getButton('Subscribe')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a failed purchase says so and can be repeated', async ({ app, page }) => {
  await openPaywall(app, { purchase: 'failed' });
  await app.getButton('Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('The purchase didn’t go through');

  await setStoreBehaviour(app, {});
  await app.getButton('Subscribe').click();

  await expect(app.getVisibleText('Wary Pro · Yearly')).toBeVisible();
});

test('a receipt that the server refuses gives no Pro', async ({ app, page }) => {
  await openPaywall(app, { purchase: 'forged' });

  await app.getButton('Subscribe').click();

  await expect(page.getByRole('alert')).toContainText('couldn’t be confirmed');
  await app.closeScreen();
  await expect(app.getVisibleText('Free plan')).toBeVisible();
});

test('a pending purchase gives Pro once it is approved', async ({ app, page }) => {
  await openPaywall(app, { purchase: 'pending' });
  await app.getButton('Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('Waiting for approval');

  await runStoreAction(app, 'approve');

  await expect(app.getVisibleText('Wary Pro · Yearly')).toBeVisible();
});

test('an unavailable store says so and can be tried again', async ({ app, page }) => {
  await openPaywall(app, { store: 'unavailable' });
  await expect(page.getByRole('alert')).toContainText('The store isn’t available');

  await setStoreBehaviour(app, {});
  await app.getButton('Try again').click();

  await expect(app.getButton('Subscribe')).toBeVisible();
});

test('the Paywall can be closed while the prices load', async ({ app, page }) => {
  await page.route('**/products', () => {});
  await openPaywall(app);
  await expect(app.getVisibleText('Getting prices from the store')).toBeVisible();

  await app.closeScreen();

  await expect(app.getVisibleText('Free plan')).toBeVisible();
});

test('the Paywall opens again after the system back gesture', async ({ app, page }) => {
  await openPaywall(app);
  await expect(app.getButton('Subscribe')).toBeVisible();
  await page.goBack();

  await app.getButton('Get Wary Pro').click();

  await expect(app.getButton('Subscribe')).toBeVisible();
});

test('Restore says when there is nothing to restore', async ({ app, page }) => {
  await openPaywall(app);

  await app.getButton('Restore').click();

  await expect(page.getByRole('alert')).toContainText('Nothing to restore');
});

for (const name of ['Terms', 'Privacy']) {
  test(`${name} opens above the Paywall`, async ({ app, page }) => {
    await openPaywall(app);

    await page.getByTestId('paywall').getByRole('button', { name }).click();
    await expect(page).toHaveURL(`${app.appUrl}/${name.toLowerCase()}`);
    await app.closeScreen();

    await expect(app.getButton('Subscribe')).toBeVisible();
  });
}

test('a deep link with an unknown reason shows the general wording', async ({ app }) => {
  await app.openRoute('/paywall?reason=constructor');

  await expect(app.getVisibleText('Check as much as you like')).toBeVisible();
});

test('a subscriber can change plan', async ({ app }) => {
  await subscribeToPro(app);

  await app.getButton('Change plan').click();
  await app.getButton('Switch plan').click();

  await expect(app.getVisibleText('Wary Pro · Monthly')).toBeVisible();
});

test("Manage subscription opens the store's page", async ({ app, context }) => {
  await subscribeToPro(app);

  const [storePage] = await Promise.all([
    context.waitForEvent('page'),
    app.getButton('Manage subscription').click(),
  ]);

  await expect(storePage.getByRole('listitem').first()).toContainText('yearly, ACTIVE');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the plan card and the Paywall are accessible in ${colorScheme} mode`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await openPaywall(app, { purchase: 'failed' });
    await app.getButton('Subscribe').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expectNoSeriousAxeViolations(page);

    await app.closeScreen();
    await expect(app.getVisibleText('5 of 5 left')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
  });
}
