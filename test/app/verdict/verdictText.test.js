import { MAX_PAYLOAD_LENGTH, judge } from '@wary/core/verdict';

import { getText } from '../../../locales';
import contentChecks from '../../../locales/en/contentChecks';
import payloads from '../../../locales/en/payloads';
import { getCheckReason, getCheckTitle, getSummaryText } from '../../../utils/checkText';
import { CODE_CASES } from '../../core/verdict/support/codeCases.mjs';
import { createEmvCode } from '../../core/verdict/support/emvEncoder.mjs';
import { getCheck, judgeVerified } from '../../core/verdict/support/judgeVerified.mjs';

const CERTIFICATES = [
  { valid: true, org: 'Example Ltd' },
  ...['expired', 'not-yet-valid', 'wrong-name', 'self-signed', 'untrusted', null].map((reason) => ({
    valid: false,
    reason,
  })),
];

const RESULTS = [
  ...CODE_CASES.flatMap(({ payload }) => [judge(payload), judgeVerified(payload)]),
  ...CERTIFICATES.map((certificate) => judge('https://example.com/', { certificateOf: () => certificate })),
  judge(createEmvCode(), { earlierPayees: [{ accountIds: ['other'] }] }),
  judge('1'.repeat(MAX_PAYLOAD_LENGTH + 1)),
];
const CHECKS = RESULTS.flatMap((result) => result.checks);
const FIELDS = RESULTS.flatMap((result) => result.fields);

function expectSameKeys(emittedKeys, sentences) {
  expect([...new Set(emittedKeys)].filter(Boolean).sort()).toEqual(Object.keys(sentences).sort());
}

test('every summary, check title and reason is a complete sentence', () => {
  const texts = [...RESULTS.map(getSummaryText), ...CHECKS.map(getCheckTitle), ...CHECKS.map(getCheckReason)];
  expect([...new Set(texts)].filter((text) => /\[missing|%\{|undefined/.test(text))).toEqual([]);
});

test.each(Object.keys(contentChecks))('check %s has exactly the reasons that judge emits', (code) => {
  const reasons = CHECKS.filter((check) => check.code === code && check.applies).map((check) => check.reason);
  expectSameKeys(reasons, contentChecks[code].reasons);
});

test.each([
  ['kinds', RESULTS.map((result) => result.kind)],
  ['fields', FIELDS.map((field) => field.name)],
  ['values', FIELDS.map((field) => field.valueKey)],
])('payloads.%s has exactly the keys that judge emits', (section, emittedKeys) => {
  expectSameKeys(emittedKeys, payloads[section]);
});

test('a lookalike is summarised by its brand', () => {
  expect(getSummaryText(judgeVerified('https://paypa1-login.top/verify?id=48'))).toBe(
    'This looks like PayPal but isn’t. Don’t sign in or pay here.',
  );
});

test('any other finding is quoted with its parameters, then advice', () => {
  expect(getSummaryText(judgeVerified('https://mybank.de@example.com/'))).toBe(
    'The name before the @ is a decoy. The link really goes to example.com. Don’t open it.',
  );
});

test('an unchecked certificate reads "not verified"', () => {
  expect(getCheckReason(getCheck(judge('https://example.com/'), 'certificate'))).toContain('not verified');
});

test.each(['$& $` SHOP', '%{payee} {{count}}'])('the payee name %s is shown as written', (name) => {
  const expectedText = getText('summaries.payment', { payee: 'NAME' }).split('NAME').join(name);
  expect(getSummaryText(judge(createEmvCode({ 59: name })))).toBe(expectedText);
});
