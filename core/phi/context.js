export const INSURERS =
  'medicare,medicaid,medi cal,tricare,aetna,cigna,humana,anthem,kaiser,bcbs,blue cross,blue shield,uhc,united healthcare,bupa,ohip';

const PAYER_WORDS = `ppo|hmo|epo|payer|${INSURERS.replace(/,/g, '|')}`;

const HEALTH_WORD = new RegExp(
  'health|medic|patient|hospital|clinic|pharmac|dental|copay|diagnos|allerg|specimen|encounter|wristband|' +
    'oncolog|cardiolog|radiolog|patholog|diatric|surgery|physician|nurs[ei]|prescri|vaccin|admitted|discharge|' +
    `\\b(?:rx|(?:ward|labs?|icu|dx|pcp|nhs|mrn|dob|${PAYER_WORDS})\\b)`,
  'i',
);

const PAYER_WORD = new RegExp(`\\b(?:insur|(?:${PAYER_WORDS})\\b)`, 'i');

const OTHER_TRADE_WORD =
  /\b(?:gym|fitness|library|newsletter|magazine|loyalty|rewards?|points|club|museum|flyer|airlines?|hotel|ticket|car|auto|motor|vehicle|home|renters|property|pet|travel|privacy|warranty)\b/i;

const LINK_PREFIX = /(?:\/\/|www\.|\.[a-z]{2,6}\/)/i;
const MAX_LINK_LOOKBEHIND = 2000;

export const hasHealthWord = (text) => HEALTH_WORD.test(text);

export const hasPayerWord = (text) => PAYER_WORD.test(text);

/** Whether `text` names a trade other than health care that also has members, subscribers or policies. */
export const hasOtherTradeWord = (text) => OTHER_TRADE_WORD.test(text);

export function isInsideLink(text, index) {
  const precedingText = text.slice(Math.max(0, index - MAX_LINK_LOOKBEHIND), index);
  const wordStart = Math.max(precedingText.lastIndexOf(' '), precedingText.lastIndexOf('\n')) + 1;
  return LINK_PREFIX.test(precedingText.slice(wordStart));
}

/** Whether a word such as "Costco" in "Costco member ID" directly precedes `index`. */
export function hasQualifier(text, index) {
  const qualifier = /([a-z]+) $/i.exec(text.slice(Math.max(0, index - 20), index))?.[1];
  return (
    Boolean(qualifier) && !/^(?:my|your|his|her|their|the|primary|secondary|plan|insurance)$/i.test(qualifier)
  );
}
