import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../support/renderApp';
import {
  DAY_MS,
  createClinicalServices,
  failAuditWrites,
  readEntries,
  restartServices,
} from './clinicalServices';

const WAIT_OPTIONS = { timeout: 10_000 };
const LOCK_TITLE = 'Wary is locked';
const REFUSAL_MESSAGE = 'Wary couldn’t confirm it’s you. Try again.';
const SCAN_TEXT = 'Ward 4 handover';

let services;
let scan;

beforeEach(async () => {
  const firstRunServices = await createClinicalServices();
  await firstRunServices.clinicalMode.setRetention(7);
  scan = await firstRunServices.scanner.submitCode({ payload: SCAN_TEXT });
  services = await restartServices(firstRunServices);
});

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);
const queryScanText = () => screen.queryByText(SCAN_TEXT, { includeHiddenElements: true });
const emitAppState = (appState) => act(() => services.appLifecycle.emitState(appState));

async function launchLocked(initialUrl) {
  services.biometrics.authenticate.mockResolvedValueOnce(false);
  await renderApp({ services, initialUrl });
  await findText(REFUSAL_MESSAGE);
}

/** Ends on History. Any later authentication fails. */
async function launchUnlocked() {
  await renderApp({ services, initialUrl: '/history' });
  await findText(SCAN_TEXT);
  services.biometrics.authenticate.mockResolvedValue(false);
}

async function leaveAndReturn({ appState = 'background', wallMs, monotonicMs = wallMs }) {
  await emitAppState(appState);
  services.clock.advanceTime(wallMs);
  services.monotonicClock.advanceTime(monotonicMs);
  await emitAppState('active');
}

test('a deep link mounts nothing while locked', async () => {
  await launchLocked(`/verdict/${scan.id}`);

  expect(queryScanText()).toBeNull();
  expect(services.verdictReports.getReport(scan.id)).toBeUndefined();
});

test('a deep link opens after the unlock', async () => {
  await launchLocked(`/verdict/${scan.id}`);
  fireEvent.press(screen.getByLabelText('Unlock'));

  expect(await findText(SCAN_TEXT)).toBeOnTheScreen();
});

test('an unlock is recorded', async () => {
  await launchUnlocked();

  expect((await readEntries(services)).at(-1).action).toBe('session.unlocked');
});

test('a full disk does not prevent the unlock', async () => {
  await failAuditWrites(services);
  await renderApp({ services, initialUrl: '/history' });

  expect(await findText(SCAN_TEXT)).toBeOnTheScreen();
});

test('an error from the biometric prompt leaves the app locked', async () => {
  services.biometrics.authenticate.mockRejectedValue(new Error('Missing activity'));
  await renderApp({ services, initialUrl: '/history' });

  expect(await findText(REFUSAL_MESSAGE)).toBeOnTheScreen();
});

test('a phone whose passcode was removed can continue, which is recorded', async () => {
  services.biometrics.hasPasscode.mockResolvedValue(false);
  await renderApp({ services, initialUrl: '/history' });
  fireEvent.press(await findText('Continue without a lock'));
  await findText(SCAN_TEXT);

  expect((await readEntries(services)).at(-1).action).toBe('session.unprotected');
});

test.each([
  ['two minutes in the background', { wallMs: 120_000 }],
  ['two minutes in the background with the clock set back', { wallMs: 1_000, monotonicMs: 120_000 }],
])('locks after %s', async (_name, absence) => {
  await launchUnlocked();
  await leaveAndReturn(absence);
  await findText(REFUSAL_MESSAGE);

  expect(queryScanText()).toBeNull();
});

test.each([
  ['less than two minutes in the background', { wallMs: 119_000 }],
  ['a long system prompt', { appState: 'inactive', wallMs: 600_000 }],
])('does not lock after %s', async (_name, absence) => {
  await launchUnlocked();
  await leaveAndReturn(absence);

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('the app switcher preview is hidden', async () => {
  await launchUnlocked();
  await emitAppState('inactive');

  expect(services.appSwitcher.hidePreview).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

test('expired scans are purged at launch, before any unlock', async () => {
  services.clock.advanceTime(8 * DAY_MS);
  await launchLocked('/history');

  expect(await services.scanHistory.getScan(scan.id)).toBeNull();
});

test('expired scans are purged on resume', async () => {
  await services.clinicalMode.turnOffLock();
  await launchUnlocked();
  await leaveAndReturn({ wallMs: 8 * DAY_MS });

  expect(await findText('No scans yet')).toBeOnTheScreen();
});

test('a navigation that arrives after the app has locked shows nothing', async () => {
  await launchUnlocked();
  await leaveAndReturn({ wallMs: 120_000 });
  await findText(REFUSAL_MESSAGE);
  await act(async () => router.navigate(`/verdict/${scan.id}`));

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(queryScanText()).toBeNull();
});

test('the timeout applies when the app resumed before its screens were mounted again', async () => {
  await launchUnlocked();
  await emitAppState('background');
  screen.unmount();
  services.clock.advanceTime(120_001);

  await renderApp({ services, initialUrl: '/history' });

  expect(await findText(LOCK_TITLE)).toBeOnTheScreen();
});
