import { ALTERED_PIX_CODE, PIX_CODE, SWAPPED_PIX_CODE } from '../../dev/samplePayments.mjs';
import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';

const LOOKALIKE_LINK = 'https://paypa1-login.top/verify?id=48';

test.beforeEach(({ app }) => app.openRoute());

test('acceptance 3: a "paypa1" host fails the lookalike check and is Dangerous', async ({ app }) => {
  await app.scanCode(LOOKALIKE_LINK);

  await expect(app.getCheckRow('lookalike')).toHaveAccessibleName(/: Failed\./);
  await expect(app.getVerdictBadge()).toHaveText('Dangerous');
});

test('acceptance 4: a script tag fails the injection check and is Dangerous', async ({ app }) => {
  await app.scanCode('<script>alert(1)</script>');

  await expect(app.getCheckRow('injection')).toHaveAccessibleName(/: Failed\./);
  await expect(app.getVerdictBadge()).toHaveText('Dangerous');
});

test('acceptance 5: a payment code with one digit altered fails the CRC check and is Dangerous', async ({
  app,
}) => {
  await app.scanCode(ALTERED_PIX_CODE);

  await expect(app.getCheckRow('emv-crc')).toHaveAccessibleName(/: Failed\./);
  await expect(app.getVerdictBadge()).toHaveText('Dangerous');
});

test('a lookalike has its deceiving character marked and the real site named', async ({ app, page }) => {
  await app.pasteCode(LOOKALIKE_LINK);

  await expect(page.getByTestId('deceiving-characters')).toHaveText('1');
  await expect(app.getVisibleText('PayPal’s own site is paypal.com').first()).toBeVisible();
});

test('the route carries the id of the scan, not its payload', async ({ app, page }) => {
  await app.pasteCode(LOOKALIKE_LINK);

  await expect(page).toHaveURL(/\/verdict\/[0-9a-f-]{36}$/);
});

test('a changed payee is Suspicious until the user confirms it', async ({ app }) => {
  await app.pasteCode(PIX_CODE);
  await app.closeScreen();

  await app.pasteCode(SWAPPED_PIX_CODE);
  await expect(app.getVerdictBadge()).toHaveText('Suspicious');
  await expect(app.getVisibleText(/^5f0c8e1a/)).toBeVisible();

  await app.getButton('This is right').click();
  await expect(app.getVerdictBadge()).toHaveText('Safe');
});

test('a Wi-Fi password is hidden until tapped', async ({ app, page }) => {
  await app.pasteCode('WIFI:T:WPA;S:Library;P:quiet-please;;');
  await app.getButton('Show Password').waitFor();
  await expect(page.locator('body')).not.toContainText('quiet-please');

  await app.getButton('Show Password').click();

  await expect(app.getVisibleText('quiet-please', { exact: true })).toBeVisible();
});

test('Copy puts the payload on the clipboard', async ({ app, page }) => {
  await app.pasteCode('Table 12');

  await app.getButton('Copy').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Table 12');
});

test('Copy password puts only the unescaped Wi-Fi password on the clipboard', async ({ app, page }) => {
  await app.pasteCode('WIFI:T:WPA;S:Library;P:one\\:two;;');

  await app.getButton('Copy password').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('one:two');
});

for (const colorScheme of ['light', 'dark']) {
  test(`each verdict has no serious accessibility violations in ${colorScheme} mode`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });

    for (const payload of [PIX_CODE, 'https://bit.ly/3xAmPle', LOOKALIKE_LINK]) {
      await app.pasteCode(payload);
      await app.getCheckRow('trust').waitFor();
      await expectNoSeriousAxeViolations(page);
      await app.closeScreen();
    }
  });
}
