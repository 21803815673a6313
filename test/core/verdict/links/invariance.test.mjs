import * as fc from 'fast-check';

import { getCheck, judgeVerified } from '../support/judgeVerified.mjs';

const OPTIONS = { seed: 14, numRuns: 300 };

const nameArbitrary = fc.oneof(
  fc.stringMatching(/^[a-z][a-z0-9]{3,12}$/),
  fc
    .array(fc.constantFrom('harbour', 'city', 'pay', 'park', 'login', 'paypal', 'cafe', '24'), {
      minLength: 1,
      maxLength: 3,
    })
    .map((words) => words.join('-')),
);
const hostArbitrary = fc
  .tuple(
    fc.array(nameArbitrary, { minLength: 1, maxLength: 4 }),
    fc.constantFrom('com', 'de', 'co.uk', 'top', 'weebly.com', 'github.io'),
  )
  .map(([names, suffix]) => [...names, suffix].join('.'));

test.each([
  ['www.', (host) => `https://www.${host}/`],
  ['http://', (host) => `http://${host}/`],
  ['upper case', (host) => `HTTPS://${host.toUpperCase()}/`],
  ['utm_ parameters', (host) => `https://${host}/?utm_source=paypal&utm_content=login`],
  ['a menu path', (host) => `https://${host}/menu`],
  ['a table number', (host) => `https://${host}/order?table=12`],
  ['a ticket id', (host) => `https://${host}/ticket/8f3K2xQp`],
  ['a sign-in path', (host) => `https://${host}/account/login`],
])('%s does not move the risk score', (_, spellUrl) => {
  fc.assert(
    fc.property(hostArbitrary, (host) => {
      expect(judgeVerified(spellUrl(host)).riskScore).toBe(judgeVerified(`https://${host}/`).riskScore);
    }),
    OPTIONS,
  );
});

test('the model alone never makes a link Dangerous', () => {
  fc.assert(
    fc.property(nameArbitrary, nameArbitrary, (subdomain, name) => {
      const result = judgeVerified(`https://${subdomain}.${name}.com/x9/login.php`);
      fc.pre(getCheck(result, 'trust').reason.startsWith('scamLike'));
      expect(result.verdict).toBe('suspicious');
    }),
    OPTIONS,
  );
});

test('marked characters always lie inside the displayed host', () => {
  const pieces = fc.constantFrom(
    'paypal',
    'paypa1',
    'rn',
    'icrosoft',
    '\u0430',
    'é',
    '😀',
    '東',
    '-',
    '.x',
    'login',
  );
  fc.assert(
    fc.property(fc.array(pieces, { minLength: 1, maxLength: 6 }), (parts) => {
      const disguise = judgeVerified(`https://${parts.join('')}.com/`).links[0]?.disguise;
      fc.pre(Boolean(disguise));
      const characters = [...disguise.displayHost];
      expect(disguise.markedIndexes.length).toBeGreaterThan(0);
      expect(disguise.markedIndexes.map((index) => characters[index] ?? '.')).not.toContain('.');
    }),
    OPTIONS,
  );
});
