import { isPlaceholderName } from './payee.js';
import { compareFindings } from './score.js';

// Of equally bad findings, the sentence tells the one that comes first here.
const CODES_BY_IMPORTANCE = [
  'emv-crc',
  'lookalike',
  'credentials',
  'scheme',
  'injection',
  'executable',
  'homoglyph',
  'ip-host',
  'emv-sanity',
  'shortener',
  'certificate',
  'trust',
  'tld',
  'length',
];

const createSummary = (reason, params = {}) => ({ reason, params });

/** A sentence built around the reason of `check`, whose placeholders `params` then fills. */
function quoteFinding(reason, check) {
  return { reason, params: check.params, finding: { code: check.code, reason: check.reason } };
}

/** Whether `check` says no more than that the certificate is not verified yet, or that the site is unknown. */
function isAwaitingVerification({ code, reason }) {
  if (code === 'certificate') return reason === 'notVerified';
  return (code === 'trust' && reason === 'unknown') || (code === 'scheme' && reason === 'http');
}

function summarizeSafe(content, concerns, isKnownSite) {
  const { payment } = content;
  if (payment) {
    if (!isPlaceholderName(payment.payee)) return createSummary('payment', { payee: payment.payee });
    const { account } = payment;
    return account ? createSummary('paymentToAccount', { account }) : createSummary('paymentToUnnamed');
  }
  if (content.effect !== 'ordinary' && concerns.length > 0) return quoteFinding('finding', concerns[0]);
  if (content.links.length === 0) return createSummary(`kinds.${content.kind}`);
  if (concerns.length > 0) return quoteFinding('minorFinding', concerns[0]);
  if (content.payloadType === 'url') return createSummary(isKnownSite ? 'known' : 'unknownVerified');
  return createSummary(isKnownSite ? 'knownLinks' : 'unknownVerifiedLinks');
}

function summarizeConcern(check, content, verdict) {
  if (check.reason === 'changedPayee') return createSummary('changedPayee');
  // These reasons say what the code would do, and carry their own advice.
  if (check.code === 'scheme' || check.code.startsWith('emv-')) return quoteFinding('finding', check);
  if (content.payment) return quoteFinding('paymentFinding', check);

  const isDangerous = verdict === 'dangerous';
  if (check.code === 'lookalike' && check.status === 'fail') {
    return createSummary(isDangerous ? 'lookalike' : 'possibleLookalike', { brand: check.params.brand });
  }
  return quoteFinding(isDangerous ? 'dangerousFinding' : 'suspiciousFinding', check);
}

/** Chooses the one sentence that explains `verdict`. */
export function summarizeResult(content, checks, verdict) {
  const getImportance = ({ code }) => CODES_BY_IMPORTANCE.indexOf(code);
  const concerns = checks
    .filter((check) => check.status !== 'pass' && !isAwaitingVerification(check))
    .sort((first, second) => compareFindings(first, second) || getImportance(first) - getImportance(second));
  const isKnownSite = checks.some(({ code, reason }) => code === 'trust' && reason === 'known');

  if (verdict === 'safe') return summarizeSafe(content, concerns, isKnownSite);
  if (concerns.length === 0) return createSummary(isKnownSite ? 'knownUnverified' : 'unknownUnverified');
  if (isKnownSite && concerns[0].floor === 0 && checks.some(({ reason }) => reason === 'notVerified')) {
    return createSummary('knownUnverified');
  }
  return summarizeConcern(concerns[0], content, verdict);
}
