import { CHUNK_LENGTH } from '@wary/core/browser';

import { RequestAbortedError } from './requestLink';

const TIME_SLICE_MS = 30;
const PARSE_TIMEOUT_MS = 15_000;

/**
 * Parses a response body in time slices, so that taps are handled meanwhile.
 * Resolves to `{ page }`, to `{ target }` for a meta refresh, or to `{ stopReason }`.
 */
export async function readPage({ bytes, headers }, link, { consents, signal }) {
  // An inline require keeps the parser, sanitiser and decoders out of the app's start-up.
  const { createPageReader, decodeHtml } = require('@wary/core/browser/page');
  const html = decodeHtml(bytes, headers);
  const reader = createPageReader(link, consents);
  const startTime = performance.now();
  let sliceStartTime = startTime;

  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    if (signal.aborted) throw new RequestAbortedError();
    if (sliceStartTime - startTime > PARSE_TIMEOUT_MS) return { stopReason: 'unreadable' };
    reader.writeChunk(html.slice(offset, offset + CHUNK_LENGTH));
  }

  const page = reader.finishPage();
  return page.refreshTarget === null ? { page } : { target: page.refreshTarget };
}
