import { planCertificateLookups } from './certificateHosts.js';
import { CHECKS } from './checks/index.js';
import { createEffectFinding } from './checks/scheme.js';
import { collectLinkChains } from './linkChains.js';
import { mergeFindings, scoreFindings } from './score.js';

function inspectLink(link, payloadFindings, { certificate, skipReason }) {
  const findings = {};
  const linkContext = { certificate, skipReason, findings };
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
function addTargetFindings(findings, [worstTarget], isTruncated) {
  const mergedFindings = worstTarget ? mergeFindings(findings, worstTarget.findings) : findings;
  return isTruncated
    ? mergeFindings(mergedFindings, { scheme: createEffectFinding('tooManyLinks') })
    : mergedFindings;
}

/**
 * Runs the checks on each link of `content`. Returns `hosts`; `worstFindings`, those of the worst link; and
 * `judgedLinks` in display order: `{ link, certificateHost, skipReason, certificate, disguise, findings, verdict }`.
 */
export function judgeLinks(content, payloadFindings, getCertificate) {
  if (content.links.length === 0) return { hosts: [], worstFindings: {}, judgedLinks: [] };

  const chains = collectLinkChains(content.links);
  const allLinks = chains.map(({ link }) => link).concat(...chains.map(({ targets }) => targets));
  // The links of a payment code are for the bank's app: they need no certificate, and only their fails count.
  const { hosts, lookups } = content.payment
    ? { hosts: [], lookups: new Map() }
    : planCertificateLookups(allLinks, content.text);
  const certificates = new Map(hosts.map((host) => [host, getCertificate(host)]));

  function judgeLink({ link, targets = [], isTruncated = false }) {
    const judgedTargets = targets.map((target) => judgeLink({ link: target })).sort(compareLinks);
    const { certificateHost = null, skipReason = null } = lookups.get(link) ?? {};
    const certificate = certificates.get(certificateHost) ?? null;
    const allFindings = inspectLink(link, payloadFindings, { certificate, skipReason });
    const ownFindings = content.payment ? removeWarnings(allFindings) : allFindings;
    const disguise = ownFindings.lookalike?.disguise ?? ownFindings.homoglyph?.disguise ?? null;

    const findings = addTargetFindings(ownFindings, judgedTargets, isTruncated);
    const { points, riskScore, verdict } = scoreFindings(findings);
    return {
      link,
      certificateHost,
      skipReason,
      certificate,
      disguise,
      findings,
      points,
      riskScore,
      verdict,
      judgedTargets,
    };
  }

  const roots = chains.map(judgeLink);
  const [worstRoot] = [...roots].sort(compareLinks);
  const firstLink = content.payloadType === 'url' ? roots[0] : worstRoot;
  const otherLinks = roots.concat(...roots.map((root) => root.judgedTargets)).sort(compareLinks);
  const judgedLinks = [firstLink, ...otherLinks].filter(
    ({ link }, index, all) => all.findIndex((other) => other.link.href === link.href) === index,
  );
  return { hosts, worstFindings: worstRoot.findings, judgedLinks };
}
