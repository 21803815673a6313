import { CHECKS } from './checks/index.js';
import { createPass } from './findings.js';
import { judgeLinks } from './linkVerdicts.js';
import { getOpenTarget } from './openTarget.js';
import { identifyPayee } from './payee.js';
import { createUnreadContent, readPayload } from './payloads/index.js';
import { mergeFindings, scoreFindings } from './score.js';
import { getStorablePayload } from './storablePayload.js';
import { summarizeResult } from './summary.js';

export { DANGEROUS_SCORE, SUSPICIOUS_SCORE } from './findings.js';
export { parseLink } from './link.js';

/** The capacity of the largest QR code. */
export const MAX_PAYLOAD_LENGTH = 7089;

function readCertificate(certificateOf, host) {
  try {
    const certificate = certificateOf?.(host);
    return typeof certificate?.valid === 'boolean' ? certificate : null;
  } catch {
    return null;
  }
}

function toCheckResult(code, finding) {
  const { status, reason, params, floor } = finding ?? createPass('notApplicable');
  return { code, status, applies: Boolean(finding), reason, params, floor };
}

function toLinkResult({ link: { href, host, domain }, verdict, certificateHost, skipReason, disguise }) {
  return { href, host, domain, verdict, certificateHost, skipReason, disguise };
}

function toPaymentResult({ payee, city, country, account, amount, currency }) {
  return { payee, city, country, account, amount, currency };
}

function judgeContent(payload, content, { certificateOf, earlierPayees } = {}) {
  const payee = identifyPayee(content, earlierPayees ?? []);
  const payloadFindings = {};
  for (const check of CHECKS) {
    if (check.inspectPayload) payloadFindings[check.code] = check.inspectPayload(content, { payee });
  }

  const getCertificate = (host) => readCertificate(certificateOf, host);
  const { hosts, worstFindings, judgedLinks } = judgeLinks(content, payloadFindings, getCertificate);
  const findings = mergeFindings(payloadFindings, worstFindings);
  const { verdict, riskScore } = scoreFindings(findings);
  const checks = CHECKS.map(({ code }) => toCheckResult(code, findings[code]));

  return {
    payloadType: content.payloadType,
    kind: content.kind,
    variant: content.variant,
    verdict,
    riskScore,
    title: content.title,
    summary: summarizeResult(content, checks, verdict),
    checks,
    hosts,
    links: judgedLinks.map(toLinkResult),
    fields: content.fields,
    payment: content.payment && toPaymentResult(content.payment),
    payee,
    openTarget: getOpenTarget({ content, findings, verdict, judgedLinks }),
    productBarcode: content.productBarcode,
    storablePayload: getStorablePayload(payload, content),
  };
}

/**
 * Runs the 14 checks on `payload`. Synchronous and pure; never throws.
 *
 * Options:
 * - `certificateOf(host)`: the reply of POST /v1/cert, or null when not verified.
 * - `earlierPayees`: `{ accountIds, seenAt }` of each accepted payment with this `payee.key`, newest first.
 *
 * Result:
 * - `payloadType`, `verdict`, `riskScore`.
 * - `kind`: the finer type, a key under `payloads.kinds` in locales/. `variant`: "Pix", "UPI" or null.
 * - `title`: the domain, network name, payee or contact, never truncated; '' when the kind has none.
 * - `summary`: `{ reason, params }`, where `reason` is a key under `summaries`. With `finding`, which is
 *   a check's `{ code, reason }`, the sentence quotes that reason.
 * - `checks`: 14 of `{ code, status, applies, reason, params }`.
 * - `hosts`: the ASCII host names whose certificates it wants, 5 at most.
 * - `links`: the link that Open would open (a link payload's own, else the worst), then the rest, worst first.
 *   Each is `{ href, host, domain, verdict, certificateHost, skipReason, disguise }`. For a host that is not
 *   in `hosts`, `certificateHost` is null and `skipReason` says why. `disguise` is null or
 *   `{ displayHost, markedIndexes, brand, brandDomain }`; the indexes count code points of `displayHost`,
 *   and the brand members may be null.
 * - `fields`: `{ name, value, isSecret, isMonospace }`, where `name` is a key under `payloads.fields`. A field
 *   with `valueKey` in place of `value` names a key under `payloads.values`.
 * - `payment`: null or `{ payee, city, country, account, amount, currency }`, each a string or null.
 * - `payee`: null or `{ key, accountIds, changedFrom }`; `changedFrom` is null or one of `earlierPayees`.
 * - `openTarget`: null or `{ url, app }`, with `app` one of browser, dialler, mail, messages, maps.
 * - `productBarcode`: the product number in a GS1 Digital Link, or null.
 * - `storablePayload`: `payload` without the secrets that must not be saved. It gets the same verdict.
 */
export function judge(payload, options) {
  if (typeof payload !== 'string') return judgeContent('', createUnreadContent('unreadable'));
  if (payload.length > MAX_PAYLOAD_LENGTH) return judgeContent(payload, createUnreadContent('tooLong'));
  try {
    return judgeContent(payload, readPayload(payload), options ?? {});
  } catch {
    // A fault in a parser must neither crash the scan nor pass the code.
    return judgeContent(payload, createUnreadContent('unreadable'));
  }
}
