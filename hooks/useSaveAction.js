import { useMutation } from '@tanstack/react-query';

import { showToast } from '../components/Toast';
import { getText } from '../locales';

/** Wraps an action that writes to the phone's storage, so that a failure is shown. */
export function useSaveAction(action, { onSuccess } = {}) {
  return useMutation({
    mutationFn: (argument) => action(argument),
    onSuccess,
    onError: () => showToast(getText('common.saveFailed')),
  }).mutate;
}
