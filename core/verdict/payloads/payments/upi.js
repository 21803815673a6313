import { decodePercentEscapes } from '../../percentEncoding.js';
import { createField } from '../fields.js';
import { parseUri } from '../uriParts.js';
import { createPaymentContent } from './payment.js';

const PREFIX = /^upi:\/*(pay|mandate)\/?(?:\?|$)/i;
const PAYMENT_ADDRESS = /^[^\s@]+@[^\s@]+$/;

export function readUpiPayment(text) {
  const action = PREFIX.exec(text)?.[1].toLowerCase();
  if (!action) return null;

  const { getValue, getValues } = parseUri(text.replace(/\+/g, ' '));
  const address = getValue('pa').trim();
  // Payment apps disagree on which of two values wins, so the one shown might not be the one paid.
  const hasRepeatedField = ['pa', 'pn', 'am', 'cu'].some((name) => new Set(getValues(name)).size > 1);
  const details = {
    payee: getValue('pn'),
    amount: getValue('am'),
    currency: getValue('cu') || 'INR',
    accountIds: PAYMENT_ADDRESS.test(address) ? [address] : [],
    defect: hasRepeatedField ? 'repeatedField' : null,
  };

  return {
    ...createPaymentContent(details, text.split('&').map(decodePercentEscapes)),
    ...(action === 'mandate' && { kind: 'mandate', effect: 'mandate' }),
    variant: 'UPI',
    fields: [createField('purpose', getValue('tn')), createField('repeats', getValue('recur').toLowerCase())],
  };
}
