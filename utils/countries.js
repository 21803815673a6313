import countryNames from '../locales/en/countries';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.codePointAt(0);

/** Returns `{ flag, name }` for an ISO 3166 alpha-2 `countryCode`, or null when it is not one. */
export function getCountry(countryCode) {
  const name = countryNames[countryCode];
  if (typeof name !== 'string') return null;
  const codePoints = [...countryCode].map((letter) => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET);
  return { flag: String.fromCodePoint(...codePoints), name };
}
