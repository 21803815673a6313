import { expect, expectNoSeriousAxeViolations } from './fixtures.mjs';
import { subscribeToPro } from './proActions.mjs';
import { test } from './safeBrowserFixtures.mjs';

const MENU_CHAIN = ['bit.ly', 'example.net', 'www.harbourbistro.com'];

function serveChain(sites, hopCount) {
  for (let number = 1; number < hopCount; number += 1) {
    sites.serveRedirect(`https://example.org/${number}`, `/${number + 1}`);
  }
  sites.servePage(`https://example.org/${hopCount}`, '<h1>Arrived</h1>');
}

test('acceptance 9: a link that redirects twice lists 3 hosts, with JavaScript off', async ({
  app,
  page,
  safeBrowser,
}) => {
  await subscribeToPro(app);
  await app.openTab('Scan');
  await app.scanCode('https://bit.ly/menu');
  await safeBrowser.openButton.click();

  await expect(safeBrowser.frame.getByText('Ask us for today’s special.')).toBeVisible();
  await expect(safeBrowser.chainHosts).toHaveText(MENU_CHAIN);
  await expect(safeBrowser.host).toHaveText('www.harbourbistro.com');
  await expect(safeBrowser.javaScriptSwitch).not.toBeChecked();
  await expectNoSeriousAxeViolations(page);
});

test('a Suspicious short link ends in the verdict of its final host', async ({ app, safeBrowser }) => {
  await safeBrowser.checkLink('https://bit.ly/menu');
  await expect(app.getVerdictBadge()).toHaveText('Suspicious');
  await safeBrowser.openButton.click();

  await expect(safeBrowser.addressBar.getByText('Safe', { exact: true })).toBeVisible();
});

test('a meta refresh is a hop of the chain', async ({ safeBrowser }) => {
  await safeBrowser.openLink('https://bit.ly/moved');

  await expect(safeBrowser.chainHosts).toHaveText(MENU_CHAIN);
});

test('a script redirect stays hidden until JavaScript is turned on', async ({ safeBrowser }) => {
  await safeBrowser.openLink('https://bit.ly/wait');
  await expect(safeBrowser.addressBar).toContainText('Destination hidden');
  await expect(safeBrowser.addressBar).not.toContainText('Safe');

  await safeBrowser.javaScriptSwitch.click();
  await expect(safeBrowser.chainHosts).toHaveText(MENU_CHAIN);
  await expect(safeBrowser.javaScriptSwitch).not.toBeChecked();
});

test('a chain of 10 hops is followed', async ({ safeBrowser, sites }) => {
  serveChain(sites, 10);
  await safeBrowser.openLink('https://example.org/1');

  await expect(safeBrowser.frame.getByText('Arrived')).toBeVisible();
  await expect(safeBrowser.chainHosts).toHaveCount(10);
});

test('an 11th hop shows an error and is not fetched', async ({ safeBrowser, sites }) => {
  serveChain(sites, 11);
  await safeBrowser.openLink('https://example.org/1');

  await expect(safeBrowser.getMessage('Too many redirects')).toBeVisible();
  expect(sites.requests).toHaveLength(10);
});

test('a redirect loop shows an error', async ({ safeBrowser, sites }) => {
  await safeBrowser.openLink('https://bit.ly/loop');

  await expect(safeBrowser.getMessage('Redirect loop')).toBeVisible();
  expect(sites.requests).toHaveLength(2);
});

test('a Dangerous hop is fetched only after a confirmation', async ({ app, page, safeBrowser, sites }) => {
  await safeBrowser.openLink('https://bit.ly/prize');
  await expect(safeBrowser.getMessage('The next address is Dangerous')).toBeVisible();
  expect(sites.getRequestedUrls()).toEqual(['https://bit.ly/prize']);
  await expectNoSeriousAxeViolations(page);

  await app.getButton('Continue anyway').click();
  await expect(safeBrowser.getMessage('Password request blocked')).toBeVisible();
  expect(sites.getRequestedUrls()).toEqual(['https://bit.ly/prize', 'https://paypa1-login.top/verify']);
});

test('a Dangerous scan asks before it opens, and keeps JavaScript off', async ({
  app,
  safeBrowser,
  sites,
}) => {
  await safeBrowser.openLink('https://paypal.com@www.harbourbistro.com/');
  await expect(app.getVisibleText('Open harbourbistro.com?')).toBeVisible();
  expect(sites.requests).toEqual([]);

  await app.getButton('Open anyway').click();
  await expect(safeBrowser.frame.getByText('Starters')).toBeVisible();
  await expect(safeBrowser.javaScriptSwitch).toBeDisabled();
});

