import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';

async function fillHistory(app, payloads) {
  for (const payload of payloads) {
    await app.pasteCode(payload);
    await app.closeScreen();
  }
  await app.openTab('History');
  await expect(app.page.getByTestId('history-row')).toHaveCount(payloads.length);
}

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(({ app }) => app.openRoute());

test('acceptance 1: History is empty on a fresh install', async ({ app }) => {
  await app.openTab('History');

  await expect(app.getVisibleText('No scans yet')).toBeVisible();
});

test('acceptance 12: a scan deleted in History stays gone after a restart', async ({ app, page }) => {
  const rows = page.getByTestId('history-row');
  await fillHistory(app, ['Kept note', 'Unwanted note']);

  await swipeLeft(page, rows.first());
  await app.getButton('Delete Unwanted note').click();
  await expect(rows).toHaveText([/Kept note/]);

  await page.reload();
  await expect(rows).toHaveText([/Kept note/]);
});

test('a scan can be deleted without a swipe', async ({ app, page }) => {
  await fillHistory(app, ['Unwanted note']);

  await page.getByTestId('history-row').click();
  await app.getButton('Delete').click();
  await app.getButton('Delete scan').click();

  await expect(app.getVisibleText('No scans yet')).toBeVisible();
});

test('a scan reopens with its verdict after a restart', async ({ app, page }) => {
  await fillHistory(app, ['<script>alert(1)</script>']);
  await page.reload();

  await page.getByTestId('history-row').click();

  await expect(app.getVerdictBadge()).toHaveText('Dangerous');
});

test('the verdict filter narrows the list', async ({ app, page }) => {
  await fillHistory(app, ['Table 12', 'https://paypa1-login.top/']);

  await page.getByRole('radio', { name: 'Dangerous' }).click();

  await expect(page.getByTestId('history-row')).toHaveText([/paypa1-login\.top/]);
});

test('search narrows the list', async ({ app, page }) => {
  await fillHistory(app, ['Table 12', 'Locker 7']);

  await page.getByRole('textbox', { name: 'Search scans' }).pressSequentially('TABLE');

  await expect(page.getByTestId('history-row')).toHaveText([/Table 12/]);
});

test('scrolling reaches scans beyond the first page', async ({ app, page }) => {
  await fillHistory(app, ['Oldest note']);
  await page.evaluate(() =>
    globalThis.waryDatabase.execAsync(`
      WITH RECURSIVE numbers (n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM numbers WHERE n < 70)
      INSERT INTO scans SELECT n, 'scan-' || n, createdAt, kind, payloadType, payloadKind, verdict, riskScore,
        phiFound, isRedacted, productId, title, '"Newer note"' FROM numbers, scans`),
  );
  await page.reload();
  await page.getByTestId('history-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getVisibleText('Oldest note')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
});

test('Clear history empties the list', async ({ app, page }) => {
  await fillHistory(app, ['Table 12']);

  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Clear history' }).click();
  await app.getButton('Delete all scans').click();
  await app.openTab('History');

  await expect(app.getVisibleText('No scans yet')).toBeVisible();
});

test('History has no serious accessibility violations', async ({ app, page }) => {
  await fillHistory(app, ['Table 12', 'https://paypa1-login.top/']);

  await expectNoSeriousAxeViolations(page);
});
