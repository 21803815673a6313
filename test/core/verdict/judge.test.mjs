import { MAX_PAYLOAD_LENGTH, judge, parseLink } from '@wary/core/verdict';
import * as fc from 'fast-check';

import { decodePercentEscapes } from '../../../core/verdict/percentEncoding.js';
import { CODE_CASES } from './support/codeCases.mjs';
import { getCheck, judgeVerified } from './support/judgeVerified.mjs';

const PROPERTY_OPTIONS = { seed: 14, numRuns: 2000 };
const POINTS_BY_STATUS = { pass: 0, warn: 8, fail: 20 };

const samplePayload = fc.constantFrom(...CODE_CASES.map(({ payload }) => payload));
const insertion = fc.oneof(
  fc.constantFrom(...'%\\:;/?#@&=.,\n\t \0\ud800'),
  fc.string({ unit: 'binary' }),
  samplePayload,
);
const mutatedPayload = fc
  .tuple(samplePayload, fc.nat(120), fc.nat(20), insertion)
  .map(
    ([payload, index, deletedCount, text]) =>
      payload.slice(0, index) + text + payload.slice(index + deletedCount),
  );

function expectForMutatedCodes(assertResult) {
  fc.assert(
    fc.property(mutatedPayload, (payload) => assertResult(judgeVerified(payload))),
    PROPERTY_OPTIONS,
  );
}

test('returns the 14 checks in order', () => {
  expect(
    judge('hello')
      .checks.map((check) => check.code)
      .join(' '),
  ).toBe(
    'scheme ip-host homoglyph lookalike tld shortener length credentials injection executable emv-crc emv-sanity certificate trust',
  );
});

test('a check that does not apply counts as passed', () => {
  expect(getCheck(judge('hello'), 'certificate')).toMatchObject({ status: 'pass', applies: false });
});

test.each([[undefined], [null], [42], [{}], [''], [' \n']])('the payload %j is not Safe', (payload) => {
  expect(judge(payload)).toMatchObject({ verdict: 'suspicious', hosts: [], openTarget: null });
});

test('null options count as none', () => {
  expect(judge('https://example.com/', null)).toEqual(judge('https://example.com/'));
});

test('reads a payload of the maximum length', () => {
  expect(judge('1'.repeat(MAX_PAYLOAD_LENGTH)).verdict).toBe('safe');
});

test('refuses a longer payload', () => {
  const result = judge('1'.repeat(MAX_PAYLOAD_LENGTH + 1));
  expect(result).toMatchObject({ verdict: 'suspicious', summary: { finding: { reason: 'tooLong' } } });
});

test('parseLink refuses a host far longer than DNS allows, but not a long path or user name', () => {
  const longText = '例'.repeat(500);
  expect(parseLink(`https://${longText}.com/`)).toBeNull();
  expect(parseLink(`https://${longText}@example.com/${longText}`).host).toBe('example.com');
});

describe('for any mutation of a code', () => {
  test('no parser throws', () => {
    expectForMutatedCodes((result) => expect(result.kind).not.toBe('unreadable'));
  });

  test('the score is at least the sum of the points, and at most 100', () => {
    expectForMutatedCodes(({ checks, riskScore }) => {
      const points = checks.reduce((sum, check) => sum + POINTS_BY_STATUS[check.status], 0);
      expect([25, 60, Math.min(100, points)]).toContain(riskScore);
      expect(riskScore).toBeGreaterThanOrEqual(Math.min(100, points));
    });
  });

  test('the verdict is the band of the score', () => {
    expectForMutatedCodes(({ verdict, riskScore }) => {
      expect([riskScore >= 25, riskScore >= 60]).toEqual([verdict !== 'safe', verdict === 'dangerous']);
    });
  });

  test('the stored form gets the same verdict', () => {
    expectForMutatedCodes(({ storablePayload, verdict }) => {
      expect(judgeVerified(storablePayload).verdict).toBe(verdict);
    });
  });
});

describe('decodePercentEscapes', () => {
  test('inverts encodeURIComponent', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(decodePercentEscapes(encodeURIComponent(text))).toBe(text);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('decodes an ASCII escape after any bytes', () => {
    const property = fc.property(fc.uint8Array({ min: 0x80 }), (bytes) => {
      const escapes = [...bytes].map((byte) => `%${byte.toString(16)}`).join('');
      expect(decodePercentEscapes(`${escapes}%3C`)).toMatch(/<$/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
