import { createField, createMonospaceField } from '../fields.js';
import { parseUri } from '../uriParts.js';
import { convertFromMinorUnits } from './decimal.js';
import { createPaymentContent } from './payment.js';

// `decimalCount` is given where the amount is written in the coin's smallest unit.
const COIN_BY_SCHEME = new Map([
  ['bitcoin', { name: 'Bitcoin', ticker: 'BTC' }],
  ['lightning', { name: 'Lightning', ticker: 'BTC' }],
  ['bitcoincash', { name: 'Bitcoin Cash', ticker: 'BCH' }],
  ['litecoin', { name: 'Litecoin', ticker: 'LTC' }],
  ['dogecoin', { name: 'Dogecoin', ticker: 'DOGE' }],
  ['dash', { name: 'Dash', ticker: 'DASH' }],
  ['zcash', { name: 'Zcash', ticker: 'ZEC' }],
  ['monero', { name: 'Monero', ticker: 'XMR' }],
  ['solana', { name: 'Solana', ticker: 'SOL' }],
  ['cardano', { name: 'Cardano', ticker: 'ADA' }],
  ['ripple', { name: 'XRP', ticker: 'XRP' }],
  ['tron', { name: 'Tron', ticker: 'TRX' }],
  ['ton', { name: 'Toncoin', ticker: 'TON', decimalCount: 9 }],
  ['ethereum', { name: 'Ethereum', ticker: 'ETH', decimalCount: 18 }],
]);

export const COIN_SCHEMES = [...COIN_BY_SCHEME.keys()];

const COIN_URI = new RegExp(`^(?:${COIN_SCHEMES.join('|')}):[^\\s?]{6}`, 'i');

// Wallets often show the address alone.
const BARE_ADDRESSES = [
  ['bitcoin', /^bc1[ac-hj-np-z02-9]{39,59}$/i],
  ['bitcoin', /^(?=.*[g-z])(?=.*[G-Z])[13][1-9A-HJ-NP-Za-km-z]{25,33}$/],
  ['litecoin', /^ltc1[ac-hj-np-z02-9]{39,59}$/i],
  ['lightning', /^ln(?:bc|url)[a-z\d]{50,}$/i],
  ['tron', /^T(?=.*[a-z])[1-9A-HJ-NP-Za-km-z]{33}$/],
  ['ethereum', /^0x[\da-f]{40}$/i],
];

// EIP-681: target[@chain][/function]. Other coins have only the target.
const TARGET = /^(?:pay-|transfer\/)?([^@/]*)(?:@([^/]*))?(?:\/([^]*))?$/;
const APPROVAL_FUNCTION = /approv|allowance|permit|authori[sz]e/i;

function toCoinUri(text) {
  if (COIN_URI.test(text)) return text;
  const [scheme] = BARE_ADDRESSES.find(([, pattern]) => pattern.test(text)) ?? [];
  return scheme ? `${scheme}:${text}` : null;
}

export function readCryptoPayment(text) {
  const uri = toCoinUri(text);
  if (!uri) return null;

  const { scheme, path, getValue } = parseUri(uri);
  // Solana Pay can name a site that supplies the transaction. That is an app link, whose site is judged.
  if (/^https?:/i.test(path)) return null;
  const { name, ticker, decimalCount = 0 } = COIN_BY_SCHEME.get(scheme);
  const [, target, chainId, functionName] = TARGET.exec(path);
  const token = functionName ? target : getValue('spl-token') || getValue('jetton');
  const tokenFields = [createMonospaceField('token', token), createField('chain', chainId)];

  if (functionName && APPROVAL_FUNCTION.test(functionName)) {
    const spender = getValue('address');
    const fields = [createMonospaceField('spender', spender), ...tokenFields];
    return { kind: 'tokenApproval', effect: 'tokenApproval', variant: name, title: spender, fields };
  }

  const amount = getValue('amount') || getValue('value') || getValue('tx_amount');
  const details = {
    payee: getValue('label') || getValue('recipient_name'),
    amount: convertFromMinorUnits(amount, decimalCount),
    currency: token ? null : ticker,
    accountIds: [(functionName && getValue('address')) || target].filter(Boolean),
  };
  return {
    ...createPaymentContent(details, [getValue('r'), getValue('message')]),
    kind: 'crypto',
    effect: 'crypto',
    variant: name,
    fields: [
      createMonospaceField('tokenUnits', getValue('uint256')),
      ...tokenFields,
      createField('purpose', getValue('message')),
    ],
  };
}
