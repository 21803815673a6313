import { HttpResponse, http } from 'msw';
import { z } from 'zod';

import { HttpStatusError, requestJson } from '../../../services/api/requestJson';
import { TEST_API_URL, setUpMswServer } from '../../support/mswServer';

const ENDPOINT_URL = `${TEST_API_URL}/endpoint`;
const OPTIONS = { schema: z.object({ name: z.string() }), timeoutMs: 30_000 };
const server = setUpMswServer();

test('a GET resolves to the parsed reply', async () => {
  server.use(http.get(ENDPOINT_URL, () => HttpResponse.json({ name: 'Wary', extra: 1 })));

  await expect(requestJson(ENDPOINT_URL, OPTIONS)).resolves.toEqual({ name: 'Wary' });
});

test('a body is posted as JSON', async () => {
  server.use(http.post(ENDPOINT_URL, async ({ request }) => HttpResponse.json(await request.json())));

  const reply = await requestJson(ENDPOINT_URL, { ...OPTIONS, body: { name: 'echo' } });

  expect(reply).toEqual({ name: 'echo' });
});

test('a status outside 200-299 rejects with HttpStatusError', async () => {
  server.use(http.get(ENDPOINT_URL, () => HttpResponse.json({}, { status: 404 })));

  const error = await requestJson(ENDPOINT_URL, OPTIONS).catch((reason) => reason);

  expect(error).toBeInstanceOf(HttpStatusError);
  expect(error.status).toBe(404);
});

test('a request is aborted after timeoutMs', async () => {
  server.use(http.get(ENDPOINT_URL, () => new Promise(() => {})));

  await expect(requestJson(ENDPOINT_URL, { ...OPTIONS, timeoutMs: 20 })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
