import crc16ccitt from 'crc/calculators/crc16ccitt';

const HEADER_LENGTH = 4;

/**
 * Reads EMV's tag-length-value text, whose lengths count characters and not bytes.
 * `values` maps each tag to its first value, and holds what precedes the fault when `isComplete` is false.
 */
export function parseTlv(text) {
  const characters = Array.from(text);
  const values = new Map();
  let hasRepeatedTag = false;
  let index = 0;

  while (index < characters.length) {
    const header = characters.slice(index, index + HEADER_LENGTH).join('');
    const endIndex = index + HEADER_LENGTH + Number(header.slice(2));
    if (!/^\d{4}$/.test(header) || endIndex > characters.length) break;

    const tag = header.slice(0, 2);
    if (values.has(tag)) hasRepeatedTag = true;
    else values.set(tag, characters.slice(index + HEADER_LENGTH, endIndex).join(''));
    index = endIndex;
  }
  return { values, hasRepeatedTag, isComplete: index === characters.length };
}

/** CRC-16/CCITT-FALSE over the UTF-8 bytes of `text`, as four upper-case hexadecimal digits. */
export function computeCrc(text) {
  return crc16ccitt(new TextEncoder().encode(text)).toString(16).toUpperCase().padStart(4, '0');
}
