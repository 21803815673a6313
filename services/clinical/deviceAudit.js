import { auditDevice } from '@wary/core/clinical';

/** Resolves to the four findings of the Device Security Audit. A fact that the phone refuses to give is unknown. */
export async function runDeviceAudit({ biometrics, deviceFacts }) {
  const requests = [
    biometrics.hasPasscode(),
    biometrics.isEnrolled(),
    biometrics.hasSensor(),
    deviceFacts.isRooted(),
  ];
  const [hasPasscode, hasBiometrics, hasBiometricSensor, isRooted] = await Promise.all(
    requests.map((request) => request.catch(() => null)),
  );
  return auditDevice({ hasPasscode, hasBiometrics, hasBiometricSensor, isRooted, ...deviceFacts.getOs() });
}
