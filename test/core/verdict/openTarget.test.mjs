import { judge } from '@wary/core/verdict';

import { CODE_CASES } from './support/codeCases.mjs';
import { judgeVerified } from './support/judgeVerified.mjs';

test.each([
  ['http://example.com/a', 'browser', 'https://example.com/a'],
  ['Menu: example.com/m', 'browser', 'https://example.com/m'],
  ['https://bit.ly/abc', 'browser', 'https://bit.ly/abc'],
  ['TEL:+1 202 555 0123', 'dialler', 'tel:+12025550123'],
  ['SMSTO:12345:PARK 7&8', 'messages', 'sms:12345?body=PARK%207%268'],
  ['MATMSG:TO:a@example.com;SUB:A&bcc=b;;', 'mail', 'mailto:a@example.com?subject=A%26bcc%3Db'],
  ['mailto:a@example.com?attach=/sdcard/a', 'mail', 'mailto:a@example.com'],
  ['GEO:51.2277,6.7734;u=35', 'maps', 'geo:51.2277,6.7734'],
])('%s opens in the %s as %s', (payload, app, url) => {
  expect(judgeVerified(payload).openTarget).toEqual({ app, url });
});

test('http stays http while the certificate is not verified', () => {
  expect(judge('http://example.com/a').openTarget.url).toBe('http://example.com/a');
});

test.each([
  'https://discord.com/ra/AAAA',
  'https://www.google.com/url?q=https://discord.com/ra/AAAA',
  'tel:*123%23',
  'microsoft-edge:https://example.com/',
  'upi://pay?pa=shop@bank&url=https://example.com/',
  'WIFI:T:WPA;S:Cafe;P:pw123456;;',
])('%s cannot be opened', (payload) => expect(judgeVerified(payload).openTarget).toBeNull());

test('no Dangerous code can be opened', () => {
  const dangerousCases = CODE_CASES.filter(({ verdict }) => verdict === 'dangerous');
  expect(dangerousCases.filter(({ payload }) => judgeVerified(payload).openTarget)).toEqual([]);
});
