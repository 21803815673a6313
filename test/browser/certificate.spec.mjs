import { expect, expectNoSeriousAxeViolations, test } from './fixtures.mjs';

const UNKNOWN_LINK = 'https://www.harbourbistro.com/menu?table=12#drinks';

const getCard = (page) => page.getByTestId('certificate-card');

/**
 * Holds certificate requests until the returned function is called; they then go on to the server.
 * Their abort signal is dropped, so that a slow test machine cannot run into the app's timeout.
 */
async function holdCertificateRequests(page) {
  const gateHandle = await page.evaluateHandle(() => {
    const gate = Promise.withResolvers();
    const sendRequest = window.fetch;
    window.fetch = (url, options) =>
      String(url).endsWith('/v1/cert')
        ? gate.promise.then(() => sendRequest(url, { ...options, signal: null }))
        : sendRequest(url, options);
    return gate;
  });
  return () => gateHandle.evaluate((gate) => gate.resolve());
}

/** The web build downloads its decoder and database on the first scan; a phone has both built in. */
async function goOffline(app) {
  await app.scanCode('Welcome');
  await app.closeScreen();
  await app.page.context().setOffline(true);
}

async function expectNotVerified(app) {
  await expect(getCard(app.page)).toContainText('Not verified');
  await expect(app.getCheckRow('certificate')).toHaveAttribute('aria-label', /Warning\..*not verified/i);
  await expect(app.getVerdictBadge()).toHaveText('Suspicious');
}

test.beforeEach(({ app }) => app.openRoute());

test('acceptance 6: a well-known https site shows its organization, flag, issuer and a future expiry', async ({
  app,
  page,
}) => {
  await app.scanCode('https://www.paypal.com/us/home');

  for (const text of ['PayPal, Inc.', '🇺🇸', 'United States', 'Sample Trust Services']) {
    await expect(getCard(page)).toContainText(text);
  }
  const expiryText = await getCard(page)
    .getByText(/^\d{1,2} \w{3} \d{4}$/)
    .textContent();
  expect(Date.parse(expiryText)).toBeGreaterThan(Date.now());
  await expect(app.getVerdictBadge()).toHaveText('Safe');
});

test('acceptance 7: in airplane mode a new link is not verified and not Safe', async ({ app }) => {
  await goOffline(app);

  await app.scanCode(UNKNOWN_LINK);

  await expectNotVerified(app);
});

test('an unknown site is Suspicious while checking, then Safe', async ({ app, page }) => {
  const releaseRequests = await holdCertificateRequests(page);
  await app.pasteCode(UNKNOWN_LINK);
  await expect(getCard(page)).toContainText('Checking the certificate');
  await expect(app.getVerdictBadge()).toHaveText('Suspicious');

  await releaseRequests();

  await expect(app.getVerdictBadge()).toHaveText('Safe');
  await expect(getCard(page)).toContainText('No organization named');
});

test('the request holds the host and nothing more of the link', async ({ app, page, backend }) => {
  const requestPromise = page.waitForRequest('**/v1/cert');

  await app.pasteCode(UNKNOWN_LINK);

  const request = await requestPromise;
  expect(request.url()).toBe(`${backend.url}/v1/cert`);
  expect(request.postDataJSON()).toEqual({ host: 'www.harbourbistro.com' });
  expect(JSON.stringify(await request.allHeaders())).not.toMatch(/harbourbistro|cookie|authorization/);
});

for (const [reason, title] of [
  ['expired', 'Out of date'],
  ['not-yet-valid', 'Not started yet'],
  ['wrong-name', 'For another site'],
  ['self-signed', 'Self-signed'],
  ['untrusted', 'Issuer not trusted'],
]) {
  test(`a certificate that is ${reason} fails the check and names no organization`, async ({ app, page }) => {
    await app.pasteCode(`https://${reason}.example.com/`);

    await expect(getCard(page)).toContainText(title);
    await expect(app.getCheckRow('certificate')).toHaveAttribute('aria-label', /Failed\./);
    await expect(app.getVerdictBadge()).not.toHaveText('Safe');
    await expect(page.getByText('Claimed Bank')).toHaveCount(0);
  });
}

for (const [description, link] of [
  ['a missing intermediate', 'https://incomplete-chain.example.com/'],
  ['a site that never answers', 'https://slow.example.com/'],
  ['a refused connection', 'https://unreachable.example.com/'],
  ['a host that does not exist', 'https://missing.harbourbistro.com/'],
  ['a link to another port', 'https://www.harbourbistro.com:8443/'],
]) {
  test(`${description} is not verified`, async ({ app }) => {
    await app.pasteCode(link);

    await expectNotVerified(app);
  });
}

test('Check again verifies a link once the connection is back', async ({ app, page }) => {
  await goOffline(app);
  await app.pasteCode(UNKNOWN_LINK);
  await expectNotVerified(app);
  await page.context().setOffline(false);

  await app.getButton('Check again').click();

  await expect(app.getVerdictBadge()).toHaveText('Safe');
});

test('History turns Safe when the reply arrives after the screen is closed', async ({ app, page }) => {
  const releaseRequests = await holdCertificateRequests(page);
  await app.pasteCode(UNKNOWN_LINK);
  await app.closeScreen();
  await app.openTab('History');
  await expect(page.getByTestId('history-row')).toContainText('Suspicious');

  await releaseRequests();

  await expect(page.getByTestId('history-row')).toContainText('Safe');
});

test('the valid certificate of a Dangerous link sits below the checks', async ({ app, page }) => {
  await app.pasteCode('https://paypa1-login.top/verify');
  await expect(getCard(page)).toContainText('It doesn’t make a site honest.');

  const cardBox = await getCard(page).boundingBox();
  const checkBox = await app.getCheckRow('certificate').boundingBox();

  expect(cardBox.y).toBeGreaterThan(checkBox.y);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the card has no serious accessibility violation in ${colorScheme} mode`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    for (const [host, chipLabel] of [
      ['www.paypal.com', 'Valid'],
      ['expired.example.com', 'Not valid'],
      ['unreachable.example.com', 'Not verified'],
    ]) {
      await app.pasteCode(`https://${host}/`);
      await expect(getCard(page)).toContainText(chipLabel);
      await expectNoSeriousAxeViolations(page);
      await app.closeScreen();
    }
  });
}
