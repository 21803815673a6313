import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { verifyExport } from '@wary/core/audit';

import { answerSystemPrompts, openAuditTrail, turnOnClinicalMode } from './clinicalActions.mjs';
import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';
import { expireSubscription } from './proActions.mjs';

const SSN_TEXT = 'SSN 123-45-6789';
const SSN_PATTERN = /123\W{0,3}45\W{0,3}6789/;
const PHI_BANNER_TITLE = 'Contains health information';

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');

async function exportTrail(app) {
  const download = app.page.waitForEvent('download');
  await app.getButton('Export').click();
  return readFile(await (await download).path(), 'utf8');
}

test.use({ permissions: ['camera', 'clipboard-read', 'clipboard-write'] });

test('acceptance 10: in clinical mode, a scanned SSN shows the banner, is masked and is audited', async ({
  app,
  page,
}) => {
  await turnOnClinicalMode(app);
  await app.openTab('Scan');
  await app.scanCode(SSN_TEXT);

  await expect(app.getVisibleText(PHI_BANNER_TITLE)).toBeVisible();
  await expect(page.getByTestId('raw-payload')).toHaveText('SSN ••••••');
  await expectNoSeriousAxeViolations(page);

  await app.closeScreen();
  await openAuditTrail(app);
  await expect(page.getByTestId('audit-entry').first()).toContainText('Code scanned');
});

test('acceptance 11: an audit entry edited in the store is reported as a chain break', async ({
  app,
  page,
}) => {
  await turnOnClinicalMode(app);
  await openAuditTrail(app);
  await app.getButton('Verify').click();
  await expect(app.getVisibleText('The trail is intact')).toBeVisible();

  await page.evaluate(() =>
    globalThis.waryDatabase.execAsync(
      `DROP TRIGGER rejectAuditUpdate;
       UPDATE auditEntries SET targetId = 'biometricLock=false' WHERE seq = 2`,
    ),
  );
  await app.getButton('Verify').click();

  await expect(app.getVisibleText('Chain break at entry 2')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('outside clinical mode the banner shows and the payload is readable', async ({ app, page }) => {
  await app.openRoute();
  await app.pasteCode(SSN_TEXT);

  await expect(app.getVisibleText(PHI_BANNER_TITLE)).toBeVisible();
  await expect(page.getByTestId('raw-payload')).toHaveText(SSN_TEXT);
});

test('the exported trail verifies outside the app', async ({ app }) => {
  await turnOnClinicalMode(app);
  await openAuditTrail(app);

  expect(await verifyExport(await exportTrail(app), computeSha256)).toMatchObject({
    entryCount: 3,
    firstBreak: null,
  });
});

test('an SSN is on no screen and in no request, copy, share or export, before and after Pro lapses', async ({
  app,
  page,
}) => {
  test.slow();
  const laterPayloads = [
    'https://123-45-6789.example.com/intake?ssn=123%2D45%2D6789',
    'BEGIN:VCARD\nVERSION:3.0\nFN:123-45-6789\nURL:https://example.org/123456789\nEND:VCARD',
  ];
  const phone = answerSystemPrompts(page);
  const outputs = [];
  page.on('request', (request) => outputs.push(`${request.url()} ${request.postData()}`));
  const captureScreen = async () => outputs.push(await page.locator('body').innerHTML());

  async function captureVerdict() {
    await expect(app.getVisibleText(PHI_BANNER_TITLE)).toBeVisible();
    await captureScreen();
    const shareCount = phone.sharedTexts.length;
    await app.getButton('Copy').click();
    await app.getButton('Share').click();
    await expect.poll(() => phone.sharedTexts).toHaveLength(shareCount + 1);
    const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
    expect(clipboardText).toContain('••••••');
    outputs.push(clipboardText, phone.sharedTexts.at(-1));
    await app.closeScreen();
  }

  async function captureHistoryAndTrail() {
    await app.openTab('History');
    await expect(page.getByTestId('history-row')).toHaveCount(laterPayloads.length + 1);
    await captureScreen();
    for (const row of await page.getByTestId('history-row').all()) {
      await row.click();
      await captureVerdict();
    }
    await openAuditTrail(app);
    outputs.push(await exportTrail(app));
    await captureScreen();
  }

  await app.openRoute();
  await app.pasteCode(SSN_TEXT);
  await app.closeScreen();
  await app.openTab('History');
  await turnOnClinicalMode(app);
  await app.openTab('Scan');
  for (const payload of laterPayloads) {
    await app.pasteCode(payload);
    await captureVerdict();
  }
  await captureHistoryAndTrail();
  await expireSubscription(app);
  await captureHistoryAndTrail();

  expect(outputs.filter((output) => SSN_PATTERN.test(output))).toEqual([]);
});
