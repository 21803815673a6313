export const SUSPICIOUS_SCORE = 25;
export const DANGEROUS_SCORE = 60;

// `reason` is a key under `checks.<code>.reasons` in locales/, and `params` fills its placeholders.
// `floor` is the lowest risk score that a payload with this finding can have.

export function createPass(reason, params = {}) {
  return { status: 'pass', reason, params, floor: 0 };
}

export function createWarning(reason, params = {}, floor = 0) {
  return { status: 'warn', reason, params, floor };
}

export function createFailure(reason, params = {}, floor = SUSPICIOUS_SCORE) {
  return { status: 'fail', reason, params, floor };
}
