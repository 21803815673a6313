import { useMutation } from '@tanstack/react-query';
import { UnreadableImageError } from '@wary/core/ai-image';
import { router } from 'expo-router';

import { showToast } from '../components/Toast';
import { usePro } from '../contexts/ProContext';
import { useServices } from '../contexts/ServicesContext';
import { getText } from '../locales';
import { usePhotoPicking } from './usePhotoPicking';

/** Picks one photo, analyzes it and opens its result. */
export function useImageCheck() {
  const { imageChecker } = useServices();
  const { runWithPaywall } = usePro();
  const pickFileUris = usePhotoPicking();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (fileUri) => runWithPaywall(() => imageChecker.checkFile(fileUri)),
    onSuccess(analysisId) {
      if (analysisId) router.push(`/ai-result/${analysisId}`);
    },
    onError(cause) {
      if (!(cause instanceof UnreadableImageError)) showToast(getText('common.saveFailed'));
    },
  });

  async function startCheck() {
    reset();
    const [fileUri] = await pickFileUris();
    if (fileUri) mutate(fileUri);
  }

  return {
    startCheck,
    isChecking: isPending,
    unreadableReason: error instanceof UnreadableImageError ? error.reason : null,
    dismissError: reset,
  };
}
