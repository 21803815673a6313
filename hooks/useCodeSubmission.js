import { MAX_PAYLOAD_LENGTH } from '@wary/core/verdict';
import { router } from 'expo-router';
import { useRef } from 'react';

import { usePro } from '../contexts/ProContext';
import { useServices } from '../contexts/ServicesContext';
import { getText } from '../locales';
import { InvalidCodeError } from '../services/scans/scanner';
import { getScanRoute } from '../utils/navigation';

/**
 * Returns `submitCode({ payload, symbology })`, which opens Verdict, Product or the Paywall.
 * It resolves to `{ isChecked, errorMessage }`.
 */
export function useCodeSubmission() {
  const { scanner } = useServices();
  const { runWithPaywall } = usePro();
  const isSubmitting = useRef(false);

  return async function submitCode(code) {
    if (isSubmitting.current) return { isChecked: false };
    isSubmitting.current = true;
    try {
      const scan = await runWithPaywall(() => scanner.submitCode(code));
      if (scan) router.push(getScanRoute(scan));
      return { isChecked: Boolean(scan) };
    } catch (error) {
      if (!(error instanceof InvalidCodeError)) throw error;
      const maxLength = MAX_PAYLOAD_LENGTH.toLocaleString('en');
      return { isChecked: false, errorMessage: getText(`scan.invalidCode.${error.reason}`, { maxLength }) };
    } finally {
      isSubmitting.current = false;
    }
  };
}
