import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import { getText } from '../../locales';
import { ConfirmDialog } from '../Dialog';
import { IconButton } from '../IconButton';

export function ClearResultsButton({ disabled, onCleared }) {
  const { imageChecker } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearResults = useSaveAction(imageChecker.clearResults, { onSuccess: onCleared });

  function confirmClearing() {
    setIsConfirming(false);
    clearResults();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={getText('aiImage.sweep.clear')}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...getText('aiImage.sweep.confirmClear')}
          isDestructive
          onConfirm={confirmClearing}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
