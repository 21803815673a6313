// Independent of core/: a bit-by-bit CRC, so that the tests do not share the product's library.
export function computeReferenceCrc(text) {
  let crc = 0xffff;
  for (const byte of Buffer.from(text, 'utf8')) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit += 1) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

/** Encodes an object of values by tag, in tag order. A nested object is a template; null omits the tag. */
export function encodeTlv(valuesByTag) {
  return Object.entries(valuesByTag)
    .filter(([, value]) => value !== null)
    .sort(([firstTag], [secondTag]) => firstTag - secondTag)
    .map(([tag, value]) => {
      const text = typeof value === 'string' ? value : encodeTlv(value);
      return tag + String([...text].length).padStart(2, '0') + text;
    })
    .join('');
}

export const createPixAccount = (key) => ({ '00': 'br.gov.bcb.pix', '01': key });

/** A made-up bakery's Pix code, with `overrides` by tag and `extraText` before the checksum. */
export function createEmvCode(overrides = {}, extraText = '') {
  const fields = encodeTlv({
    '00': '01',
    26: createPixAccount('padaria@example.com'),
    52: '0000',
    53: '986',
    54: '18.50',
    58: 'BR',
    59: 'PADARIA EXEMPLO',
    60: 'SAO PAULO',
    ...overrides,
  });
  const body = `${fields}${extraText}6304`;
  return body + computeReferenceCrc(body);
}
