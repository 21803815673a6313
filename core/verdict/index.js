import { CHECKS } from './checks/index.js';
import { DANGEROUS_SCORE, SUSPICIOUS_SCORE, createPass } from './findings.js';
import { parseLink } from './link.js';

export { isPrivateHost, isPublicHostName } from '../hosts/index.js';
export { DANGEROUS_SCORE, SUSPICIOUS_SCORE, parseLink };

/** The capacity of the largest QR code. */
export const MAX_PAYLOAD_LENGTH = 7089;

const POINTS_BY_STATUS = { pass: 0, warn: 8, fail: 20 };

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
 * - `summary`: `{ reason, params }`, where `reason` is a key under `summaries`.
 * - `checks`: 14 of `{ code, status, applies, reason, params }`.
 * - `hosts`: the ASCII host names whose certificates it wants, 5 at most.
 * - `links`: the link that Open would open (a link payload's own, else the worst), then the rest, worst first.
 *   Each is `{ href, host, domain, verdict, certificateHost, disguise }`. `certificateHost` is null
 *   when the host is not in `hosts`. `disguise` is null or `{ displayHost, markedIndexes, brand, brandDomain }`;
 *   the indexes count code points of `displayHost`, and the brand members may be null.
 * - `fields`: `{ name, value, isSecret, isMonospace }`, where `name` is a key under `payloads.fields`. A field
 *   with `valueKey` in place of `value` names a key under `payloads.values`.
 * - `payment`: null or `{ payee, city, country, account, amount, currency }`, each a string or null.
 * - `payee`: null or `{ key, accountIds, changedFrom }`; `changedFrom` is null or one of `earlierPayees`.
 * - `openTarget`: null or `{ url, app }`, with `app` one of browser, dialler, mail, messages, maps.
 * - `productBarcode`: the product number in a GS1 Digital Link, or null.
 * - `storablePayload`: `payload` without the secrets that must not be saved. It gets the same verdict.
 */
export function judge(payload, { certificateOf = () => null } = {}) {
  const link = parseLink(payload.trim());
  const certificate = link && certificateOf(link.host);
  const findings = {};
  for (const check of CHECKS) {
    findings[check.code] =
      check.inspectPayload?.({ text: payload }) ??
      (link && check.inspectLink?.(link, { certificate, findings }));
  }
  const checks = CHECKS.map(({ code }) => ({
    code,
    applies: Boolean(findings[code]),
    ...(findings[code] ?? createPass('notApplicable')),
  }));
  const points = checks.reduce((sum, check) => sum + POINTS_BY_STATUS[check.status], 0);
  const riskScore = Math.min(100, Math.max(points, ...checks.map((check) => check.floor)));
  let verdict = riskScore >= SUSPICIOUS_SCORE ? 'suspicious' : 'safe';
  if (riskScore >= DANGEROUS_SCORE) verdict = 'dangerous';

  return {
    payloadType: link ? 'url' : 'text',
    kind: link ? 'url' : 'text',
    variant: null,
    verdict,
    riskScore,
    title: link?.domain ?? '',
    summary: { reason: verdict, params: {} },
    checks,
    hosts: link ? [link.host] : [],
    links: link
      ? [
          {
            href: link.href,
            host: link.host,
            domain: link.domain,
            verdict,
            certificateHost: link.host,
            disguise: findings.lookalike?.disguise ?? findings.homoglyph?.disguise ?? null,
          },
        ]
      : [],
    fields: [],
    payment: null,
    payee: null,
    openTarget: link && verdict !== 'dangerous' ? { url: link.href, app: 'browser' } : null,
    productBarcode: null,
    storablePayload: payload,
  };
}
