import { judge } from '@wary/core/verdict';

export const VALID_CERTIFICATE = {
  org: null,
  country: null,
  issuer: 'Example CA',
  validTo: '2099-01-01T00:00:00.000Z',
  valid: true,
};

/** Judges `payload` as if every host had a valid certificate. */
export function judgeVerified(payload) {
  return judge(payload, { certificateOf: () => VALID_CERTIFICATE });
}

export function getCheck(result, code) {
  return result.checks.find((check) => check.code === code);
}

/** The fields of `payload` as an object of values by name. */
export function getFieldValues(payload) {
  return Object.fromEntries(
    judge(payload).fields.map((field) => [field.name, field.value ?? field.valueKey]),
  );
}
