import * as fc from 'fast-check';

import { parseHostName } from '../../../server/certificates/hostName.js';

test.each([
  ['example.com', 'example.com'],
  ['WWW.Example.COM', 'www.example.com'],
  ['example.com.', 'example.com'],
  [' example.com\n', 'example.com'],
  ['bücher.de', 'xn--bcher-kva.de'],
  ['пример.рф', 'xn--e1afmkfd.xn--p1ai'],
  ['ｅｘａｍｐｌｅ。com', 'example.com'],
  ['my_shop.example.com', 'my_shop.example.com'],
])('%j is parsed as %s', (text, expectedHost) => {
  expect(parseHostName(text)).toBe(expectedHost);
});

test.each([
  ['an empty string', ''],
  ['an array', ['example.com']],
  ['a URL', 'https://example.com'],
  ['a path', 'example.com/menu'],
  ['a backslash path', 'example.com\\menu'],
  ['a query', 'example.com?a=1'],
  ['a fragment', 'example.com#a'],
  ['a port', 'example.com:8443'],
  ['credentials', 'user@example.com'],
  ['a percent escape', 'ex%61mple.com'],
  ['an inner tab', 'exam\tple.com'],
  ['a NUL character', 'example.com\0.example.net'],
  ['a wildcard', '*.example.com'],
  ['an empty label', 'example..com'],
  ['two trailing dots', 'example.com..'],
  ['a label of 64 characters', `${'a'.repeat(64)}.com`],
  ['a name of 254 characters', `${'a.'.repeat(124)}aa.com`],
  ['an IPv4 address', '93.184.215.14'],
  ['a hexadecimal IPv4 address', '0x7f.1'],
  ['an integer IPv4 address', '2130706433'],
  ['an IPv6 address', '[::1]'],
  ['a single label', 'localhost'],
  ['an intranet name', 'printer.internal'],
])('%s is refused', (_description, text) => {
  expect(parseHostName(text)).toBeNull();
});

test('any accepted text becomes an ASCII name that parses to itself', () => {
  const textArbitrary = fc.oneof(
    fc.domain(),
    fc.webUrl(),
    fc.string({ unit: 'grapheme', maxLength: 4 }).map((label) => `${label}.com`),
    fc.string().map((label) => `${label}.com`),
  );
  const hostArbitrary = textArbitrary.map(parseHostName).filter((host) => host !== null);

  fc.assert(
    fc.property(hostArbitrary, (host) => {
      expect(host).toMatch(/^[a-z0-9_.-]{1,253}$/);
      expect(parseHostName(host)).toBe(host);
    }),
    { seed: 1, numRuns: 500 },
  );
});
