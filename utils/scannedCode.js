export const SYMBOLOGIES = ['qr', 'ean13', 'ean8', 'upc_a', 'upc_e'];

// For photos, Android reports ML Kit's numeric formats.
const SYMBOLOGY_BY_NATIVE_TYPE = {
  256: 'qr',
  32: 'ean13',
  64: 'ean8',
  512: 'upc_a',
  1024: 'upc_e',
};

/** Converts an expo-camera result to `{ symbology, payload }`, or null when it holds no supported code. */
export function toScannedCode({ type, data, raw }) {
  const symbology = SYMBOLOGY_BY_NATIVE_TYPE[type] ?? type;
  // On Android `data` is a lossy display value, and a missing value arrives as the string "null".
  const payload = [raw, data].find((value) => value && value !== 'null');
  return payload && SYMBOLOGIES.includes(symbology) ? { symbology, payload } : null;
}
