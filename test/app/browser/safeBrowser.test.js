import { act, fireEvent, screen } from 'expo-router/testing-library';

import { QuotaExceededError } from '../../../services/pro/quota';
import { renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const SHORT_URL = 'https://bit.ly/menu';

/** Scans a short link that redirects to a file at `targetUrl`. */
async function scanShortLink(targetUrl = 'https://example.org/menu') {
  const fetchHop = jest.fn(async (url) =>
    url === SHORT_URL
      ? { status: 302, headers: new Headers({ location: targetUrl }) }
      : { status: 200, headers: new Headers({ 'content-type': 'application/pdf' }) },
  );
  const services = createTestServices({ fetchHop });
  const scan = await services.scanner.submitCode({ payload: SHORT_URL });
  return { services, scanId: scan.id };
}

function waitForResult({ store }) {
  return new Promise((resolve) => store.subscribe(({ result }) => result && resolve(result)));
}

test('an opening costs one browser use, and its final verdict costs nothing', async () => {
  const { services, scanId } = await scanShortLink();
  const result = await waitForResult(await services.safeBrowser.openSession(scanId));

  expect(result.verdict).toBe('safe');
  expect(await services.quota.getRemainingUsage()).toMatchObject({ scans: 4, urlChecks: 2, browserUses: 2 });
});

test('a double tap is charged once', async () => {
  const { services, scanId } = await scanShortLink();
  await Promise.all([services.safeBrowser.openSession(scanId), services.safeBrowser.openSession(scanId)]);

  expect(await services.quota.getRemainingUsage()).toMatchObject({ browserUses: 2 });
});

test('a refused charge leaves no session and contacts no site', async () => {
  const { services, scanId } = await scanShortLink();
  jest.spyOn(services.quota, 'chargeUsage').mockRejectedValue(new QuotaExceededError('browserUses'));

  await expect(services.safeBrowser.openSession(scanId)).rejects.toThrow(QuotaExceededError);
  expect(services.safeBrowser.getSession(scanId)).toBeNull();
  expect(services.fetchHop).not.toHaveBeenCalled();
});

test('a hop is requested without cookies, caching or automatic redirects', async () => {
  const { services, scanId } = await scanShortLink();
  await waitForResult(await services.safeBrowser.openSession(scanId));

  expect(services.fetchHop.mock.lastCall[1]).toMatchObject({
    credentials: 'omit',
    redirect: 'manual',
    headers: { 'Cache-Control': 'no-store' },
  });
});

test('closing the session aborts its request', async () => {
  const { services, scanId } = await scanShortLink();
  services.fetchHop.mockReturnValue(new Promise(() => {}));
  await services.safeBrowser.openSession(scanId);
  services.safeBrowser.closeSession(scanId);

  expect(services.fetchHop.mock.lastCall[1].signal.aborted).toBe(true);
});

test('an intranet name in a redirect is not sent to the certificate server', async () => {
  const { services, scanId } = await scanShortLink('https://printer.internal/');
  await waitForResult(await services.safeBrowser.openSession(scanId));

  expect(services.certApi.fetchCertificate.mock.calls).toEqual([['bit.ly']]);
});

test('clinical mode masks PHI that a redirect brings', async () => {
  const { services, scanId } = await scanShortLink('https://123-45-6789.example.org/');
  await renderApp({ services, initialUrl: `/verdict/${scanId}` });
  act(() => services.settings.store.setState({ clinicalMode: true, biometricLock: false }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open in safe browser' }));
  await screen.findByText('Download cancelled');

  expect(screen.getByTestId('browser-host')).toHaveTextContent(/example\.org$/);
  expect(screen.queryAllByText(/45-6789/)).toHaveLength(0);
});
