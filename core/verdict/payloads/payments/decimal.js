const DECIMAL = /^(?=\.?\d)(\d*)(?:\.(\d*))?(?:e\+?(\d{1,2}))?$/i;

/**
 * Returns `amount` ÷ 10^`decimalCount` as exact decimal text: ("1e16", 18) gives "0.01".
 * Text that is not a non-negative number is returned unchanged.
 */
export function convertFromMinorUnits(amount, decimalCount) {
  const match = DECIMAL.exec(amount);
  if (!match) return amount;

  const [, wholeDigits, fractionDigits = '', exponent = 0] = match;
  const pointIndex = wholeDigits.length + Number(exponent);
  const digits = ('0'.repeat(decimalCount) + wholeDigits + fractionDigits).padEnd(pointIndex, '0');
  const whole = digits.slice(0, pointIndex).replace(/^0+/, '') || '0';
  const fraction = /^\d*[1-9]/.exec(digits.slice(pointIndex))?.[0];
  return fraction ? `${whole}.${fraction}` : whole;
}
