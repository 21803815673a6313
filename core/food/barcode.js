const DIGIT_COUNTS = new Map([
  // iOS reports UPC-A as ean13 with 12 digits; ZXing reports UPC-A and UPC-E with 13.
  ['ean13', [12, 13]],
  ['ean8', [8]],
  ['upc_a', [12, 13]],
  ['upc_e', [12, 13]],
  ['gtin', [8, 9, 10, 11, 12, 13, 14]],
  [undefined, [8, 12, 13, 14]],
]);

// GS1 prefixes, matched against a normalized barcode.
const CATEGORY_PATTERNS = [
  ['book', /^97[89]\d{10}$/],
  ['periodical', /^977\d{10}$/],
  ['coupon', /^(?:98[0-3]|99\d)\d{10}$/],
  ['shopLabel', /^(?:(?:2\d|0[24])\d{11}|[02]\d{7})$/],
];

function hasValidCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Returns the 12-digit UPC-A that the 8-digit UPC-E `digits` abbreviates, or null when it is not one. */
function expandUpcE(digits) {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const mode = Number(digits[6]);
  let body = `${digits.slice(0, 6)}0000${mode}`;
  if (mode <= 2) body = `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}`;
  else if (mode <= 4) body = `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}`;
  const upcA = body + digits[7];
  return hasValidCheckDigit(upcA) ? upcA : null;
}

/** Pads to 8 or 13 digits, as Open Food Facts does, so that leading zeros never distinguish two keys. */
function padBarcode(digits) {
  const significantDigits = digits.replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

/** Returns the 8-digit UPC-E form of the normalized `barcode`, or null when it has none. */
export function compressToUpcE(barcode) {
  if (!/^0\d{12}$/.test(barcode)) return null;
  const upcA = barcode.slice(1);
  const candidates = [
    upcA.slice(0, 3) + upcA.slice(8, 11) + upcA[3],
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA[10]}4`,
    upcA.slice(0, 6) + upcA[10],
  ];
  return candidates.map((body) => body + upcA[11]).find((upcE) => expandUpcE(upcE) === upcA) ?? null;
}

function readPastedDigits(text) {
  // Eight digits may be valid as both UPC-E and EAN-8. UPC-E wins, because its lookup tries both forms.
  const upcA = expandUpcE(text);
  if (upcA && compressToUpcE(padBarcode(upcA)) === text) return upcA;

  // Only long codes may be grouped as printed: eight grouped digits are more often a date.
  const digits = text.replace(/(\d)[ -]/g, '$1');
  return digits.length >= 12 ? digits : text;
}

/**
 * Returns `{ barcode, kind }`, where `barcode` is the product's key however the platform reported it,
 * or null when the length or the check digit is wrong.
 * `symbology` is 'ean13', 'ean8', 'upc_a', 'upc_e' or 'gtin', or undefined for pasted text.
 */
export function parseBarcode(text, symbology) {
  let digits = text.trim();
  if (symbology === undefined) digits = readPastedDigits(digits.normalize('NFKC'));
  if (symbology === 'upc_e') digits = expandUpcE(digits) ?? digits;

  const isWellFormed = DIGIT_COUNTS.get(symbology).includes(digits.length) && /^\d+$/.test(digits);
  if (!isWellFormed || Number(digits) === 0 || !hasValidCheckDigit(digits)) return null;

  const barcode = padBarcode(digits);
  return { barcode, kind: /^0\d{12}$/.test(barcode) ? 'upc' : 'ean' };
}

/** Returns the key of `digits` from a catalogue or a request, where the symbology is unknown, or null. */
export function normalizeBarcode(digits) {
  return (parseBarcode(digits, 'gtin') ?? parseBarcode(digits, 'upc_e'))?.barcode ?? null;
}

/** Returns 'book', 'periodical', 'coupon', 'shopLabel' or 'product' for a normalized barcode. */
export function getBarcodeCategory(barcode) {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(barcode))?.[0] ?? 'product';
}
