import createError from 'http-errors';

import { isDatabaseOutage } from './database.js';

const API_ERROR_CODE = /^[a-z][a-z0-9_]*$/;
const PARSER_CODES_BY_STATUS = new Map([
  [400, 'malformed_request'],
  [413, 'body_too_large'],
  [415, 'unsupported_encoding'],
]);

function classifyError(error) {
  const { status, code = '' } = error;
  const isHttpError = createError.isHttpError(error);
  if (isHttpError && API_ERROR_CODE.test(code)) return { status, code };

  // Express reports a bad body with an HTTP error that has no code, and a bad path with a URIError.
  if ((isHttpError || error.name === 'URIError') && PARSER_CODES_BY_STATUS.has(status)) {
    return { status, code: PARSER_CODES_BY_STATUS.get(status) };
  }
  if (isDatabaseOutage(error)) return { status: 503, code: 'database_unavailable' };
  return { status: 500, code: 'internal_error' };
}

/** Replies `{ error: code }` to every error, and logs those with a 5xx status. */
export function createErrorHandler(logger) {
  return function handleError(error, request, response, _next) {
    const { status, code } = classifyError(error);
    // The route's pattern is logged, because the path can hold a barcode.
    const route = request.route?.path;
    if (status === 500) logger.error({ route, status, code, error }, 'Request failed');
    else if (status > 500) logger.warn({ route, status, code }, 'Request failed');

    // Express's final handler would end this response too, but it prints the error's message.
    if (response.headersSent) response.destroy();
    else response.status(status).type('json').set('Cache-Control', 'no-store').json({ error: code });
  };
}
