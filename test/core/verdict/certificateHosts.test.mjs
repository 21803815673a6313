import { jest } from '@jest/globals';
import { judge } from '@wary/core/verdict';

import { VALID_CERTIFICATE, getCheck, judgeVerified } from './support/judgeVerified.mjs';

const KNOWN_URL = 'https://www.wikipedia.org/';
const UNKNOWN_URL = 'https://www.harbourbistro.com/menu';

test.each([
  [KNOWN_URL, VALID_CERTIFICATE, 'safe', 'known'],
  [KNOWN_URL, null, 'suspicious', 'knownUnverified'],
  ['http://www.wikipedia.org/', null, 'suspicious', 'knownUnverified'],
  [UNKNOWN_URL, VALID_CERTIFICATE, 'safe', 'unknownVerified'],
  [UNKNOWN_URL, null, 'suspicious', 'unknownUnverified'],
  [`${KNOWN_URL} ${UNKNOWN_URL}`, VALID_CERTIFICATE, 'safe', 'unknownVerifiedLinks'],
])('%s with the certificate %j is %s, as %s', (payload, certificate, verdict, reason) => {
  expect(judge(payload, { certificateOf: () => certificate })).toMatchObject({
    verdict,
    summary: { reason },
  });
});

test.each([
  ['wrong-name', 'wrongName'],
  [undefined, 'invalid'],
  ['constructor', 'invalid'],
])('an invalid certificate with the reason %s fails as %s', (fault, reason) => {
  const result = judge(KNOWN_URL, { certificateOf: () => ({ valid: false, reason: fault }) });
  expect(getCheck(result, 'certificate')).toMatchObject({ status: 'fail', reason });
});

test.each([
  ['throws', () => JSON.parse('{')],
  ['returns a promise', async () => VALID_CERTIFICATE],
  ['returns a string for valid', () => ({ valid: 'false' })],
  ['is not a function', true],
])('a certificateOf that %s verifies nothing', (_, certificateOf) => {
  expect(getCheck(judge(KNOWN_URL, { certificateOf }), 'certificate').reason).toBe('notVerified');
});

describe.each([
  'https://intranet/',
  'https://nas.local/',
  'https://8.8.8.8/',
  'https://[2606:4700::1]/',
  'https://www.wikipedia.org:8443/',
  'https://123-45-6789.example.com/',
  'MRN 48213377 https://p48213377.example.com/',
])('the host of %s', (payload) => {
  test('is not looked up', () => {
    const certificateOf = jest.fn();
    expect(judge(payload, { certificateOf }).hosts).toEqual([]);
    expect(certificateOf).not.toHaveBeenCalled();
  });

  test('is never Safe', () => expect(judgeVerified(payload).verdict).not.toBe('safe'));
});

test('hosts are distinct ASCII names without the trailing dot', () => {
  expect(judge('https://MÜNCHEN.de./a https://münchen.de/b').hosts).toEqual(['xn--mnchen-3ya.de']);
});

test('only the first five hosts are requested', () => {
  const hosts = [...'abcdefg'].map((name) => `${name}.example.com`);
  expect(judge(hosts.join(' ')).hosts).toEqual(hosts.slice(0, 5));
});
