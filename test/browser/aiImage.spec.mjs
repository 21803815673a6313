import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';
import { subscribeToPro } from './proActions.mjs';

const SWEEP_TIMEOUT = { timeout: 60_000 };

async function fetchSamplePhoto(app, name) {
  const response = await app.page.request.get(`${app.backendUrl}/dev/photos/${name}`);
  return { name, mimeType: response.headers()['content-type'], buffer: await response.body() };
}

async function checkSamplePhoto(app, name) {
  await app.pickPhotos('AI Image Check', [await fetchSamplePhoto(app, name)]);
}

async function openSweep(app) {
  await app.openTab('Tools');
  await app.page.getByRole('button', { name: 'Library Sweep' }).click();
}

async function completeSweep(app) {
  await subscribeToPro(app);
  await openSweep(app);
  await app.getButton('Start sweep').click();
  await expect(app.getVisibleText('Sweep finished')).toBeVisible(SWEEP_TIMEOUT);
}

function setPhotoAccess(page, access) {
  return page.addInitScript((value) => localStorage.setItem('dev.photoAccess', value), access);
}

test.describe('AI Image Check', () => {
  for (const [fileName, verdict, finding] of [
    ['neon-diffusion.png', 'Likely AI', 'It points to Stable Diffusion.'],
    ['alps-camera.jpg', 'Likely real', 'Taken with Apple iPhone 15.'],
    ['dunes-resaved.jpg', 'Uncertain', 'No camera settings or AI label.'],
  ]) {
    test(`${fileName} is ${verdict}, with 7 signals and the disclaimer`, async ({ app, page }) => {
      await app.openRoute('/tools');
      await checkSamplePhoto(app, fileName);

      await expect(page.getByTestId('ai-verdict')).toHaveText(verdict);
      await expect(page.getByRole('img', { name: 'The image that was checked' })).toBeVisible();
      await expect(page.getByTestId('ai-signal')).toHaveCount(7);
      await expect(app.getVisibleText(finding)).toBeVisible();
      await expect(app.getVisibleText('This is an estimate, not proof')).toBeVisible();
      await expectNoSeriousAxeViolations(page);
    });
  }

  test('an unreadable file says why and costs nothing', async ({ app }) => {
    await app.openRoute('/tools');
    await checkSamplePhoto(app, 'alps-truncated.jpg');

    await expect(app.getVisibleText('The file is damaged or only partly downloaded.')).toBeVisible();
    await app.getButton('Close').click();
    await expect(app.getVisibleText('1 free check left today.')).toBeVisible();
  });

  test('a second image opens the Paywall and is checked after subscribing', async ({ app, page }) => {
    await app.openRoute('/tools');
    await checkSamplePhoto(app, 'alps-camera.jpg');
    await app.closeScreen();
    await checkSamplePhoto(app, 'aurora-ai-labelled.webp');
    await app.getButton('Subscribe').click();

    await expect(page.getByTestId('ai-verdict')).toHaveText('Likely AI');
  });
});

test.describe('Library Sweep', () => {
  test('checks the library and counts the skipped photos', async ({ app, page }) => {
    await completeSweep(app);

    await expect(page.getByTestId('ai-result-tile')).toHaveCount(10);
    await expect(app.getVisibleText('12 of 12 photos')).toBeVisible();
    await expect(app.getVisibleText('1 skipped: only in the cloud')).toBeVisible();
    await expect(app.getVisibleText('1 skipped: damaged')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
  });

  test('a filtered tile opens its result after a restart', async ({ app, page }) => {
    await completeSweep(app);
    await page.reload();
    await page.getByRole('radio', { name: 'Likely real (4)' }).click();
    await expect(page.getByTestId('ai-result-tile')).toHaveCount(4);
    await page.getByTestId('ai-result-tile').first().click();

    await expect(page.getByTestId('ai-verdict')).toHaveText('Likely real');
  });

  test('a free user keeps the first result after closing the Paywall', async ({ app, page }) => {
    await app.openRoute('/library-sweep');
    await app.getButton('Start sweep').click();
    await page.getByTestId('paywall').getByRole('button', { name: 'Close' }).click();

    await expect(app.getVisibleText('Today’s free check is used')).toBeVisible();
    await expect(page.getByTestId('ai-result-tile')).toHaveCount(1);
  });

  test('continues after subscribing on the Paywall', async ({ app, page }) => {
    await app.openRoute('/library-sweep');
    await app.getButton('Start sweep').click();
    await app.getButton('Subscribe').click();

    await expect(page.getByTestId('ai-result-tile')).toHaveCount(10, SWEEP_TIMEOUT);
  });

  test('Cancel stops after the photo in progress', async ({ app, page }) => {
    await subscribeToPro(app);
    await openSweep(app);
    let onRequest;
    const pendingRoute = new Promise((resolve) => (onRequest = resolve));
    await page.route('**/dev/photos/alps-camera.jpg', onRequest, { times: 1 });
    await app.getButton('Start sweep').click();
    const secondPhotoRoute = await pendingRoute;
    await app.getButton('Cancel').click();
    await secondPhotoRoute.continue();

    await expect(app.getVisibleText('Sweep stopped')).toBeVisible();
    await expect(app.getVisibleText('2 of 12 photos')).toBeVisible();
  });

  test('limited access sweeps only the allowed photos', async ({ app, page }) => {
    await setPhotoAccess(page, 'limited');
    await completeSweep(app);

    await expect(app.getVisibleText('Wary can see only some photos')).toBeVisible();
    await expect(page.getByTestId('ai-result-tile')).toHaveCount(4);
    await expectNoSeriousAxeViolations(page);
  });

  test('denied access sweeps the photos that the user picks', async ({ app, page }) => {
    await setPhotoAccess(page, 'denied');
    await subscribeToPro(app);
    await openSweep(app);
    await expect(app.getVisibleText('Wary can’t see your photos')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    const fileNames = ['alps-camera.jpg', 'neon-diffusion.png'];
    await app.pickPhotos(
      'Choose photos',
      await Promise.all(fileNames.map((name) => fetchSamplePhoto(app, name))),
    );

    await expect(page.getByTestId('ai-result-tile')).toHaveText([/Likely AI/, /Likely real/]);
  });

  test('Clear results empties the grid', async ({ app, page }) => {
    await completeSweep(app);
    await app.getButton('Clear results').click();
    await app.getButton('Clear').click();

    await expect(app.getVisibleText('Find AI images in your photos')).toBeVisible();
    await expect(page.getByTestId('ai-result-tile')).toHaveCount(0);
  });
});
