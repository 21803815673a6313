import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const WAIT_OPTIONS = { timeout: 4000 };

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label, {}, WAIT_OPTIONS));
}

test('the Paywall opens again after the clinical lock has unmounted it', async () => {
  const services = createTestServices();
  await services.settings.saveSettings({ clinicalMode: true, biometricLock: true });
  await renderApp({ initialUrl: '/settings', services });
  await pressButton('Get Wary Pro');
  await screen.findByLabelText('Subscribe');

  await act(() => services.appLifecycle.emitState('background'));
  services.clock.advanceTime(600_000);
  services.monotonicClock.advanceTime(600_000);
  await act(() => services.appLifecycle.emitState('active'));
  await pressButton('Settings');
  await pressButton('Get Wary Pro');

  expect(await screen.findByLabelText('Subscribe')).toBeOnTheScreen();
  expect(services.billing.getPlans).toHaveBeenCalledTimes(2);
});

test('a second press during a purchase does not start another', async () => {
  const { billing } = await renderApp({ initialUrl: '/settings' });
  billing.purchase.mockReturnValue(new Promise(() => {}));
  await pressButton('Get Wary Pro');

  await pressButton('Subscribe');
  await pressButton('Subscribe');

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});
