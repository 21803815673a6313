import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';

test('the chosen theme holds after a restart', async ({ app, page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await app.openRoute('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');

  await page.reload();

  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
});

for (const name of ['About Wary', 'Privacy', 'Terms', 'Licences']) {
  test(`${name} opens from Settings, with no serious accessibility violations`, async ({ app, page }) => {
    await app.openRoute('/settings');

    await app.getButton(name).click();

    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expectNoSeriousAxeViolations(page);
  });
}

test('an unknown route leads to Scan', async ({ app }) => {
  await app.openRoute('/no-such-screen');

  await expect(app.getButton('Paste')).toBeVisible();
});
