import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { usePro } from '../../contexts/ProContext';
import { useServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { Button } from '../Button';
import { ConfirmDialog } from '../Dialog';
import { showToast } from '../Toast';

export function OpenSafeBrowserButton({ scanId, verdict, domain, style }) {
  const { safeBrowser } = useServices();
  const { runWithPaywall } = usePro();
  const [isConfirming, setIsConfirming] = useState(false);
  const opening = useMutation({
    mutationFn: () => runWithPaywall(() => safeBrowser.openSession(scanId)),
    onSuccess(session) {
      // Unlike push, navigate does not stack a second screen after a double tap.
      if (session) router.navigate(`/browser/${scanId}`);
    },
    onError: () => showToast(getText('browser.openFailed')),
  });

  function openBrowser() {
    setIsConfirming(false);
    opening.mutate();
  }

  return (
    <>
      <Button
        label={getText('browser.open')}
        variant={verdict === 'safe' ? 'primary' : 'secondary'}
        disabled={opening.isPending}
        style={style}
        onPress={verdict === 'dangerous' ? () => setIsConfirming(true) : openBrowser}
      />
      {isConfirming && (
        <ConfirmDialog
          title={getText('browser.confirmOpen.title', { domain })}
          message={getText('browser.confirmOpen.message')}
          confirmLabel={getText('browser.confirmOpen.action')}
          isDestructive
          onConfirm={openBrowser}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
