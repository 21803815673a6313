import { useCameraPermissions } from 'expo-camera';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { fillStore } from '../../support/scanActions';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

function renderScanScreen(permissionStatus = 'granted') {
  useCameraPermissions.mockReturnValue([{ status: permissionStatus }, jest.fn(), jest.fn()]);
  return renderApp();
}

function emitCameraEvent(event) {
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { type: 'qr', ...event });
  return screen.findByTestId('check-trust');
}

test('the torch button turns the torch on', async () => {
  await renderScanScreen();

  fireEvent.press(screen.getByLabelText('Torch'));

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('denied camera access offers the system settings', async () => {
  const { systemSettings } = await renderScanScreen('denied');

  fireEvent.press(screen.getByText('Open system settings'));

  expect(systemSettings.openAppSettings).toHaveBeenCalled();
});

test('a photo that cannot be decoded says so', async () => {
  const { photoCodeReader, photoPicker } = await renderScanScreen();
  photoPicker.pickPhotos.mockResolvedValue([{ uri: 'file:///photo.jpg' }]);
  photoCodeReader.readCodes.mockRejectedValue(new Error('Cannot load image'));

  fireEvent.press(screen.getByLabelText('From photo'));

  expect(await screen.findByText(/That photo couldn’t be opened/)).toBeOnTheScreen();
});

test('a verdict is played as haptic feedback', async () => {
  const { haptics } = await renderScanScreen();

  await emitCameraEvent({ data: '<script>alert(1)</script>' });

  expect(haptics.playVerdict).toHaveBeenCalledWith('dangerous');
});

test('a verdict is announced to screen readers', async () => {
  await renderScanScreen();

  await emitCameraEvent({ data: 'Table 12' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Safe\. Risk 0 out of 100\./),
  );
});

test('a verdict that could not be stored says so', async () => {
  await fillStore(await renderScanScreen());

  await emitCameraEvent({ data: 'Table 12' });

  expect(screen.getByText('Not saved to History')).toBeOnTheScreen();
});

test('a Safe http link opens at once, as https', async () => {
  const { externalApps } = await renderScanScreen();
  await emitCameraEvent({ data: 'http://www.paypal.com/us/home' });
  await screen.findByText('Safe');

  fireEvent.press(screen.getByText('Open in my browser'));

  expect(externalApps.openUrl).toHaveBeenCalledWith('https://www.paypal.com/us/home');
});

test('a Suspicious link opens only after a confirmation that names the domain', async () => {
  const { externalApps } = await renderScanScreen();
  await emitCameraEvent({ data: 'https://bit.ly/3xAmPle' });

  fireEvent.press(screen.getByText('Open in my browser'));
  expect(await screen.findByText('Open bit.ly?')).toBeOnTheScreen();
  expect(externalApps.openUrl).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Open anyway'));
  expect(externalApps.openUrl).toHaveBeenCalledWith('https://bit.ly/3xAmPle');
});

test('a Dangerous link cannot be opened in the browser of the phone', async () => {
  await renderScanScreen();

  await emitCameraEvent({ data: 'https://paypa1-login.top/verify' });

  expect(screen.queryByText('Open in my browser')).toBeNull();
});
