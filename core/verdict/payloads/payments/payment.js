const DECIMAL_AMOUNT = /^(?:\d+(?:\.\d*)?|\.\d+)$/;
const EXPLICIT_URL = /https?:\/\/\S+/gi;

function findDefect({ hasAccount, amount }) {
  if (!hasAccount) return 'noAccount';
  return amount && !DECIMAL_AMOUNT.test(amount) ? 'invalidAmount' : null;
}

/**
 * The content of a payment code. `accountIds` identify the payee from one code to the next, and can be empty
 * although `hasAccount` is true. `defect` is a fault of the format, as a reason of check 12.
 * Only the explicit URLs in `texts` count as links, since scheme identifiers look like host names.
 */
export function createPaymentContent({ payee, city, country, currency, accountIds, ...details }, texts = []) {
  const trimToNull = (value) => value?.trim() || null;
  const { hasAccount = accountIds.length > 0, defect } = details;
  const amount = trimToNull(details.amount);
  return {
    kind: 'payment',
    effect: 'payment',
    title: trimToNull(payee) ?? accountIds[0] ?? '',
    linkableText: texts.join('\n').match(EXPLICIT_URL)?.join('\n') ?? '',
    payment: {
      payee: trimToNull(payee),
      city: trimToNull(city),
      country: trimToNull(country)?.toUpperCase() ?? null,
      account: accountIds[0] ?? null,
      amount,
      currency: trimToNull(currency)?.toUpperCase() ?? null,
      accountIds,
      defect: defect ?? findDefect({ hasAccount, amount }),
    },
  };
}

export function hasBadChecksum({ checksum }) {
  return checksum !== null && checksum !== 'intact' && checksum !== 'validIban';
}
