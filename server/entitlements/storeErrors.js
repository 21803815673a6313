import createError from 'http-errors';

// Each is a 503, which the app reads as "unknown" and never as "not Pro". The code is what the log shows.

export function createMissingCredentialsError() {
  return createError(503, { code: 'store_credentials_missing' });
}

export function createRejectedCredentialsError() {
  return createError(503, { code: 'store_credentials_rejected' });
}

export function createStoreOutageError() {
  return createError(503, { code: 'store_unavailable' });
}

export function assertSuccessfulResponse({ ok, status }) {
  if (status === 401 || status === 403) throw createRejectedCredentialsError();
  if (!ok) throw createStoreOutageError();
}
