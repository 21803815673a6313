import { useState } from 'react';

import { ConfirmDialog } from './Dialog';
import { IconButton } from './IconButton';

/** Calls `onConfirm` after a dialog. `dialogTexts` is `{ title, message, confirmLabel }`. */
export function ConfirmDeleteButton({ label, dialogTexts, disabled, onConfirm }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={label}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...dialogTexts}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
