/** What "Open" hands to another app: `{ url, app }`, or null when the code must not be opened. */
export function getOpenTarget({ content, findings, verdict, judgedLinks }) {
  // Check 1 fails the codes that grant access, cannot be undone, or belong to an unknown app.
  if (verdict === 'dangerous' || findings.scheme?.status === 'fail' || content.payment) return null;
  if (content.openTarget) return content.openTarget;
  if (judgedLinks.length === 0) return null;

  const [{ link, certificate }] = judgedLinks;
  return { url: certificate?.valid ? link.href.replace(/^http:/, 'https:') : link.href, app: 'browser' };
}
