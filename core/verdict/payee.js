import { hasBadChecksum } from './payloads/payments/payment.js';

// What generators write in place of a name or city, after normalizeName.
const PLACEHOLDER =
  /^(?:0*|x+|na|nil|null|none|unknown|noname|name|city|pix|yapero|naoinformado|(?:paytm|phonepe|googlepay|bharatpe|verified)?merchant)$/;

/** Ignores the differences that a forged sticker could use to look like a new payee. */
function normalizeName(name) {
  const normalizedName = (name ?? '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\0-/:-@[-`{-\xbf\u0300-\u036f\u2000-\u206f\ufeff]/g, '');
  return PLACEHOLDER.test(normalizedName) ? '' : normalizedName;
}

export const isPlaceholderName = (name) => normalizeName(name) === '';

/**
 * Returns `{ key, accountIds, changedFrom }` for a sound payment code with a real name and a stable account,
 * else null. `changedFrom` is the newest of `earlierPayees` when none of them shares an account with it.
 */
export function identifyPayee(content, earlierPayees) {
  const { payment } = content;
  // Wallets make a new address for every payment.
  if (!payment || content.kind === 'crypto') return null;
  // An altered code must not become the record that the genuine one is compared with.
  if (payment.defect || hasBadChecksum(content)) return null;
  if (isPlaceholderName(payment.payee) || payment.accountIds.length === 0) return null;

  const { accountIds } = payment;
  const currentIds = new Set(accountIds.map((id) => id.toLowerCase()));
  const isSameAccount = earlierPayees.some((earlier) =>
    earlier.accountIds.some((id) => currentIds.has(id.toLowerCase())),
  );
  return {
    key: `${normalizeName(payment.payee)}|${normalizeName(payment.city)}`,
    accountIds,
    changedFrom: isSameAccount ? null : (earlierPayees[0] ?? null),
  };
}
