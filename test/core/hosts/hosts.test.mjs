import { isPrivateHost, isPublicHostName, isPublicIpAddress } from '@wary/core/hosts';

describe('isPublicHostName', () => {
  test.each([
    'example.com',
    'www.example.com.',
    'xn--mnchen-3ya.de',
    'shop.co.za',
    'a.github.io',
    'gov.uk',
    'a.com.np',
  ])('accepts %s', (host) => expect(isPublicHostName(host)).toBe(true));

  test.each([
    '',
    'localhost',
    'com',
    'nas.local',
    'wiki.corp',
    'db.internal',
    'router.home.arpa',
    'a.onion',
    '8.8.8.8',
    '0x7f.1',
    '[::1]',
    'a..com',
    'a b.com',
    'münchen.de',
    'example.com:443',
    'example.com/a',
    'a.constructor',
    `${'a'.repeat(64)}.com`,
  ])('rejects "%s"', (host) => expect(isPublicHostName(host)).toBe(false));

  test('rejects a name longer than 253 characters', () => {
    expect(isPublicHostName(`${'abcd.'.repeat(51)}com`)).toBe(false);
  });
});

describe('isPublicIpAddress', () => {
  test.each(['8.8.8.8', '100.128.0.1', '172.32.0.1', '2606:4700::1111'])('accepts %s', (address) =>
    expect(isPublicIpAddress(address)).toBe(true),
  );

  test.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '168.63.129.16',
    '169.254.1.1',
    '172.31.255.255',
    '192.0.2.1',
    '192.168.0.1',
    '198.19.0.1',
    '224.0.0.1',
    '255.255.255.255',
    '::',
    '::1',
    '::ffff:8.8.8.8',
    '64:ff9b::808:808',
    'fe80::1',
    'fd00::1',
    '2001::1',
    '2001:db8::1',
    '2002:7f00:1::',
    '3fff::1',
    '010.8.8.8',
    '134744072',
    'example.com',
  ])('rejects %s', (address) => expect(isPublicIpAddress(address)).toBe(false));
});

test.each([
  ['printer', true],
  ['192.168.1.1', true],
  ['[::1]', true],
  ['example.com', false],
  ['8.8.8.8', false],
  ['[2606:4700::1]', false],
])('isPrivateHost(%s) is %s', (host, expected) => expect(isPrivateHost(host)).toBe(expected));
