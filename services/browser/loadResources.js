import { getMediaType, getRedirectTarget, resolveResourceLink } from '@wary/core/browser';
import pLimit from 'p-limit';

import { readBody, requestLink } from './requestLink';

const MAX_RESOURCE_BYTES = 1_500_000;
const MAX_TOTAL_BYTES = 6_000_000;
const MAX_REDIRECT_COUNT = 3;
const MAX_CONCURRENT_REQUESTS = 6;
const RESOURCE_TIMEOUT_MS = 6000;
const TOTAL_TIMEOUT_MS = 10_000;
const KINDS_BY_PRIORITY = ['stylesheet', 'image', 'background'];

function hasExpectedType({ kind }, mediaType) {
  if (kind === 'stylesheet') return mediaType === 'text/css';
  // Object stores serve uploaded images as octet-stream unless told otherwise.
  return mediaType.startsWith('image/') || mediaType.endsWith('/octet-stream');
}

/** Fetches a page's stylesheets and images into `resourceTable`. Those that fail or exceed a limit stay empty. */
export async function loadResources(resourceTable, { fetchHop, consents, signal: visitSignal }) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const signal = AbortSignal.any([visitSignal, AbortSignal.timeout(TOTAL_TIMEOUT_MS)]);
  let remainingBytes = MAX_TOTAL_BYTES;

  async function storeResource(resource, link, response) {
    const mediaType = getMediaType(response.headers);
    if (response.status !== 200 || !hasExpectedType(resource, mediaType)) return;

    const bytes = await readBody(response, MAX_RESOURCE_BYTES);
    remainingBytes -= bytes?.length ?? MAX_RESOURCE_BYTES;
    if (!bytes || remainingBytes < 0) return;
    if (resource.kind === 'stylesheet') {
      resourceTable.setStylesheet(resource, bytes, response.headers, link.href);
    } else {
      resourceTable.setImage(resource, bytes, mediaType);
    }
  }

  async function loadResource(resource, link = resource.link, redirectCount = 0) {
    if (!link || redirectCount > MAX_REDIRECT_COUNT || remainingBytes <= 0) return;

    const accept = resource.kind === 'stylesheet' ? 'text/css,*/*;q=0.1' : 'image/webp,image/*,*/*;q=0.8';
    const requestOptions = { fetchHop, accept, signal, timeoutMs: RESOURCE_TIMEOUT_MS };
    const target = await requestLink(link, requestOptions, async (response) => {
      await storeResource(resource, link, response);
      return getRedirectTarget(response);
    });
    if (target)
      await loadResource(resource, resolveResourceLink(target, link.href, consents), redirectCount + 1);
  }

  // A loaded stylesheet appends the resources that it names, so the table is read until it stops growing.
  const { resources } = resourceTable;
  let requestedCount = 0;
  while (requestedCount < resources.length) {
    const newResources = resources.slice(requestedCount);
    requestedCount = resources.length;
    const queue = KINDS_BY_PRIORITY.flatMap((kind) =>
      newResources.filter((resource) => resource.kind === kind),
    );
    await Promise.allSettled(queue.map((resource) => limitConcurrency(() => loadResource(resource))));
  }
}
