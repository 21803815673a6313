import { useServices } from '../../contexts/ServicesContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import { getText } from '../../locales';
import { ConfirmDeleteButton } from '../ConfirmDeleteButton';

export function ClearResultsButton({ disabled, onCleared }) {
  const { imageChecker } = useServices();
  const clearResults = useSaveAction(imageChecker.clearResults, { onSuccess: onCleared });

  return (
    <ConfirmDeleteButton
      label={getText('aiImage.sweep.clear')}
      dialogTexts={getText('aiImage.sweep.confirmClear')}
      disabled={disabled}
      onConfirm={clearResults}
    />
  );
}
