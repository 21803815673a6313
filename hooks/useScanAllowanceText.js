import { getText } from '../locales';
import { useEntitlement } from './useEntitlement';
import { useRemainingUsage } from './useRemainingUsage';

/** Returns a line such as "3 scans · 2 link checks left today", or null for Pro. */
export function useScanAllowanceText() {
  const { isPro } = useEntitlement();
  const remainingUsage = useRemainingUsage();
  if (isPro || !remainingUsage) return null;

  const { scans, urlChecks } = remainingUsage;
  if (scans === 0) return getText('pro.allowance.none');
  return getText('pro.allowance.summary', {
    scans: getText('pro.allowance.scans', { count: scans }),
    urlChecks: getText('pro.allowance.urlChecks', { count: urlChecks }),
  });
}
