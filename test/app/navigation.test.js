import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';

test.each(['Scan', 'History', 'Tools', 'Settings'])('the tab bar has a %s tab', async (name) => {
  await renderApp({ initialUrl: '/tools' });

  expect(screen.getByLabelText(name)).toBeOnTheScreen();
});
