import { renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { ServicesProvider } from '../../contexts/ServicesContext';
import { createTestServices } from './testServices';

/** Renders the real routes at `initialUrl`. renderRouter switches Jest to fake timers. */
export async function renderApp({ initialUrl = '/', services = createTestServices() } = {}) {
  function Wrapper({ children }) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }
  await services.openConnection();
  renderRouter('./app', { initialUrl, wrapper: Wrapper });
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0), { timeout: 10_000 });
  return services;
}
