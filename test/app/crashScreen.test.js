import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';

function mockCrashingScreen() {
  throw new Error('Simulated render failure');
}

jest.mock('../../screens/TermsScreen', () => mockCrashingScreen);
jest.mock('../../screens/ToolsScreen', () => mockCrashingScreen);

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test.each(['/terms', '/tools'])('a crash in %s shows a way back to Scan', async (initialUrl) => {
  await renderApp({ initialUrl });

  fireEvent.press(await screen.findByText('Back to Scan'));

  expect(await screen.findByLabelText('Paste')).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});
