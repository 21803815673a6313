import { findScript } from './scriptPatterns.js';

const TOO_DEEP_SAMPLE = `%${'25'.repeat(10)}`;

function getScriptSample(text) {
  const { rule, isTruncated } = findScript(text);
  return rule?.sample ?? (isTruncated ? TOO_DEEP_SAMPLE : null);
}

/** `payload` without the secrets that must not be saved. History judges it again, so it keeps its verdict. */
export function getStorablePayload(payload, { text, redactedText }) {
  if (redactedText === null || redactedText === text) return payload;

  // When check 9 found something in the dropped part, a sample of the same kind stands in for it.
  const sample = getScriptSample(text);
  return sample && sample !== getScriptSample(redactedText) ? `${redactedText}#${sample}` : redactedText;
}
