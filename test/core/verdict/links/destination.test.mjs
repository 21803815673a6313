import { parseLink } from '@wary/core/verdict';
import * as fc from 'fast-check';

import { findRedirectTargets } from '../../../../core/verdict/redirectTargets.js';
import { getCheck, judgeVerified } from '../support/judgeVerified.mjs';

const TARGET = 'https://example.net/a';

const findTargets = (url) => findRedirectTargets(parseLink(url));

test.each([
  `https://www.google.com/url?sa=t&q=${TARGET}`,
  `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(TARGET)}&data=05`,
  `https://example.com/?next=${encodeURIComponent(encodeURIComponent(TARGET))}`,
  `https://www.bing.com/ck/a?u=a1${btoa(TARGET)}`,
  `https://example.com/#${btoa(TARGET)}`,
  `https://example.com/#/out?to=${TARGET}`,
  `https://example.com/out/${TARGET}`,
  `https://example.com/out/${btoa(TARGET)}`,
  `https://urldefense.com/v3/__${TARGET}__;!!abc`,
  'https://urldefense.proofpoint.com/v2/url?u=https-3A__example.net_a&d=1',
  'https://www.google.com/amp/s/example.net/a',
  'https://example.com/?next=//example.net/a',
  'https://example.com/?next=https:%5C%5Cexample.net/a',
  'https://example.com/?redirect=example.net/a',
])('finds the target in %s', (url) => {
  expect(findTargets(url)).toEqual([TARGET]);
});

test.each([
  'https://example.com/?next=/menu',
  'https://example.com/?url=menu.pdf',
  'https://example.com/?user=ana.sample',
  'https://example.com/?q=example.net',
  `https://example.com/?utm_source=${TARGET}`,
])('finds no target in %s', (url) => {
  expect(findTargets(url)).toEqual([]);
});

test('finds any percent-encoded URL in a parameter', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true }), (target) => {
      expect(findTargets(`https://example.com/?to=${encodeURIComponent(target)}`)).toEqual([target]);
    }),
    { seed: 6 },
  );
});

test.each([
  ['bit.ly/3abcDEF', 'shortener'],
  ['www.tinyurl.com/menu', 'shortener'],
  ['bistro.page.link/menu', 'shortener'],
  ['www.linkedin.com/slink?code=abc', 'shortener'],
  ['qrco.de/bfAbCd', 'qrRedirector'],
  ['www.google.de/url?q=https://harbourbistro.com/', 'redirect'],
  ['harbourbistro.com/go?url=https://www.wikipedia.org/', 'redirect'],
])('%s is Suspicious as a %s', (address, reason) => {
  const result = judgeVerified(`https://${address}`);
  expect(getCheck(result, 'shortener')).toMatchObject({ status: 'warn', reason });
  expect(getCheck(result, 'trust').status).toBe('warn');
  expect(result.verdict).toBe('suspicious');
});

test.each([
  'youtu.be/dQw4w9WgXcQ',
  'maps.app.goo.gl/AbCdEf123',
  'harbourbistro.com/login?next=https://harbourbistro.com/menu',
  'accounts.google.com/signin?continue=https://www.youtube.com/',
])('%s hides no destination', (address) => {
  expect(judgeVerified(`https://${address}`).verdict).toBe('safe');
});

test('a Dangerous target makes its carrier Dangerous', () => {
  expect(judgeVerified('https://www.google.com/url?q=https://paypa1.com/').verdict).toBe('dangerous');
});
