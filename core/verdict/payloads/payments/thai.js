import { createMonospaceField } from '../fields.js';
import { convertFromMinorUnits } from './decimal.js';
import { createPaymentContent } from './payment.js';
import { computeCrc, parseTlv } from './tlv.js';

// The biller's number, two references and the amount in satang.
const BILL = /^\|(\d{13,15})\n(.*)\n(.*)\n(.*)$/;
const SLIP = /^00\d\d00[\w-]*5102TH9104([\da-f]{4})$/i;

/** Reads the Bank of Thailand's bill barcode, which has no checksum. */
export function readThaiBill(text) {
  const match = text.startsWith('|') && BILL.exec(text.replace(/\r\n?/g, '\n'));
  if (!match) return null;

  const [, biller, firstReference, secondReference, satang] = match;
  const amount = /^0+$/.test(satang) ? null : convertFromMinorUnits(satang, 2);
  const references = [firstReference, secondReference];
  return {
    ...createPaymentContent({ country: 'TH', currency: 'THB', amount, accountIds: [biller] }, references),
    kind: 'bill',
    fields: references.map((reference) => createMonospaceField('reference', reference)),
  };
}

/** Reads the code on a Thai transfer slip. It resembles an EMV payment, but its checksum is in tag 91. */
export function readThaiSlip(text) {
  const writtenCrc = SLIP.exec(text)?.[1];
  if (!writtenCrc) return null;

  const { values } = parseTlv(parseTlv(text).values.get('00') ?? '');
  return {
    kind: 'transferSlip',
    title: values.get('02') ?? '',
    checksum: writtenCrc.toUpperCase() === computeCrc(text.slice(0, -4)) ? 'intact' : 'altered',
    fields: [
      createMonospaceField('bank', values.get('01')),
      createMonospaceField('reference', values.get('02')),
    ],
  };
}
