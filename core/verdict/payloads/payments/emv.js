import currencyCodes from 'currency-codes';

import { createField, createMonospaceField, createTranslatedField } from '../fields.js';
import { readEmvAccounts } from './emvAccounts.js';
import { createPaymentContent } from './payment.js';
import { computeCrc, parseTlv } from './tlv.js';

const MIN_LENGTH = 40;
const CRC_TAG = /6304([\da-f]{4})$/i;
const SHORT_CRC_TAG = /6304([\da-f]{1,3})$/i;

/** Either end identifies the format, so that no single altered character turns a payment into text. */
function isEmvCode(text) {
  if (!/^\d{4}/.test(text)) return false;
  const [hasHeader, hasCrcTag] = [text.startsWith('00020'), CRC_TAG.test(text)];
  return text.length >= MIN_LENGTH ? hasHeader || hasCrcTag : hasHeader && hasCrcTag;
}

function verifyCrc(text) {
  const writtenCrc = (CRC_TAG.exec(text) ?? SHORT_CRC_TAG.exec(text))?.[1];
  if (!writtenCrc) return 'missing';

  const expectedCrc = computeCrc(text.slice(0, -writtenCrc.length));
  if (writtenCrc === expectedCrc) return 'intact';
  if (writtenCrc.toUpperCase().padStart(4, '0') !== expectedCrc) return 'altered';
  return writtenCrc.length === 4 ? 'lowerCase' : 'droppedZero';
}

const isTemplateTag = (tag) => (tag >= '26' && tag <= '51') || tag === '62' || tag === '64' || tag >= '80';

function parseEntry([tag, value]) {
  const template = isTemplateTag(tag) ? parseTlv(value) : null;
  if (!template?.isComplete) return { tag, value, subtags: null };
  // Tags 80 to 99 may hold free text that only happens to parse, so repeats there mean nothing.
  return { tag, value, subtags: template.values, hasRepeatedTag: template.hasRepeatedTag && tag < '80' };
}

/** Pix's subtag 25 is the address, without its scheme, from which the bank fetches the payment's details. */
function getPixLocation({ subtags }) {
  const location = subtags?.get('00')?.toLowerCase() === 'br.gov.bcb.pix' && subtags.get('25');
  return location ? location.replace(/^https?:\/\//i, '') : null;
}

function findFormatDefect(tlv, entries) {
  if (tlv.hasRepeatedTag || entries.some((entry) => entry.hasRepeatedTag)) return 'repeatedField';
  const isFramed = entries[0]?.tag === '00' && entries.at(-1).tag === '63';
  return tlv.isComplete && isFramed ? null : 'malformed';
}

/** Reads an EMV merchant-presented code: Pix, PromptPay, QRIS, DuitNow, SGQR, VietQR and the like. */
export function readEmvPayment(text) {
  if (!isEmvCode(text)) return null;
  const tlv = parseTlv(text);
  const { values } = tlv;
  const entries = [...values].map(parseEntry);

  const country = values.get('58');
  const { variant, accountIds, hasAccount } = readEmvAccounts(entries, {
    country,
    isSingleUse: values.get('01') === '12',
  });
  const pixLocations = entries.map(getPixLocation).filter(Boolean);
  const isRecurring = entries.some((entry) => entry.tag >= '80' && getPixLocation(entry));
  const additionalData = entries.find(({ tag }) => tag === '62')?.subtags;

  const details = {
    payee: values.get('59'),
    city: values.get('60'),
    country,
    amount: values.get('54'),
    currency: currencyCodes.number(values.get('53'))?.code,
    accountIds,
    hasAccount: hasAccount || pixLocations.length > 0,
    defect: findFormatDefect(tlv, entries),
  };
  const texts = [
    ...entries.flatMap(({ value, subtags }) => (subtags ? [...subtags.values()] : [value])),
    ...pixLocations.map((location) => `https://${location}`),
  ];

  return {
    ...createPaymentContent(details, texts),
    payloadType: 'emv',
    kind: 'emv',
    variant,
    effect: isRecurring ? 'recurringOffer' : 'payment',
    checksum: verifyCrc(text),
    fields: [
      createMonospaceField('accountHeldAt', accountIds.length === 0 && pixLocations[0]?.split('/')[0]),
      createField('unknownCurrency', !details.currency && values.get('53')),
      createField('fee', values.get('56') ?? (values.has('57') && `${values.get('57')}%`)),
      createField('billNumber', additionalData?.get('01')?.replace(/^\*+$/, '')),
      createField('purpose', additionalData?.get('08')?.replace(/^[*0]+$/, '')),
      createTranslatedField('repeats', isRecurring && 'yes'),
    ],
  };
}
