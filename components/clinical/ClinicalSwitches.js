import { useState } from 'react';

import { usePro } from '../../contexts/ProContext';
import { useServices } from '../../contexts/ServicesContext';
import { useHasPasscode } from '../../hooks/useHasPasscode';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSettings } from '../../hooks/useSettings';
import { getText } from '../../locales';
import { ConfirmDialog } from '../Dialog';
import { SwitchRow } from '../Row';
import { showToast } from '../Toast';

/** Wraps an action that resolves to false when the owner was not recognised. */
function useProtectedAction(action) {
  return useSaveAction(action, {
    onSuccess: (isDone) => isDone || showToast(getText('clinical.settings.notConfirmed')),
  });
}

export function ClinicalModeSwitch() {
  const { clinicalMode } = useServices();
  const { clinicalMode: isOn } = useSettings();
  const { isPro, requestPro } = usePro();
  const [isConfirming, setIsConfirming] = useState(false);
  const turnOn = useSaveAction(async () => (await requestPro('clinical')) && clinicalMode.turnOn());
  const turnOff = useProtectedAction(clinicalMode.turnOff);

  function handleChange(shouldTurnOn) {
    if (shouldTurnOn) turnOn();
    else if (isPro) turnOff();
    else setIsConfirming(true);
  }

  function confirmTurnOff() {
    setIsConfirming(false);
    turnOff();
  }

  return (
    <>
      <SwitchRow
        icon="medkit-outline"
        label={getText('clinical.settings.mode.label')}
        hint={getText(isPro || isOn ? 'clinical.settings.mode.hint' : 'clinical.settings.modeNeedsPro')}
        value={isOn}
        onValueChange={handleChange}
      />
      {isConfirming && (
        <ConfirmDialog
          {...getText('clinical.settings.confirmTurnOff')}
          isDestructive
          onConfirm={confirmTurnOff}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function BiometricLockSwitch() {
  const { clinicalMode } = useServices();
  const { biometricLock } = useSettings();
  const cannotLock = useHasPasscode() === false;
  const turnOnLock = useSaveAction(clinicalMode.turnOnLock);
  const turnOffLock = useProtectedAction(clinicalMode.turnOffLock);

  return (
    <SwitchRow
      icon="finger-print-outline"
      tone={cannotLock ? 'suspicious' : 'accent'}
      label={getText('clinical.settings.lock.label')}
      hint={getText(cannotLock ? 'clinical.settings.noPasscode' : 'clinical.settings.lock.hint')}
      value={biometricLock}
      disabled={cannotLock && !biometricLock}
      onValueChange={(shouldLock) => (shouldLock ? turnOnLock() : turnOffLock())}
    />
  );
}
