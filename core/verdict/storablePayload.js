import { findScript } from './scriptPatterns.js';

/** `payload` without the secrets that must not be saved. History judges it again, so it keeps its verdict. */
export function getStorablePayload(payload, { text, redactedText }) {
  if (redactedText === null || redactedText === text) return payload;

  // When the dropped part held a script, a sample of the same kind stands in for it.
  const { rule } = findScript(text);
  return rule && !findScript(redactedText).rule ? redactedText + rule.sample : redactedText;
}
