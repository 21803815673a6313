import { parseTlv } from './tlv.js';

const APPLICATION_ID = /^[ad]\d{3}[\da-f]{6,28}$/i;
const REVERSE_DOMAIN = /^[a-z]{2,8}(?:\.[\w-]+)+$/i;
const UUID = /^[\da-f]{8}-?(?:[\da-f]{4}-?){3}[\da-f]{12}$/i;
const BANK_CODE = /^[A-Z]{6}[A-Z\d]{2}XXX$/;

const pickSubtags =
  (...subtags) =>
  (values) =>
    subtags.map((subtag) => values.get(subtag));

// By the identifier in subtag 00: which subtags hold the payee's account, and not a bank, memo or reference.
const SCHEMES = [
  { id: /^br\.gov\.bcb\.pix$/i, variant: 'Pix', getIds: pickSubtags('01') },
  { id: /^A000000677010111$/i, variant: 'PromptPay', getIds: pickSubtags('01', '02', '03', '04') },
  { id: /^A000000677/i, variant: 'PromptPay', getIds: pickSubtags('01') },
  {
    id: /^A000000727$/i,
    variant: 'VietQR',
    getIds: (values) => [parseTlv(values.get('01') ?? '').values.get('01')],
  },
  { id: /^A000000775$/i, variant: 'VNPAY', getIds: pickSubtags('01') },
  { id: /^A000000615/i, variant: 'DuitNow', getIds: pickSubtags('02') },
  // The same identifier also heads the transaction reference, which has no "@".
  {
    id: /^A000000524$/i,
    variant: 'Bharat QR',
    getIds: (values) => [values.get('01')].filter((value) => value?.includes('@')),
  },
  { id: /^A005266284662577$/i, variant: 'Lao QR', getIds: pickSubtags('03') },
  { id: /^sg\.paynow$/i, variant: 'PayNow', getIds: pickSubtags('02') },
  { id: /^sg\.com\.nets$/i, variant: 'SGQR', getIds: pickSubtags('02') },
  // This numbers the printed label and routes no money.
  { id: /^sg\.sgqr$/i, variant: 'SGQR', getIds: pickSubtags() },
  { id: /^hk\.com\.hkicl$/i, variant: 'FPS', getIds: pickSubtags('02', '03', '04') },
  { id: /^com\.p2pqrpay$/i, variant: 'QR Ph', getIds: pickSubtags('04') },
  { id: /^ph\.ppmi\./i, variant: 'QR Ph', getIds: pickSubtags('03', '04') },
  // Either a personal account, or a bank's shared one with the merchant's number in subtag 01.
  {
    id: /^[\w.-]+@[a-z]{4}$/i,
    variant: 'KHQR',
    getIds: (values, tag) => [tag === '29' ? values.get('00') : (values.get('01') ?? values.get('00'))],
  },
];

// Countries where every provider uses its own identifier with a common layout.
const SCHEME_BY_COUNTRY = new Map([
  ['ID', { variant: 'QRIS', getIds: pickSubtags('01', '02') }],
  // Tag 50 holds the tax number and 51 the account. The providers' own tags hold order numbers.
  [
    'AR',
    {
      getIds: (values, tag) =>
        tag >= '50'
          ? [...values.values()].map((value) => value.replace(/-/g, '')).filter((id) => /^\d{11,}$/.test(id))
          : [],
    },
  ],
]);

const isSchemeId = (value) => APPLICATION_ID.test(value) || REVERSE_DOMAIN.test(value);
const isMeaningful = (value) => Boolean(value) && !/^[0*\s-]+$/.test(value);

/** In an unknown scheme the longest value is the likeliest account: bank and terminal numbers are short. */
function guessAccountIds(values, isSingleUse) {
  const candidates = [...values]
    .filter(([subtag, value]) => !(subtag === '00' ? isSchemeId(value) : REVERSE_DOMAIN.test(value)))
    .map(([, value]) => value)
    .filter((value) => value.length > 3 && isMeaningful(value) && !BANK_CODE.test(value))
    .sort((first, second) => second.length - first.length);
  if (!isSingleUse) return candidates.slice(0, 1);

  // Here the longest value may be this payment's reference, so the other long ones are kept beside it.
  return candidates
    .filter((value) => !UUID.test(value) && !value.includes('/'))
    .filter((value, index) => index === 0 || value.length > 6);
}

function readAccountTag({ tag, value, subtags }, { country, isSingleUse }) {
  // Tags 02 to 25 hold a card network's merchant number, and a few schemes leave a template unstructured.
  if (!subtags) {
    const isAccountId = value.length > 6 && /\d/.test(value);
    return { ids: isAccountId ? [value] : [], hasAccount: value.trim() !== '' };
  }

  const schemeId = subtags.get('00') ?? '';
  const knownScheme = SCHEMES.find(({ id }) => id.test(schemeId));
  const scheme = knownScheme ?? SCHEME_BY_COUNTRY.get(country);
  const ids = scheme ? scheme.getIds(subtags, tag) : guessAccountIds(subtags, isSingleUse);
  const hasAccount = knownScheme
    ? ids.some(Boolean)
    : [...subtags].some(
        ([subtag, subvalue]) => subvalue !== '' && !(subtag === '00' && isSchemeId(subvalue)),
      );
  return { variant: scheme?.variant, ids, hasAccount };
}

/**
 * Reads the merchant account tags (02 to 51) among `entries`, each `{ tag, value, subtags }`.
 * Returns `{ variant, accountIds, hasAccount }`, with the account to show first.
 */
export function readEmvAccounts(entries, context) {
  const accounts = entries
    .filter(({ tag }) => tag >= '02' && tag <= '51')
    .sort((first, second) => Number(!first.subtags) - Number(!second.subtags) || first.tag - second.tag)
    .map((entry) => readAccountTag(entry, context));

  return {
    variant: accounts.find((account) => account.variant)?.variant ?? null,
    accountIds: [...new Set(accounts.flatMap((account) => account.ids).filter(isMeaningful))],
    hasAccount: accounts.some((account) => account.hasAccount),
  };
}
