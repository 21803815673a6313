import { useServices } from '../contexts/ServicesContext';
import { useSaveAction } from '../hooks/useSaveAction';
import { getText } from '../locales';
import { closeScreen } from '../utils/navigation';
import { ConfirmDeleteButton } from './ConfirmDeleteButton';

/** Deletes the scan after a confirmation, then closes the screen. */
export function DeleteScanButton({ scanId }) {
  const { scanHistory } = useServices();
  const deleteScan = useSaveAction(scanHistory.deleteScan, { onSuccess: closeScreen });

  return (
    <ConfirmDeleteButton
      label={getText('common.delete')}
      dialogTexts={getText('verdict.confirmDelete')}
      onConfirm={() => deleteScan(scanId)}
    />
  );
}
