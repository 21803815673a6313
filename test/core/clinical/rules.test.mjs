import { auditDevice, getRetentionCutoff, hasLockTimedOut, isShorterRetention } from '@wary/core/clinical';

test.each([
  ['just under two minutes', 119_999, 119_999, false],
  ['two minutes', 120_000, 120_000, true],
  ['two minutes during which the phone slept', 120_000, 5_000, true],
  ['two minutes with the wall clock set back', 30_000, 120_000, true],
  ['a wall clock that ran backwards', -1, 5_000, true],
])('hasLockTimedOut after %s', (_name, wallTime, monotonicTime, expected) => {
  expect(hasLockTimedOut({ wallTime: 0, monotonicTime: 0 }, { wallTime, monotonicTime })).toBe(expected);
});

test('the retention cutoff is that many days before the given time', () => {
  expect(getRetentionCutoff(7, Date.parse('2027-01-08T12:00:00Z'))).toBe('2027-01-01T12:00:00.000Z');
});

test.each([
  [365, null, true],
  [7, 30, true],
  [30, 30, false],
  [90, 30, false],
  [null, 7, false],
])('isShorterRetention(%s, %s) is %s', (retentionDays, currentRetentionDays, expected) => {
  expect(isShorterRetention(retentionDays, currentRetentionDays)).toBe(expected);
});

describe('auditDevice', () => {
  const SECURE_PHONE = {
    hasPasscode: true,
    hasBiometrics: true,
    hasBiometricSensor: true,
    isRooted: false,
    osName: 'iOS',
    osVersion: '26.2',
  };

  test('a secure phone passes all four checks', () => {
    expect(auditDevice(SECURE_PHONE).map(({ status }) => status)).toEqual(['pass', 'pass', 'pass', 'pass']);
  });

  test.each([
    [{ hasPasscode: false }, 'passcode', 'fail'],
    [{ hasPasscode: null }, 'passcode', 'unknown'],
    [{ hasBiometrics: false }, 'biometrics', 'warn'],
    [{ hasBiometrics: false, hasBiometricSensor: false }, 'biometrics', 'unknown'],
    [{ osVersion: '17.7' }, 'osVersion', 'warn'],
    [{ osName: 'Android', osVersion: '9' }, 'osVersion', 'warn'],
    [{ osName: 'Android', osVersion: 'Baklava' }, 'osVersion', 'unknown'],
    [{ osVersion: null }, 'osVersion', 'unknown'],
    [{ isRooted: true }, 'jailbreak', 'fail'],
    [{ isRooted: null }, 'jailbreak', 'unknown'],
  ])('%j gives %s the status %s', (facts, code, status) => {
    const findings = auditDevice({ ...SECURE_PHONE, ...facts });

    expect(findings.filter((finding) => finding.status !== 'pass')).toMatchObject([{ code, status }]);
  });
});
