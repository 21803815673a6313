import { createRetention } from './retention';
import { createSessionLock } from './sessionLock';

/** The caller asks for Pro before `turnOn`. Nothing else here depends on Pro, so all of it outlasts a lapse. */
export function createClinicalMode({ auditTrail, biometrics, clock, database, monotonicClock, settings }) {
  const lock = createSessionLock({ biometrics, clock, monotonicClock });
  const retention = createRetention({ auditTrail, clock, database, settings });

  // Settings are outside the database, so each change is logged first: none can take effect unrecorded.
  async function changeSettings(values) {
    const currentValues = settings.getSettings();
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name, value]) => value !== currentValues[name]),
    );
    await auditTrail.recordSettingChanges(changes);
    if (changes.biometricLock) lock.markUnlocked();
    await settings.saveSettings(changes);
  }

  /** Resolves to false, and changes nothing, when the lock is on and authentication fails. */
  async function changeProtectedSettings(purpose, values) {
    const isRefused =
      settings.getSettings().biometricLock && (await lock.authenticateOwner(purpose)) === 'refused';
    if (!isRefused) await changeSettings(values);
    return !isRefused;
  }

  async function turnOn() {
    await changeSettings({ clinicalMode: true, biometricLock: await biometrics.hasPasscode() });
  }

  // A retention period left behind would delete scans without warning when the mode is next turned on.
  const turnOff = () =>
    changeProtectedSettings('turnOffMode', {
      biometricLock: false,
      retentionDays: null,
      clinicalMode: false,
    });

  async function setRetention(retentionDays) {
    await changeSettings({ retentionDays });
    await retention.purgeExpiredScans();
  }

  /** Resolves to 'unlocked', 'refused', or 'unrecorded' when it unlocked without an audit entry. */
  async function unlockSession() {
    const outcome = await lock.authenticateOwner('unlock');
    if (outcome === 'refused') return 'refused';

    try {
      await auditTrail.recordAction(outcome === 'confirmed' ? 'session.unlocked' : 'session.unprotected');
      return 'unlocked';
    } catch {
      // A full disk must not shut the owner out.
      return 'unrecorded';
    } finally {
      lock.markUnlocked();
    }
  }

  return {
    lockStore: lock.store,
    handleAppState: lock.handleAppState,
    unlockSession,
    turnOn,
    turnOff,
    turnOnLock: () => changeSettings({ biometricLock: true }),
    turnOffLock: () => changeProtectedSettings('turnOffLock', { biometricLock: false }),
    setRetention,
    ...retention,
  };
}
