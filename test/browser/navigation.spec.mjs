import { expect, test } from './fixtures.mjs';

for (const name of ['History', 'Tools', 'Settings']) {
  test(`the ${name} tab opens its screen`, async ({ app, page }) => {
    await app.openRoute();
    await app.openTab(name);

    await expect(page.getByRole('heading', { name, exact: true }).first()).toBeVisible();
  });
}
