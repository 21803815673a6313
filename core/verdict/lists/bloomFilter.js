// A filter is a string with six bits in each character, so that it is read in place and costs nothing at load.
export const BITS_PER_CHARACTER = 6;
export const ZERO_CHARACTER_CODE = 48;
export const PROBE_COUNT = 8;

export function getBitIndex(hash, probe, bitCount) {
  return ((hash & 0x3fffffff) + probe * ((hash >>> 13) + probe)) % bitCount;
}

export function hasHash(filter, hash) {
  for (let probe = 0; probe < PROBE_COUNT; probe += 1) {
    const bitIndex = getBitIndex(hash, probe, filter.length * BITS_PER_CHARACTER);
    const bits = filter.charCodeAt(Math.floor(bitIndex / BITS_PER_CHARACTER)) - ZERO_CHARACTER_CODE;
    if ((bits & (1 << (bitIndex % BITS_PER_CHARACTER))) === 0) return false;
  }
  return true;
}
