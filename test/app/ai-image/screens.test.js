import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const WAIT_OPTIONS = { timeout: 10_000 };

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

async function pressButton(name) {
  const button = await screen.findByRole('button', { name }, WAIT_OPTIONS);
  await act(async () => fireEvent.press(button));
}

function renderSweep(access) {
  const services = createTestServices();
  jest.spyOn(services.photoLibrary, 'getAccess').mockResolvedValue(access);
  return renderApp({ initialUrl: '/library-sweep', services });
}

test('refusing the permission prompt leads to the system settings', async () => {
  const { photoLibrary, systemSettings } = await renderSweep('undetermined');
  photoLibrary.requestAccess = async () => photoLibrary.getAccess.mockResolvedValue('denied');
  await pressButton('Start sweep');
  await pressButton('Open Settings');

  expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

test('access granted in the system settings applies on return', async () => {
  const { appLifecycle, photoLibrary } = await renderSweep('denied');
  await findText('Wary can’t see your photos');
  photoLibrary.getAccess.mockResolvedValue('granted');
  await act(() => appLifecycle.emitState('active'));

  expect(await findText('Start sweep')).toBeOnTheScreen();
});

test('limited access offers the system photo selection', async () => {
  const { photoLibrary } = await renderSweep('limited');
  const editLimitedSelection = jest.spyOn(photoLibrary, 'editLimitedSelection');
  await pressButton('Allow more photos');

  expect(editLimitedSelection).toHaveBeenCalledTimes(1);
});

test('a sweep of an empty library says so', async () => {
  await renderSweep('granted');
  await pressButton('Start sweep');

  expect(await findText('There are no photos that Wary can see.')).toBeOnTheScreen();
});

test('a library error is shown', async () => {
  const { photoLibrary } = await renderSweep('granted');
  jest.spyOn(photoLibrary, 'countPhotos').mockRejectedValue(new Error('Query failed'));
  await pressButton('Start sweep');

  expect(await findText('The sweep couldn’t finish')).toBeOnTheScreen();
});

test('a picker error is shown', async () => {
  const { photoPicker } = await renderApp({ initialUrl: '/tools' });
  photoPicker.pickPhotos.mockRejectedValue(new Error('Download failed'));
  await pressButton(/AI Image Check/);

  expect(await findText(/That photo couldn’t be opened/)).toBeOnTheScreen();
});

test('an unknown result id says that the result is gone', async () => {
  await renderApp({ initialUrl: '/ai-result/unknown' });

  expect(await findText('This result is gone')).toBeOnTheScreen();
});
