import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useSaveAction } from '../hooks/useSaveAction';
import { getText } from '../locales';
import { closeScreen } from '../utils/navigation';
import { ConfirmDialog } from './Dialog';
import { IconButton } from './IconButton';

/** Deletes the scan after a confirmation, then closes the screen. */
export function DeleteScanButton({ scanId }) {
  const { scanHistory } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteScan = useSaveAction(scanHistory.deleteScan, { onSuccess: closeScreen });

  function confirmDeletion() {
    setIsConfirming(false);
    deleteScan(scanId);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={getText('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...getText('verdict.confirmDelete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
