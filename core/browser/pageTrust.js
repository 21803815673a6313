/**
 * What the address bar says about the last hop: a verdict, 'hidden', or null for nothing.
 * `result` is that hop's result from judge. Safe is said only of an address that leads no further.
 */
export function getPageVerdict({ result, page, stopReason }) {
  if (!result) return null;
  if (page?.isDestinationHidden && result.verdict !== 'dangerous') return 'hidden';
  const isDestination = Boolean(page) || stopReason === 'download';
  return isDestination || result.verdict !== 'safe' ? result.verdict : null;
}

/** Passwords may be typed only on the scanned site itself, over https, when its verdict is Safe. */
export function isPasswordEntryAllowed({ link, verdict, scannedLink }) {
  return verdict === 'safe' && link.protocol === 'https:' && link.domain === scannedLink.domain;
}
