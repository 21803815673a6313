import { expect, test } from './fixtures.mjs';

/** Runs in the page. Holds the next COMMIT forever, as if the app were killed just before it. */
function stallNextCommit() {
  const connection = globalThis.waryDatabase;
  const execAsync = connection.execAsync.bind(connection);
  connection.execAsync = (sql) => {
    if (sql !== 'COMMIT') return execAsync(sql);
    globalThis.isCommitStalled = true;
    return new Promise(() => {});
  };
}

test.beforeEach(async ({ app, page }) => {
  await app.openRoute();
  await app.pasteCode('Saved note');
  await app.closeScreen();
  await page.evaluate(stallNextCommit);
  await app.pasteCode('Interrupted note');
  await page.waitForFunction(() => globalThis.isCommitStalled);
});

test('closing the app in the middle of a write keeps the earlier scans and no part of the new one', async ({
  app,
  page,
}) => {
  await app.openRoute('/history');

  await expect(page.getByTestId('history-row')).toHaveText([/Saved note/]);
});

test('closing the app in the middle of a write charges nothing for it', async ({ app }) => {
  await app.openRoute();

  await expect(app.getVisibleText('4 scans')).toBeVisible();
});
