import { decodeLatin1, decodeUint, readBytes } from './byteSource.js';

const MAX_BOX_COUNT = 64;

/**
 * Lists the ISO base media boxes in a range of `source`, as `{ type, start, end }` with the bounds of
 * each payload. The `end` of a truncated box lies past the range. HEIF and C2PA share this structure.
 */
export function readBoxes(source, { start, end } = { start: 0, end: source.size }) {
  const boxes = [];
  let offset = start;
  while (offset + 8 <= Math.min(end, source.size) && boxes.length < MAX_BOX_COUNT) {
    const header = readBytes(source, offset, 16);
    const sizeField = decodeUint(header, 0, 4);
    // A size field of 1 means that a 64-bit size follows; 0 means "to the end".
    const headerLength = sizeField === 1 ? 16 : 8;
    const size = sizeField === 1 ? decodeUint(header, 8, 8) : sizeField || end - offset;
    if (Math.min(size, header.length) < headerLength) break;
    boxes.push({ type: decodeLatin1(header, 4, 8), start: offset + headerLength, end: offset + size });
    offset += size;
  }
  return boxes;
}

export function findBox(boxes, type) {
  return boxes.find((box) => box.type === type);
}
