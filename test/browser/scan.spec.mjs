import sharp from 'sharp';

import { renderCodePng } from '../../dev/renderCode.mjs';
import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';

async function createPhoto(payloads, { isInverted = false } = {}) {
  const codes = await Promise.all(
    payloads.map(async (payload, index) => ({
      input: await renderCodePng(payload),
      left: 80 + index * 500,
      top: 900,
    })),
  );
  const poster = await sharp({ create: { width: 1200, height: 1600, channels: 3, background: '#d8e6f3' } })
    .composite(codes)
    .png()
    .toBuffer();
  const buffer = isInverted ? await sharp(poster).negate({ alpha: false }).toBuffer() : poster;
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

const isCameraOn = (page) => page.evaluate(() => window.fakeCamera.isStreaming());

test.describe('with camera access', () => {
  test.beforeEach(({ app }) => app.openRoute());

  test('Scan has no serious accessibility violations', async ({ app, page }) => {
    await app.getButton('Paste').waitFor();

    await expectNoSeriousAxeViolations(page);
  });

  test('the camera prefers the code in the reticle', async ({ app, page }) => {
    await app.showCodes([
      { payload: 'https://example.net/b', centerY: 0.12 },
      { payload: 'https://example.com/a' },
    ]);

    await expect(page.getByTestId('raw-payload')).toHaveText('https://example.com/a');
  });

  test('the camera stops when the tab is left', async ({ app, page }) => {
    await expect.poll(() => isCameraOn(page)).toBe(true);

    await app.openTab('History');

    await expect.poll(() => isCameraOn(page)).toBe(false);
  });

  for (const isInverted of [false, true]) {
    test(`From photo reads a small ${isInverted ? 'light-on-dark' : 'dark-on-light'} code`, async ({
      app,
      page,
    }) => {
      await app.pickPhotos('From photo', await createPhoto(['Table 12'], { isInverted }));

      await expect(page.getByTestId('raw-payload')).toHaveText('Table 12');
    });
  }

  test('a photo without a code says so and costs no scan', async ({ app }) => {
    await app.pickPhotos('From photo', await createPhoto([]));

    await expect(app.getVisibleText('No code found')).toBeVisible();
    await expect(app.getVisibleText('5 scans')).toBeVisible();
  });

  test('a photo with two codes lets the user pick one', async ({ app, page }) => {
    await app.pickPhotos('From photo', await createPhoto(['https://example.com/a', 'https://example.net/b']));
    await expect(app.getVisibleText('2 codes in this photo')).toBeVisible();

    await app.getVisibleText('https://example.net/b').click();

    await expect(page.getByTestId('raw-payload')).toHaveText('https://example.net/b');
  });

  test('Paste refuses text past the limit and keeps it', async ({ app, page }) => {
    const text = 'a'.repeat(7090);

    await app.pasteCode(text);

    await expect(page.getByRole('alert')).toContainText('7,089 characters');
    await expect(page.getByRole('textbox')).toHaveValue(text);
  });
});

test('denied camera access is explained and leaves Paste usable', async ({ app, page }) => {
  await page.context().clearPermissions();
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await app.openRoute();
  await expect(app.getButton('Open system settings')).toBeVisible();

  await app.pasteCode('Table 12');

  await expect(app.getVerdictBadge()).toHaveText('Safe');
});