for (const [target, title] of [
  ['https://printer.internal/', 'Private address blocked'],
  ['https://127.0.0.1/', 'Private address blocked'],
  ['market://details?id=com.example.app', 'Not a web address'],
]) {
  test(`a redirect to ${target} is not followed`, async ({ safeBrowser, sites }) => {
    sites.serveRedirect('https://example.org/', target);
    await safeBrowser.openLink('https://example.org/');

    await expect(safeBrowser.getMessage(title)).toBeVisible();
    expect(sites.getRequestedUrls()).toEqual(['https://example.org/']);
  });
}

test('an http hop is fetched as https', async ({ safeBrowser, sites }) => {
  sites.serveRedirect('https://example.org/', 'http://example.org/next');
  sites.servePage('https://example.org/next', '<h1>Arrived</h1>');
  await safeBrowser.openLink('http://example.org/');

  await expect(safeBrowser.frame.getByText('Arrived')).toBeVisible();
  expect(sites.getRequestedUrls()).toEqual(['https://example.org/', 'https://example.org/next']);
});

test('a site without https is offered over http, marked "Not encrypted"', async ({
  app,
  safeBrowser,
  sites,
}) => {
  await safeBrowser.openLink('http://unreachable.example.com/');
  await expect(safeBrowser.getMessage('No secure connection')).toBeVisible();
  expect(sites.requests).toEqual([]);

  await app.getButton('Open without encryption').click();
  await expect(safeBrowser.frame.getByText('Starters')).toBeVisible();
  await expect(safeBrowser.addressBar).toContainText('Not encrypted');
});

test('a site that redirects https to http is offered over http, and is not Safe', async ({
  app,
  safeBrowser,
  sites,
}) => {
  sites.serveRedirect('https://example.org/', 'http://example.org/');
  sites.servePage('http://example.org/', '<h1>Arrived</h1>');
  await safeBrowser.openLink('https://example.org/');
  await app.getButton('Open without encryption').click();

  await expect(safeBrowser.frame.getByText('Arrived')).toBeVisible();
  await expect(safeBrowser.addressBar).toContainText('Suspicious');
});

test('a failed hop can be retried', async ({ app, safeBrowser, sites }) => {
  sites.serveResponse('https://example.org/', (response) => response.destroy());
  await safeBrowser.openLink('https://example.org/');
  await expect(safeBrowser.getMessage('Couldn’t reach the site')).toBeVisible();

  sites.servePage('https://example.org/', '<h1>Arrived</h1>');
  await app.getButton('Try again').click();
  await expect(safeBrowser.frame.getByText('Arrived')).toBeVisible();
});

test('a tapped link gets the hop checks', async ({ safeBrowser, sites }) => {
  await safeBrowser.openLink('https://www.harbourbistro.com/drinks');
  await safeBrowser.frame.getByText('Win a free round').click();

  await expect(safeBrowser.getMessage('The next address is Dangerous')).toBeVisible();
  expect(sites.getRequestedUrls()).not.toContain('https://paypa1-login.top/verify');
});

test('Previous page returns to the earlier page and its chain', async ({ app, safeBrowser }) => {
  await safeBrowser.openLink('https://bit.ly/menu');
  await safeBrowser.frame.getByText('Drinks').click();
  await expect(safeBrowser.frame.getByText('Muscadet')).toBeVisible();
  await app.getButton('Previous page').click();

  await expect(safeBrowser.frame.getByText('Starters')).toBeVisible();
  await expect(safeBrowser.chainHosts).toHaveText(MENU_CHAIN);
});

test('the fourth opening of a day shows the Paywall and contacts no site', async ({
  app,
  page,
  safeBrowser,
  sites,
}) => {
  sites.servePage('https://example.org/', '<h1>Arrived</h1>');
  await safeBrowser.checkLink('https://example.org/');
  for (let count = 0; count < 3; count += 1) {
    await safeBrowser.openButton.click();
    await expect(safeBrowser.frame.getByText('Arrived')).toBeVisible();
    await app.closeScreen();
  }
  await safeBrowser.openButton.click();
  await expect(page.getByTestId('paywall')).toBeVisible();
  expect(sites.requests).toHaveLength(3);

  await app.getButton('Subscribe').click();
  await expect(safeBrowser.frame.getByText('Arrived')).toBeVisible();
});

test('reloading the route contacts no site', async ({ page, safeBrowser, sites }) => {
  sites.servePage('https://example.org/', '<h1>Arrived</h1>');
  await safeBrowser.openLink('https://example.org/');
  await expect(safeBrowser.frame.getByText('Arrived')).toBeVisible();
  await page.reload();

  await expect(safeBrowser.getMessage('This page was closed')).toBeVisible();
  expect(sites.requests).toHaveLength(1);
});
