import { findRefreshTarget } from '../responses.js';

const INVISIBLE_TEXT_ELEMENTS = new Set(['script', 'style', 'title', 'template']);
const CONTENT_ELEMENTS = new Set(['a', 'img']);
const SCRIPT_TYPE = /^$|^module$|script/i;
const PASSWORD_AUTOCOMPLETE = /(current|new)-password/i;

const NAVIGATION = /\blocation(\.href)?\s*=[^=]|\blocation\.(replace|assign)\s*\(|\.submit\(\)/;
const CONDITION = /\bif\b|&&|click|change|\bfunction\s+\w/i;

// Text lengths up to which a page is an empty shell, or only a notice such as "Please wait".
const MAX_SHELL_TEXT_LENGTH = 160;
const MAX_NOTICE_TEXT_LENGTH = 500;
const MAX_SHELL_ELEMENT_COUNT = 2;

function isPasswordField({ type = '', autocomplete = '' }) {
  return type.toLowerCase() === 'password' || PASSWORD_AUTOCOMPLETE.test(autocomplete);
}

/** Receives a page's parser events and finds password fields, meta refresh and signs of a script redirect. */
export function createPageInspector(pageLink) {
  let refreshTarget = null;
  let hasPasswordField = false;
  let textLength = 0;
  let contentElementCount = 0;
  let invisibleDepth = 0;
  let isInScript = false;
  const scripts = [];

  function openElement(name, attributes, baseUrl) {
    if (INVISIBLE_TEXT_ELEMENTS.has(name)) invisibleDepth += 1;
    if (CONTENT_ELEMENTS.has(name)) contentElementCount += 1;
    if (name === 'input' && isPasswordField(attributes)) hasPasswordField = true;
    if (name === 'meta' && attributes['http-equiv']?.toLowerCase() === 'refresh') {
      refreshTarget ??= findRefreshTarget(attributes.content ?? '', pageLink, baseUrl);
    }
    if (attributes.onload) scripts.push(attributes.onload);
    if (attributes.onerror) scripts.push(attributes.onerror);
    isInScript = name === 'script' && SCRIPT_TYPE.test(attributes.type ?? '');
    if (isInScript) scripts.push('');
  }

  function closeElement(name) {
    if (INVISIBLE_TEXT_ELEMENTS.has(name)) invisibleDepth -= 1;
    isInScript = false;
  }

  function addText(text) {
    if (isInScript) scripts[scripts.length - 1] += text;
    else if (invisibleDepth === 0) textLength += text.trim().length;
  }

  // An obfuscated or external script cannot be read, so a page that has little else counts as hidden too.
  function isDestinationHidden() {
    const isShell = textLength <= MAX_SHELL_TEXT_LENGTH && contentElementCount <= MAX_SHELL_ELEMENT_COUNT;
    if (isShell && scripts.length > 0 && !hasPasswordField) return true;

    const isNotice = textLength <= MAX_NOTICE_TEXT_LENGTH;
    return scripts.some((script) => (isNotice || !CONDITION.test(script)) && NAVIGATION.test(script));
  }

  const getFindings = () => ({ refreshTarget, hasPasswordField, isDestinationHidden: isDestinationHidden() });

  return { openElement, closeElement, addText, getFindings };
}
