import { createField, createMonospaceField } from '../fields.js';
import { createPaymentContent } from './payment.js';

const IBAN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;
const SWISS_TRAILER_INDEX = 30;

const splitLines = (text) => text.split(/\r\n|\r|\n/).map((line) => line.trim());

/** ISO 7064 MOD 97-10, in which A to Z count as 10 to 35. */
function hasValidIbanChecksum(iban) {
  if (!IBAN.test(iban)) return false;
  const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, (letter) => parseInt(letter, 36));
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}

function createTransferContent({ writtenIban = '', ...details }, lines) {
  const iban = writtenIban.replace(/\s/g, '').toUpperCase();
  return {
    ...createPaymentContent({ ...details, accountIds: iban ? [iban] : [] }, lines),
    checksum: iban ? (hasValidIbanChecksum(iban) ? 'validIban' : 'invalidIban') : null,
  };
}

/** Reads a SEPA credit transfer (EPC069-12, "GiroCode"). Its lines are positional. */
export function readEpcTransfer(text) {
  if (!/^BCD *[\r\n]+\d{3} *[\r\n]/i.test(text)) return null;
  const lines = splitLines(text);
  const [bic, payee, writtenIban, money = '', , reference, message] = lines.slice(4);
  const [, currency = 'EUR', amount] = /^([a-z]{3})?([^]*)$/i.exec(money);

  return {
    ...createTransferContent({ payee, writtenIban, amount, currency }, lines),
    variant: 'SEPA',
    fields: [
      createMonospaceField('bank', bic),
      createMonospaceField('reference', reference),
      createField('purpose', message),
    ],
  };
}

/** Reads a Swiss QR-bill. Its lines are positional, and empty ones count. */
export function readSwissBill(text) {
  if (!/^SPC *[\r\n]+\d{4} *[\r\n]/i.test(text)) return null;
  const lines = splitLines(text);
  const [writtenIban, addressType, payee, , secondAddressLine, , town, country] = lines.slice(3);
  const [amount, currency] = lines.slice(18);
  const [reference, message] = lines.slice(28);
  // A combined address (type K) has the postcode and town on its second line.
  const city = addressType === 'K' ? secondAddressLine?.replace(/^\d+ /, '') : town;
  const defect = lines[SWISS_TRAILER_INDEX]?.toUpperCase() === 'EPD' ? null : 'malformed';

  return {
    ...createTransferContent({ payee, city, country, writtenIban, amount, currency, defect }, lines),
    variant: 'Swiss QR',
    fields: [createMonospaceField('reference', reference), createField('purpose', message)],
  };
}
