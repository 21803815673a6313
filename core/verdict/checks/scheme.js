import { DANGEROUS_SCORE, SUSPICIOUS_SCORE, createFailure, createPass, createWarning } from '../findings.js';
import { readSignInLink } from '../payloads/signInLinks.js';
import { compareFindings } from '../score.js';

const EFFECT_GROUPS = [
  { createFinding: createPass, effects: ['ordinary', 'payment'] },
  { createFinding: createWarning, effects: ['openNetwork', 'weakNetwork', 'shortCode', 'recurringOffer'] },
  // Not read in full, so never Safe.
  {
    createFinding: createWarning,
    floor: SUSPICIOUS_SCORE,
    effects: ['unreadable', 'tooLong', 'tooManyLinks'],
  },
  // Runs or installs something.
  {
    createFinding: createFailure,
    floor: DANGEROUS_SCORE,
    effects: [
      'script',
      'embeddedFile',
      'appCommand',
      'appInstall',
      'callForwarding',
      'factoryReset',
      'tokenApproval',
    ],
  },
];

/** An effect that is in no group grants access, cannot be undone or cannot be checked, and fails. */
export function createEffectFinding(effect) {
  const group = EFFECT_GROUPS.find(({ effects }) => effects.includes(effect));
  return group ? group.createFinding(effect, {}, group.floor) : createFailure(effect);
}

export const schemeCheck = {
  code: 'scheme',
  inspectPayload({ effect, innerEffects, links }) {
    const effects = [...new Set([effect, ...innerEffects])];
    const [finding] = effects.map(createEffectFinding).sort(compareFindings);
    return finding.reason === 'ordinary' && links.length > 0 ? null : finding;
  },
  inspectLink(link, { certificate }) {
    const signInContent = readSignInLink(link);
    if (signInContent) return createEffectFinding(signInContent.effect);
    if (link.protocol === 'https:') return createPass(link.isSchemeAssumed ? 'httpsAssumed' : 'https');
    return certificate?.valid ? createPass('upgraded') : createWarning('http');
  },
};
