import { MAX_PAGE_BYTES } from '@wary/core/browser';

import { expect, expectNoSeriousAxeViolations } from './fixtures.mjs';
import { test } from './safeBrowserFixtures.mjs';

const SITE_URL = 'https://example.org/';
const PASSWORD_PAGE = '<label>Password <input type="password"></label>';
const PASSWORD_BLOCK = 'Password request blocked';

test('a menu is shown with its styles and images', async ({ safeBrowser }) => {
  await safeBrowser.openLink('https://www.harbourbistro.com/');

  await expect(safeBrowser.frame.locator('header')).toHaveCSS('background-image', /^url\("data:image\/svg/);
  await expect(safeBrowser.frame.getByRole('img')).toHaveJSProperty('naturalWidth', 320);
});

test('no cookie comes back, within one opening or in the next', async ({ app, safeBrowser, sites }) => {
  await safeBrowser.openLink('https://bit.ly/menu');
  await expect(safeBrowser.frame.getByText('Starters')).toBeVisible();
  const firstUrls = sites.getRequestedUrls();
  await app.closeScreen();
  await safeBrowser.openButton.click();
  await expect(safeBrowser.frame.getByText('Starters')).toBeVisible();

  expect(sites.requests).toHaveLength(2 * firstUrls.length);
  expect(sites.requests.filter(({ cookie }) => cookie !== null)).toEqual([]);
});

test('a script reaches the server only after JavaScript is turned on', async ({ safeBrowser, sites }) => {
  const script = "location.href = 'https://www.example.org/'";
  sites.servePage(SITE_URL, `<h1>Menu</h1><script>${script}</script><svg onload="${script}"></svg>`);
  await safeBrowser.openLink(SITE_URL);
  await expect(safeBrowser.frame.getByText('Menu')).toBeVisible();
  expect(sites.getRequestedUrls()).toEqual([SITE_URL]);

  await safeBrowser.javaScriptSwitch.click();
  await expect.poll(sites.getRequestedUrls).toEqual([SITE_URL, 'https://www.example.org/']);
});

test('JavaScript is off again at the next opening', async ({ app, safeBrowser }) => {
  await safeBrowser.openLink('https://www.harbourbistro.com/');
  await safeBrowser.javaScriptSwitch.click();
  await expect(safeBrowser.frame.getByText('grilled mackerel')).toBeVisible();
  await app.closeScreen();
  await safeBrowser.openButton.click();

  await expect(safeBrowser.frame.getByText('Ask us for today’s special.')).toBeVisible();
  await expect(safeBrowser.javaScriptSwitch).not.toBeChecked();
});

test('no resource goes to a private address, with JavaScript off or on', async ({ safeBrowser, sites }) => {
  const { beaconUrl } = sites;
  sites.serveRedirect(`${SITE_URL}moved.png`, 'https://printer.internal/moved.png');
  sites.servePage(
    SITE_URL,
    `<h1 style="background: url(${beaconUrl}/style)">Menu</h1>
    <style>h1::after { content: image-set("${beaconUrl}/image-set" 1x) }</style>
    <link rel="stylesheet" href="${beaconUrl}/link"><iframe src="${beaconUrl}/frame"></iframe>
    <img src="${beaconUrl}/image"><img src="https://printer.internal/logo.png"><img src="moved.png">
    <script src="${beaconUrl}/script"></script>
    <script>fetch('${beaconUrl}/fetch').catch(() => document.body.append('Script finished'))</script>`,
  );
  await safeBrowser.openLink(SITE_URL);
  await expect(safeBrowser.frame.getByText('Menu')).toBeVisible();
  await safeBrowser.javaScriptSwitch.click();
  await expect(safeBrowser.frame.getByText('Script finished')).toBeVisible();

  expect(sites.beaconRequests).toEqual([]);
  expect(sites.getRequestedUrls()).toEqual([SITE_URL, `${SITE_URL}moved.png`]);
});

test('a link to another app is plain text', async ({ safeBrowser }) => {
  await safeBrowser.openLink('https://www.harbourbistro.com/');

  await expect(safeBrowser.frame.getByText('Call us')).toBeVisible();
  await expect(safeBrowser.frame.getByRole('link')).toHaveText(['Mains', 'Drinks', 'PDF menu']);
});

test('a PDF is cancelled with an explanation', async ({ app, safeBrowser }) => {
  await safeBrowser.openLink('https://bit.ly/pdf');

  await expect(safeBrowser.getMessage('Download cancelled')).toBeVisible();
  await expect(app.getVisibleText('Nothing was saved.')).toBeVisible();
});

test('an attachment is cancelled before its body has arrived', async ({ safeBrowser, sites }) => {
  let isConnectionClosed = false;
  sites.serveResponse(SITE_URL, (response) => {
    response.on('close', () => (isConnectionClosed = true));
    response.attachment('page.html').write('<h1>Unfinished');
  });
  await safeBrowser.openLink(SITE_URL);

  await expect(safeBrowser.getMessage('Download cancelled')).toBeVisible();
  await expect.poll(() => isConnectionClosed).toBe(true);
});

test('a page past the size limit is refused, though it states no length', async ({ safeBrowser, sites }) => {
  sites.serveResponse(SITE_URL, (response) => response.type('html').write('a'.repeat(MAX_PAGE_BYTES + 1)));
  await safeBrowser.openLink(SITE_URL);

  await expect(safeBrowser.getMessage('Page too large')).toBeVisible();
});

test('an image past the size limit is left out of its page', async ({ safeBrowser, sites }) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>${' '.repeat(1_500_000)}`;
  sites.serveResponse(`${SITE_URL}large.svg`, (response) => response.type('svg').send(svg));
  sites.servePage(SITE_URL, '<h1>Menu</h1><img src="large.svg" alt="Dish">');
  await safeBrowser.openLink(SITE_URL);

  await expect(safeBrowser.frame.getByText('Menu')).toBeVisible();
  await expect(safeBrowser.frame.getByRole('img')).toHaveJSProperty('naturalWidth', 0);
});

test('a page past the time limit is refused', async ({ page, safeBrowser, sites }) => {
  sites.serveResponse(SITE_URL, (response) => response.type('html').write('<h1>Unfinished'));
  await page.clock.install();
  await safeBrowser.openLink(SITE_URL);
  await expect.poll(sites.getRequestedUrls).toEqual([SITE_URL]);
  await page.clock.fastForward(15_000);

  await expect(safeBrowser.getMessage('The site took too long')).toBeVisible();
});

test('a password field on another site is blocked, even a Safe one', async ({ app, page, safeBrowser }) => {
  await safeBrowser.openLink('https://bit.ly/account');

  await expect(
    app.getVisibleText('You scanned bit.ly, but example.net is asking for a password.'),
  ).toBeVisible();
  await expect(safeBrowser.addressBar.getByText('Safe', { exact: true })).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  await expectNoSeriousAxeViolations(page);
});

test('two tenants of one private suffix are different sites', async ({ app, safeBrowser, sites }) => {
  sites.serveRedirect('https://first.github.io/', 'https://second.github.io/');
  sites.servePage('https://second.github.io/', PASSWORD_PAGE);
  await safeBrowser.openLink('https://first.github.io/');

  await expect(app.getVisibleText('You scanned first.github.io, but second.github.io')).toBeVisible();
});

test('a password field on the scanned site is blocked when it is not Safe', async ({
  app,
  safeBrowser,
  sites,
}) => {
  sites.servePage('https://first.github.io/', PASSWORD_PAGE);
  await safeBrowser.openLink('https://first.github.io/');

  await expect(app.getVisibleText('Wary can’t call this site Safe')).toBeVisible();
});

test('a password field on a Safe host of the scanned site is shown', async ({ safeBrowser, sites }) => {
  sites.serveRedirect(SITE_URL, 'https://www.example.org/');
  sites.servePage('https://www.example.org/', PASSWORD_PAGE);
  await safeBrowser.openLink(SITE_URL);
  await safeBrowser.javaScriptSwitch.click();

  await expect(safeBrowser.frame.getByLabel('Password')).toBeEditable();
});

test('a password field that a script adds is blocked', async ({ safeBrowser }) => {
  await safeBrowser.openLink('https://bit.ly/parcel');
  await expect(safeBrowser.frame.getByText('Your parcel is waiting')).toBeVisible();
  await safeBrowser.javaScriptSwitch.click();

  await expect(safeBrowser.getMessage(PASSWORD_BLOCK)).toBeVisible();
});

test('a password field in a closed shadow root is blocked', async ({ safeBrowser, sites }) => {
  sites.servePage(
    'https://first.github.io/',
    `<body><script>document.body.attachShadow({ mode: 'closed' }).innerHTML = '${PASSWORD_PAGE}'</script>`,
  );
  await safeBrowser.openLink('https://first.github.io/');
  await safeBrowser.javaScriptSwitch.click();

  await expect(safeBrowser.getMessage(PASSWORD_BLOCK)).toBeVisible();
});

test('a blocked page can be read, but not typed in', async ({ app, safeBrowser }) => {
  await safeBrowser.openLink('https://bit.ly/account');
  await app.getButton('Read with typing turned off').click();

  await expect(safeBrowser.frame.getByLabel('Password')).toBeDisabled();
  await expect(safeBrowser.javaScriptSwitch).toBeDisabled();
});
