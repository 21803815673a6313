import { planCertificateLookups } from './certificateHosts.js';
import { CHECKS } from './checks/index.js';
import { createEffectFinding } from './checks/scheme.js';
import { parseLink } from './link.js';
import { findRedirectTargets } from './redirectTargets.js';
import { mergeFindings, scoreFindings } from './score.js';

// For the whole payload, at any depth.
const MAX_TARGET_COUNT = 10;
const MAX_TOTAL_TARGET_LENGTH = 7000;

/** For each of `links`: `{ link, targets, isTruncated }`, with the links that it redirects to, recursively. */
function collectRedirectChains(links) {
  let remainingCount = MAX_TARGET_COUNT;
  let remainingLength = MAX_TOTAL_TARGET_LENGTH;

  return links.map((link) => {
    const chain = [link];
    for (let index = 0; index < chain.length; index += 1) {
      for (const url of findRedirectTargets(chain[index])) {
        remainingCount -= 1;
        remainingLength -= url.length;
        if (remainingCount < 0 || remainingLength < 0)
          return { link, targets: chain.slice(1), isTruncated: true };
        const target = parseLink(url);
        if (target) chain.push(target);
      }
    }
    return { link, targets: chain.slice(1), isTruncated: false };
  });
}

function inspectLink(link, payloadFindings, context) {
  const findings = {};
  const linkContext = { ...context, findings };
  for (const check of CHECKS) {
    findings[check.code] = check.inspectLink
      ? check.inspectLink(link, linkContext)
      : payloadFindings[check.code];
  }
  return findings;
}

function removeWarnings(findings) {
  return Object.fromEntries(Object.entries(findings).filter(([, finding]) => finding?.status !== 'warn'));
}

const isKnown = ({ findings }) => findings.trust?.reason === 'known';

function compareLinks(first, second) {
  return (
    second.riskScore - first.riskScore || second.points - first.points || isKnown(first) - isKnown(second)
  );
}

/** A link is as bad as the worst place that it redirects to. */
function judgeChain({ link, targets, isTruncated }, judgeLink) {
  const judgedLink = judgeLink(link);
  const judgedTargets = targets.map(judgeLink).sort(compareLinks);
  if (targets.length === 0 && !isTruncated) return { ...judgedLink, judgedTargets };

  let findings = mergeFindings(judgedLink.findings, judgedTargets[0]?.findings ?? {});
  if (isTruncated) findings = mergeFindings(findings, { scheme: createEffectFinding('tooManyLinks') });
  return { ...judgedLink, findings, ...scoreFindings(findings), judgedTargets };
}

/**
 * Runs the checks on each link of `content`. Returns `hosts`; `worstFindings`, those of the worst link; and
 * `judgedLinks`, each `{ link, certificateHost, certificate, disguise, findings, verdict }`, in display order.
 */
export function judgeLinks(content, payloadFindings, getCertificate) {
  if (content.links.length === 0) return { hosts: [], worstFindings: {}, judgedLinks: [] };

  const chains = collectRedirectChains(content.links);
  // The links of a payment code are for the bank's app: they need no certificate, and only their fails count.
  const { hosts, lookups } = content.payment
    ? { hosts: [], lookups: new Map() }
    : planCertificateLookups([...content.links, ...chains.flatMap(({ targets }) => targets)], content.text);
  const certificates = new Map(hosts.map((host) => [host, getCertificate(host)]));

  function judgeLink(link) {
    const { certificateHost = null, skipReason } = lookups.get(link) ?? {};
    const certificate = certificates.get(certificateHost) ?? null;
    const allFindings = inspectLink(link, payloadFindings, { certificate, skipReason });
    const findings = content.payment ? removeWarnings(allFindings) : allFindings;
    const disguise = findings.lookalike?.disguise ?? findings.homoglyph?.disguise ?? null;
    return { link, certificateHost, certificate, disguise, findings, ...scoreFindings(findings) };
  }

  const roots = chains.map((chain) => judgeChain(chain, judgeLink));
  const [worstRoot] = [...roots].sort(compareLinks);
  const firstLink = content.payloadType === 'url' ? roots[0] : worstRoot;
  const otherLinks = roots.flatMap((root) => [root, ...root.judgedTargets]).sort(compareLinks);
  const judgedLinks = [firstLink, ...otherLinks].filter(
    ({ link }, index, all) => all.findIndex((other) => other.link.href === link.href) === index,
  );
  return { hosts, worstFindings: worstRoot.findings, judgedLinks };
}
