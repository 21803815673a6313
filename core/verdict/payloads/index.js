import { readAccessCode } from './accessCodes.js';
import { readActiveContent, readAppLink } from './appLinks.js';
import { parseBookmark } from './bookmark.js';
import { readCalendarEvent } from './calendarEvent.js';
import { readMeCard, readVCard } from './contact.js';
import { readEmail } from './email.js';
import { createField } from './fields.js';
import { readHealthCard } from './healthCard.js';
import { readInnerContent } from './innerContent.js';
import { readLocation } from './location.js';
import { readEpcTransfer, readSwissBill } from './payments/bankTransfer.js';
import { readConsumerCode } from './payments/consumerCode.js';
import { readCryptoPayment } from './payments/crypto.js';
import { readEmvPayment } from './payments/emv.js';
import { readThaiBill, readThaiSlip } from './payments/thai.js';
import { readUpiPayment } from './payments/upi.js';
import { readPhone } from './phone.js';
import { findUrls } from './textLinks.js';
import { readTextMessage } from './textMessage.js';
import { readTwoStep } from './twoStep.js';
import { readSchemelessLink, readWebLink } from './webLink.js';
import { readWifi } from './wifi.js';

// Formats that search their own parts for links, or that are as risky as any link could make them.
const FORMAT_READERS = [
  readWebLink,
  readActiveContent,
  readEmvPayment,
  readEpcTransfer,
  readSwissBill,
  readThaiBill,
  readThaiSlip,
  readUpiPayment,
  readConsumerCode,
  readHealthCard,
  readWifi,
  readVCard,
  readMeCard,
  readCalendarEvent,
  readEmail,
  readTextMessage,
  readPhone,
  readSecretCode,
  readSchemelessLink,
];

// Formats that ignore what follows the address. The catch-all for other schemes comes last.
const ADDRESS_READERS = [readCryptoPayment, readLocation, readAppLink];

// White space, control characters, and zero-width and direction marks.
const PADDING = /[\s\0-\x1f\x7f-\x9f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;
const NEXT_ADDRESS = /\s(?:[a-z-]{2,24}:\/\/|www\.)/i;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
// Bytes that are not text. EOT and the four separators are left out: shipping and ticket codes use them.
const BINARY_DATA = /[\0-\x03\x05-\x08\x0e-\x1b\ufffd]/;

/**
 * What a reader returns, with the defaults that it may omit.
 * - `effect`: what using the code would do, as a reason of check 1. `innerEffects`: the same for its parts.
 * - `linkableText`: its decoded text in which links and other addresses count. `links`: the parsed links.
 * - `payment`: as in judge's result, plus `accountIds` and `defect`, a reason of check 12 or null.
 * - `checksum`: a reason of check 11, or null when the format has no checksum.
 * - `redactedText`: the text without the secrets that must not be saved, or null.
 * - `unfoldedText`: for a format that folds long lines, the text with them joined.
 */
const createDefaultContent = (text) => ({
  text,
  payloadType: 'other',
  kind: 'unreadable',
  variant: null,
  title: '',
  fields: [],
  effect: 'ordinary',
  innerEffects: [],
  linkableText: '',
  links: [],
  payment: null,
  checksum: null,
  openTarget: null,
  productBarcode: null,
  redactedText: null,
});

function trimPadding(payload) {
  let [startIndex, endIndex] = [0, payload.length];
  while (startIndex < endIndex && PADDING.test(payload[startIndex])) startIndex += 1;
  while (endIndex > startIndex && PADDING.test(payload[endIndex - 1])) endIndex -= 1;
  return payload.slice(startIndex, endIndex);
}

function readWithFirstMatch(readers, text) {
  for (const readFormat of readers) {
    const content = readFormat(text);
    if (content) return content;
  }
  return null;
}

/** A secret can hold spaces, so only a further address ends it. */
function readSecretCode(text) {
  const [codeText] = text.split(NEXT_ADDRESS, 1);
  const content = readTwoStep(codeText) ?? readAccessCode(codeText);
  const linkableText = text.slice(codeText.length);
  return content && { ...content, linkableText, redactedText: content.redactedText + linkableText };
}

function readStructuredText(text) {
  const content = readWithFirstMatch(FORMAT_READERS, text);
  if (content) return content;

  // An address followed by further links is a text, so that the first cannot hide the rest.
  const address = readWithFirstMatch(ADDRESS_READERS, text);
  return address && findUrls(text.replace(/^\S+/, '')).length === 0 ? address : null;
}

function readBookmark(text) {
  const bookmark = parseBookmark(text);
  const target = bookmark && readStructuredText(trimPadding(bookmark.url));
  if (!target || target.redactedText) return target;
  return {
    ...target,
    fields: [...(target.fields ?? []), createField('bookmarkTitle', bookmark.title)],
    linkableText: [target.linkableText, bookmark.otherText].filter(Boolean).join('\n'),
  };
}

function readPlainText(text) {
  return {
    payloadType: 'text',
    kind: 'text',
    effect: text === '' || BINARY_DATA.test(text) ? 'unreadable' : 'ordinary',
    linkableText: text,
  };
}

/** The content of a payload that was not read. `effect` is 'unreadable' or 'tooLong'. */
export function createUnreadContent(effect) {
  return { ...createDefaultContent(''), effect };
}

/** Recognises the format of `payload` and returns its content, for the checks to inspect. */
export function readPayload(payload) {
  const text = trimPadding(payload).replace(LONE_SURROGATE, '\ufffd');
  const readContent = readBookmark(text) ?? readStructuredText(text) ?? readPlainText(text);
  const content = Object.assign(createDefaultContent(text), readContent);
  if (content.linkableText) Object.assign(content, readInnerContent(content, readStructuredText));
  content.fields = content.fields.filter((field) => field.value || field.valueKey);
  return content;
}
