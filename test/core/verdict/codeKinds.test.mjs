import { CODE_CASES } from './support/codeCases.mjs';
import { judgeVerified } from './support/judgeVerified.mjs';

test.each(CODE_CASES)('$payload is $kind and $verdict', ({ payload, kind, verdict }) => {
  expect(judgeVerified(payload)).toMatchObject({ kind, verdict });
});

test.each(CODE_CASES.filter(({ reason }) => reason))(
  '$payload is flagged as $reason',
  ({ payload, reason }) => {
    const concerns = judgeVerified(payload).checks.filter((check) => check.status !== 'pass');
    expect(concerns.map((check) => check.reason)).toContain(reason);
  },
);

function expectSameVerdictsAfter(transformPayload) {
  for (const { payload, kind, verdict } of CODE_CASES) {
    expect({ payload, ...judgeVerified(transformPayload(payload)) }).toMatchObject({
      payload,
      kind,
      verdict,
    });
  }
}

test('a byte order mark, control characters and white space around a code change nothing', () => {
  expectSameVerdictsAfter((payload) => `\ufeff\u0002 \u200e${payload} \r\n\u0000`);
});

test('an upper-case scheme changes nothing', () => {
  expectSameVerdictsAfter((payload) => payload.replace(/^[a-z-]+:/, (scheme) => scheme.toUpperCase()));
});

test('a lower-case prefix changes nothing', () => {
  expectSameVerdictsAfter((payload) => payload.replace(/^[A-Z]+:/, (prefix) => prefix.toLowerCase()));
});
