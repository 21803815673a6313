import {
  MAX_PAGE_BYTES,
  classifyResponse,
  findStopReason,
  getPageVerdict,
  getRequestUrl,
  isPasswordEntryAllowed,
  planHop,
} from '@wary/core/browser';
import { parseLink } from '@wary/core/verdict';

import { NO_CONSENTS, PAGE_LINK } from './readPage.mjs';

function findLastStopReason(urls, consents = NO_CONSENTS) {
  const hops = urls.map((url) => planHop(parseLink(url), { consents }));
  return findStopReason(hops.at(-1), hops.slice(0, -1), consents);
}

test.each([
  ['an ordinary address', ['https://example.org/'], null],
  ['another query on the same path', ['https://example.org/?a', 'https://example.org/?b'], null],
  ['a look-alike', ['https://paypa1.com/'], 'dangerous'],
  ['an intranet name', ['https://nas.local/'], 'privateHost'],
  ['a private address written as one number', ['https://3232235777/'], 'privateHost'],
  ['a private address in IPv6 notation', ['https://[::ffff:10.0.0.1]/'], 'privateHost'],
  ['an address that is too long to judge', [`https://example.org/${'a'.repeat(8000)}`], 'longAddress'],
  ['a repeat with another fragment', ['https://example.org/#a', 'https://example.org/#b'], 'loop'],
  ['a downgrade to http', ['https://example.org/', 'http://example.org/'], 'unencrypted'],
])('findStopReason: %s', (_name, urls, expectedReason) => {
  expect(findLastStopReason(urls)).toBe(expectedReason);
});

test('no confirmation opens a private host', () => {
  const hosts = new Set(['192.168.1.1']);
  expect(
    findLastStopReason(['http://192.168.1.1/'], { dangerousHosts: hosts, unencryptedHosts: hosts }),
  ).toBe('privateHost');
});

test('the requested URL has no credentials or fragment', () => {
  expect(getRequestUrl(parseLink('https://a:b@example.org:8443/c?d#e'))).toBe('https://example.org:8443/c?d');
});

test.each([
  [200, { 'content-type': 'Text/HTML; charset=utf-8' }, {}],
  [200, { 'content-type': 'text/html', 'content-disposition': 'inline' }, {}],
  [308, { location: '/next' }, { target: '/next' }],
  [200, { refresh: '0; url=https://example.net/' }, { target: 'https://example.net/' }],
  [302, {}, { stopReason: 'siteError' }],
  [404, { 'content-type': 'text/html' }, { stopReason: 'notFound' }],
  [503, { 'content-type': 'text/html' }, { stopReason: 'siteError' }],
  [200, { 'content-type': 'image/svg+xml' }, { stopReason: 'download' }],
  [200, {}, { stopReason: 'download' }],
  [200, { 'content-type': 'text/html', 'content-disposition': 'Attachment' }, { stopReason: 'download' }],
  [200, { 'content-type': 'text/html', 'content-length': MAX_PAGE_BYTES + 1 }, { stopReason: 'tooLarge' }],
])('classifyResponse: status %i with %j', (status, headers, expectedOutcome) => {
  expect(classifyResponse({ status, headers: new Headers(headers) }, PAGE_LINK)).toEqual(expectedOutcome);
});

test.each([
  ['safe', { page: { isDestinationHidden: false } }, 'safe'],
  ['safe', { page: { isDestinationHidden: true } }, 'hidden'],
  ['dangerous', { page: { isDestinationHidden: true } }, 'dangerous'],
  ['safe', { stopReason: 'download' }, 'safe'],
  ['safe', { stopReason: 'tooManyHops' }, null],
  ['suspicious', { stopReason: 'unreachable' }, 'suspicious'],
])('getPageVerdict: a %s host with %j gives %s', (verdict, outcome, expectedVerdict) => {
  expect(getPageVerdict({ result: { verdict }, ...outcome })).toBe(expectedVerdict);
});

test.each([
  ['https://accounts.example.org/', 'safe', true],
  ['https://www.example.org/', 'suspicious', false],
  ['http://www.example.org/', 'safe', false],
  ['https://example.net/', 'safe', false],
])('isPasswordEntryAllowed: %s when %s', (url, verdict, expectedResult) => {
  expect(isPasswordEntryAllowed({ link: parseLink(url), verdict, scannedLink: PAGE_LINK })).toBe(
    expectedResult,
  );
});
