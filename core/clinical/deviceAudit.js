// The oldest major version that passes. Raise these as the vendors end security updates.
const MIN_VERSION_BY_OS = new Map([
  ['iOS', 18],
  ['Android', 14],
]);

const UNKNOWN = { status: 'unknown', reason: 'unknown' };

function auditPasscode({ hasPasscode }) {
  if (hasPasscode === null) return UNKNOWN;
  return hasPasscode ? { status: 'pass', reason: 'set' } : { status: 'fail', reason: 'notSet' };
}

function auditBiometrics({ hasBiometrics, hasBiometricSensor }) {
  if (hasBiometrics) return { status: 'pass', reason: 'enrolled' };
  // iOS also reports no sensor when the user has denied Face ID to the app.
  return hasBiometrics === null || !hasBiometricSensor ? UNKNOWN : { status: 'warn', reason: 'notEnrolled' };
}

function auditOsVersion({ osName, osVersion }) {
  const majorVersion = parseInt(osVersion, 10);
  const minVersion = MIN_VERSION_BY_OS.get(osName);
  if (!majorVersion || !minVersion) return UNKNOWN;

  const params = { osName, osVersion, minVersion };
  return majorVersion >= minVersion
    ? { status: 'pass', reason: 'recent', params }
    : { status: 'warn', reason: 'old', params };
}

function auditJailbreak({ isRooted }) {
  if (isRooted === null) return UNKNOWN;
  return isRooted ? { status: 'fail', reason: 'found' } : { status: 'pass', reason: 'notFound' };
}

/** Each fact is null when it cannot be known. Returns four of `{ code, status, reason, params }`. */
export function auditDevice(facts) {
  return [
    { code: 'passcode', ...auditPasscode(facts) },
    { code: 'biometrics', ...auditBiometrics(facts) },
    { code: 'osVersion', ...auditOsVersion(facts) },
    { code: 'jailbreak', ...auditJailbreak(facts) },
  ];
}
