import { getCheck, judgeVerified } from '../support/judgeVerified.mjs';

test.each([
  ['münchen.de'],
  ['bäckerei-müller.de'],
  ['crêperie-du-port.fr'],
  ['kadıköy.com.tr'],
  ['phởhànội.vn'],
  ['пример.рф'],
  ['сахар.рф'],
  ['кофейня.com'],
  ['ταβέρνα.gr'],
  ['東京ramen.jp'],
  ['한국관광.kr'],
  ['مطعم.com'],
])('the honest international name %s is Safe', (host) => {
  const result = judgeVerified(`https://${host}/`);
  expect(getCheck(result, 'homoglyph')).toMatchObject({ status: 'pass', reason: 'international' });
  expect(result.verdict).toBe('safe');
});

test.each([
  ['h\u0430rbourbistro.com', 'mixedScripts'],
  ['harb\u03bfurbistro.com', 'mixedScripts'],
  ['harb\u0585urbistro.com', 'mixedScripts'],
  ['\u0441\u043e\u0441\u043e\u0430.com', 'wholeScript'],
  ['h\u0251rbourbistro.com', 'oddCharacters'],
  ['bistro.com\u2044menu.example.net', 'oddCharacters'],
])('%s fails as %s', (host, reason) => {
  const result = judgeVerified(`https://${host}/`);
  expect(getCheck(result, 'homoglyph')).toMatchObject({ status: 'fail', reason });
  expect(result.verdict).toBe('suspicious');
});

test.each([
  ['p\u0430ypal.com', 'paypal.com'],
  ['xn--80ak6aa92e.com', 'apple.com'],
  ['g\u03bf\u03bfgle.com', 'google.com'],
  ['\u0435bay.com', 'ebay.com'],
  ['pàypal.com', 'paypal.com'],
  ['nyt\u0456mes.com', 'nytimes.com'],
])('%s is a Dangerous imitation of %s', (host, brandDomain) => {
  const result = judgeVerified(`https://${host}/`);
  expect(getCheck(result, 'homoglyph')).toMatchObject({ status: 'fail', params: { brandDomain } });
  expect(result.verdict).toBe('dangerous');
});

test('only the foreign letter is marked', () => {
  expect(judgeVerified('https://menu.h\u0430rbourbistro.com/').links[0].disguise).toEqual({
    displayHost: 'menu.h\u0430rbourbistro.com',
    markedIndexes: [6],
    brand: null,
    brandDomain: null,
  });
});
