import { judge } from '@wary/core/verdict';

import { createVCard } from './support/codeCases.mjs';
import { VALID_CERTIFICATE, judgeVerified } from './support/judgeVerified.mjs';

const getHrefs = (payload) => judge(payload).links.map((link) => link.href);
const createLinks = (count, getUrl) => Array.from({ length: count }, (_, index) => getUrl(index));

test.each([
  'See https://example.com/m.',
  '(https://example.com/m)',
  '[menu](https://example.com/m)',
  'メニューhttps://example.com/m。どうぞ',
  'Menu at example.com/m, enjoy',
  'https://example.com/m\nOpen daily',
  'Menu:https://example.com/m',
  'WIFI:S:Cafe;;https://example.com/m',
  'sms:+12025550123?body=See%20example.com/m',
  'mailto:a@example.org?body=https%3A%2F%2Fexample.com%2Fm',
  'MECARD:N:Ana;URL:https\\://example.com/m;;',
  'BEGIN:VEVENT\nUID:1.example.org\nDESCRIPTION:See\\nhttps://example.com/m\nEND:VEVENT',
  'geo:1,2 https://example.com/m',
  'otpauth://totp/a?secret=AAAA https://example.com/m',
  createVCard('item1.URL;type=pref:https\\://exam', ' ple.com/m'),
  `${createVCard('FN:Ana')}\nhttps://example.com/m`,
])('finds the link in %j', (payload) => expect(getHrefs(payload)).toEqual(['https://example.com/m']));

test.each([
  'Write to ana.de@example.com',
  'Version 1.2.3.4 costs 1.50',
  'The end.It was T.G.I.A.F.',
  'Addresses start with https://',
  'report.pdf',
  'WIFI:S:cafe.com;T:WPA;P:https://secret.example.com;;',
])('finds no link in %j', (payload) => expect(getHrefs(payload)).toEqual([]));

test.each([
  ['HTTPS://EXAMPLE.COM/AB12', 'https://example.com/AB12'],
  ['https://example.com/my menu.pdf', 'https://example.com/my%20menu.pdf'],
  ['https:\\\\example.com\\a', 'https://example.com/a'],
  ['https://exa\nmple.com', 'https://example.com/'],
  ['https://bank.com\n.example.com', 'https://bank.com.example.com/'],
  ['https://example.com is our site', 'https://example.com/'],
  ['münchen.de', 'https://xn--mnchen-3ya.de/'],
])('reads %j as %s', (payload, expectedHref) => expect(getHrefs(payload)).toEqual([expectedHref]));

test('the worst link decides and comes first', () => {
  expect(judgeVerified('https://www.wikipedia.org/ https://paypa1.com/')).toMatchObject({
    verdict: 'dangerous',
    summary: { reason: 'lookalike', params: { brand: 'PayPal' } },
    links: [
      { host: 'paypa1.com', verdict: 'dangerous' },
      { host: 'www.wikipedia.org', verdict: 'safe' },
    ],
  });
});

test('the findings of separate links do not add up', () => {
  const urls = ['https://example.com/a.apk', 'https://ana@example.net/', 'https://8.8.8.8/'];
  const worstScore = Math.max(...urls.map((url) => judgeVerified(url).riskScore));
  expect(judgeVerified(urls.join('\n')).riskScore).toBe(worstScore);
});

test('each link is judged by the certificate of its own host', () => {
  const certificateOf = (host) => (host === 'example.com' ? VALID_CERTIFICATE : null);
  expect(judge('example.com or example.net', { certificateOf }).links).toMatchObject([
    { host: 'example.net', verdict: 'suspicious' },
    { host: 'example.com', verdict: 'safe' },
  ]);
});

test.each([
  ['paths', (index) => `https://www.wikipedia.org/${index}`],
  ['subdomains', (index) => `https://w${index}.wikipedia.org/`],
])('a harmful link is found among 200 harmless %s', (_, getUrl) => {
  const urls = createLinks(200, getUrl);
  urls.splice(100, 0, 'paypa1.com');
  expect(judgeVerified(urls.join(' ')).verdict).toBe('dangerous');
});

test('a harmful link is found after 200 unknown domains', () => {
  const urls = [...createLinks(200, (index) => `https://bakery${index}.de/`), 'https://paypa1.com/'];
  expect(judgeVerified(urls.join(' ')).verdict).toBe('dangerous');
});

test('links with more host text than can be judged are not Safe', () => {
  const urls = createLinks(16, (index) => `https://downloads.archive.english.wikipedia.org/${index}`);
  expect(judgeVerified(urls.join(' ')).summary.finding.reason).toBe('tooManyLinks');
});

test('a harmful link is found after links with long hosts', () => {
  const urls = createLinks(10, (index) => `https://${'a.'.repeat(100)}example.com/${index}`);
  expect(judgeVerified([...urls, 'https://paypa1.com/'].join(' ')).verdict).toBe('dangerous');
});

describe('a redirect target', () => {
  const wrapUrl = (url) => `https://www.google.com/url?q=${encodeURIComponent(url)}`;

  test('decides the verdict, while the scanned link stays first', () => {
    expect(judgeVerified(wrapUrl('https://paypa1.com/')).links).toMatchObject([
      { host: 'www.google.com', verdict: 'dangerous', disguise: null },
      { host: 'paypa1.com', verdict: 'dangerous', disguise: { brand: 'PayPal' } },
    ]);
  });

  test('is followed through another redirect', () => {
    expect(judgeVerified(wrapUrl(wrapUrl('https://paypa1.com/'))).verdict).toBe('dangerous');
  });

  test('that is nested too deeply to follow is never Safe', () => {
    expect(judgeVerified('https://example.com/?u='.repeat(30)).verdict).toBe('suspicious');
  });
});
