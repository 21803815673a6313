/** Formats `amount`, a number or decimal string, without rounding it. Anything else is returned as written. */
export function formatMoney(amount, currency) {
  const isPlainDecimal = /^\d{1,13}(?:\.\d{0,3})?$/.test(String(amount));
  if (!isPlainDecimal || !/^[A-Z]{3}$/.test(currency)) return [amount, currency].filter(Boolean).join(' ');
  return Number(amount).toLocaleString('en', { style: 'currency', currency, maximumFractionDigits: 4 });
}
