import { getPageVerdict, isPasswordEntryAllowed } from '@wary/core/browser';
import { createPhiMasker, maskPhi } from '@wary/core/phi';
import { useStore } from 'zustand';

import { useSettings } from './useSettings';

// The scan's own PHI is hidden wherever it reappears; a redirect can also bring PHI of its own.
function maskVisitText(text, scannedPayload) {
  return maskPhi(createPhiMasker(scannedPayload)(text));
}

/** The current visit of `session`, with what follows from it. Every shown address goes through `maskText`. */
export function useBrowserVisit(session) {
  const state = useStore(session.store);
  const { clinicalMode } = useSettings();
  const { link } = state.hops.at(-1);
  const verdict = getPageVerdict(state);

  return {
    ...state,
    link,
    verdict,
    maskText: (text) => (clinicalMode ? maskVisitText(text, session.scannedPayload) : text),
    canGoBack: state.history.length > 0,
    isDangerous:
      session.isScanDangerous || verdict === 'dangerous' || state.hops.some((hop) => hop.isDangerous),
    isPasswordBlocked:
      state.hasPasswordField && !isPasswordEntryAllowed({ link, verdict, scannedLink: session.scannedLink }),
  };
}
