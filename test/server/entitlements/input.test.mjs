import { parseStoreSettings, requestEntitlement } from './entitlementRequest.mjs';

test.each([
  [{}],
  [[]],
  [{ platform: 'web', receipt: 'token' }],
  [{ platform: 'constructor', receipt: 'token' }],
  [{ platform: 'ios' }],
  [{ platform: 'ios', receipt: ' ' }],
  [{ platform: 'android', receipt: 42 }],
  [{ platform: 'android', receipt: '..' }],
  [{ platform: 'android', receipt: 'token\ud800' }],
])('the body %j is refused', async (body) => {
  expect(await requestEntitlement(body)).toEqual({ status: 400, body: { error: 'invalid_request' } });
});

test('a body over 16 kB is refused', async () => {
  const reply = await requestEntitlement({ platform: 'ios', receipt: 'a'.repeat(17_000) });

  expect(reply).toEqual({ status: 413, body: { error: 'body_too_large' } });
});

describe.each(['APPLE_PRIVATE_KEY', 'GOOGLE_SERVICE_ACCOUNT_KEY'])('a malformed %s', (name) => {
  const parseMalformedSetting = () => parseStoreSettings({ [name]: 'secret-value' });

  test('is reported by name', () => {
    expect(parseMalformedSetting).toThrow(name);
  });

  test('is not quoted', () => {
    expect(parseMalformedSetting).not.toThrow('secret-value');
  });
});
