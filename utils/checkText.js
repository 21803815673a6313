import { getText } from '../locales';
import { escapeInvisibleCharacters } from './displayText';

export function getCheckTitle({ code }) {
  return getText(`checks.${code}.title`);
}

export function getCheckReason({ code, applies, reason, params }) {
  if (!applies) return getText('verdict.doesNotApply');
  return escapeInvisibleCharacters(getText(`checks.${code}.reasons.${reason}`, params));
}

export function getSummaryText({ summary: { reason, params, finding } }) {
  const values = finding ? { finding: getCheckReason({ ...finding, applies: true, params }) } : params;
  return escapeInvisibleCharacters(getText(`summaries.${reason}`, values));
}
