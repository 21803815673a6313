import { decodeLatin1, decodeUint, readBytes } from '../byteSource.js';

const MAX_CHUNK_COUNT = 1024;
const RIFF_HEADER_LENGTH = 12;
const FOURTEEN_BITS = 0x3fff;

const BLOCK_TYPES = new Map([
  ['EXIF', 'exif'],
  ['XMP ', 'xmp'],
  ['C2PA', 'c2pa'],
]);

function decodeDimensions(chunkType, payload) {
  const decodeField = (offset, byteCount) => decodeUint(payload, offset, byteCount, true);
  switch (chunkType) {
    case 'VP8X':
      return { width: decodeField(4, 3) + 1, height: decodeField(7, 3) + 1 };
    case 'VP8 ':
      return { width: decodeField(6, 2) & FOURTEEN_BITS, height: decodeField(8, 2) & FOURTEEN_BITS };
    case 'VP8L': {
      const bits = decodeField(1, 4);
      return { width: (bits & FOURTEEN_BITS) + 1, height: ((bits >> 14) & FOURTEEN_BITS) + 1 };
    }
    default:
      return null;
  }
}

export function readWebp(file) {
  const riffEnd = 8 + decodeUint(readBytes(file, 4, 4), 0, 4, true);
  const blocks = [];
  let dimensions = null;
  let offset = RIFF_HEADER_LENGTH;
  for (let count = 0; count < MAX_CHUNK_COUNT && offset < file.size; count += 1) {
    const header = readBytes(file, offset, 18);
    const chunkType = decodeLatin1(header, 0, 4);
    const length = decodeUint(header, 4, 4, true);
    dimensions ??= decodeDimensions(chunkType, header.subarray(8));
    if (BLOCK_TYPES.has(chunkType))
      blocks.push({ type: BLOCK_TYPES.get(chunkType), offset: offset + 8, length });
    offset += 8 + length + (length % 2);
  }
  return { ...dimensions, blocks, isTruncated: riffEnd > file.size };
}
