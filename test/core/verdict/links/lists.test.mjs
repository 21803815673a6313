import { parseLink } from '@wary/core/verdict';

import { BRANDS, KEYWORDS } from '../../../../core/verdict/brands/catalog.js';
import { KNOWN_DOMAINS } from '../../../../core/verdict/lists/knownDomains.generated.js';
import { OPERATOR_DOMAINS } from '../../../../core/verdict/lists/operators.js';
import { judgeVerified } from '../support/judgeVerified.mjs';

test('there are at least 5,000 known domains', () => {
  expect(new Set(KNOWN_DOMAINS.split('\n')).size).toBeGreaterThanOrEqual(5000);
});

test('there are at least 1,000 brands', () => {
  expect(new Set(BRANDS.map((brand) => brand.name)).size).toBeGreaterThanOrEqual(1000);
});

test('every keyword can occur in a host name', () => {
  expect(KEYWORDS.filter(({ text }) => !/^[a-z0-9]{3,}$/.test(text))).toEqual([]);
});

test('every operator entry is a registrable domain', () => {
  expect([...OPERATOR_DOMAINS].filter((domain) => parseLink(`https://${domain}`).domain !== domain)).toEqual(
    [],
  );
});

test('every domain of a brand or an operator is Safe', () => {
  const domains = [...BRANDS.flatMap((brand) => brand.domains), ...OPERATOR_DOMAINS];
  expect(domains.filter((domain) => judgeVerified(`https://www.${domain}/`).verdict !== 'safe')).toEqual([]);
});
