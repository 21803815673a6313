import { setupServer } from 'msw/native';

export const TEST_API_URL = 'https://api.wary.test';

/** Intercepts fetch for the calling test file. A request that has no handler fails without being sent. */
export function setUpMswServer() {
  const server = setupServer();
  beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
  afterEach(() => server.resetHandlers());
  afterAll(() => server.close());
  return server;
}
