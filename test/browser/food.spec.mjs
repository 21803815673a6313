import { renderCodePng } from '../../dev/renderCode.mjs';
import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';

const RED_40_BARCODE = '9520000000011';
const LOOKUP_URL_PATTERN = '**/v1/product/*';

test('acceptance 8: a known EAN shows its name, Nutri-Score and NOVA, and E129 is flagged as Red 40', async ({
  app,
}) => {
  await app.openRoute();
  await app.scanCode(RED_40_BARCODE, 'ean13');

  for (const text of ['Strawberry chews', 'Nutri-Score E', 'NOVA 4', 'Red 40', 'Restricted in the EU']) {
    await expect(app.getVisibleText(text)).toBeVisible();
  }
});

test('the product picture loads from the server', async ({ app, page }) => {
  await app.openRoute();
  await app.pasteCode(RED_40_BARCODE);

  await expect(page.getByAltText('Picture of the product')).toHaveJSProperty('naturalWidth', 300);
});

test('From photo opens the product of a UPC-A', async ({ app }) => {
  await app.openRoute();
  const buffer = await renderCodePng('012345678905', 'upc_a');
  await app.pickPhotos('From photo', { name: 'can.png', mimeType: 'image/png', buffer });

  await expect(app.getVisibleText('Zero sugar cola')).toBeVisible();
});

test('a scan made offline is completed at the next launch', async ({ app, page }) => {
  await page.route(LOOKUP_URL_PATTERN, (route) => route.abort());
  await app.openRoute();
  await app.pasteCode(RED_40_BARCODE);
  await expect(app.getVisibleText('Product lookup needs a connection')).toBeVisible();

  await page.unroute(LOOKUP_URL_PATTERN);
  await app.openRoute('/history');

  await expect(page.getByTestId('history-row')).toContainText('Nutri-Score E');
});

test('a product seen once reopens offline after a restart', async ({ app, page }) => {
  await app.openRoute();
  await app.pasteCode(RED_40_BARCODE);
  await expect(app.getVisibleText('NOVA 4')).toBeVisible();

  await page.route(LOOKUP_URL_PATTERN, (route) => route.abort());
  await app.openRoute('/history');
  await page.getByTestId('history-row').click();

  await expect(app.getVisibleText('Red 40')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the Product screen is accessible in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await app.openRoute();
    for (const [barcode, text] of [
      [RED_40_BARCODE, 'Red 40'],
      ['95200019', 'No ingredients to check'],
      ['9780000000002', 'Not found'],
    ]) {
      await app.pasteCode(barcode);
      await expect(app.getVisibleText(text)).toBeVisible();
      await expectNoSeriousAxeViolations(page);
      await app.closeScreen();
    }
  });
}
