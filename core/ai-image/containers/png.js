import { decodeLatin1, decodeUint, readBytes } from '../byteSource.js';

const MAX_CHUNK_COUNT = 1024;
const SIGNATURE_LENGTH = 8;
// Length, type and CRC.
const CHUNK_OVERHEAD = 12;
const TEXT_HEADER_LENGTH = 256;
const XMP_KEYWORD = 'XML:com.adobe.xmp';

const BLOCK_TYPES = new Map([
  ['eXIf', 'exif'],
  ['caBX', 'c2pa'],
]);
// Group 1 is the keyword. Group 2 of iTXt is its compression flag.
const TEXT_HEADERS = new Map([
  ['tEXt', /^([^\0]+)\0/],
  ['zTXt', /^([^\0]+)\0\0/],
  ['iTXt', /^([^\0]+)\0([^])[^][^\0]*\0[^\0]*\0/],
]);

function readChunk(file, chunkOffset) {
  const header = readBytes(file, chunkOffset, 8);
  return { type: decodeLatin1(header, 4, 8), offset: chunkOffset + 8, length: decodeUint(header, 0, 4) };
}

/** Encoders split the pixels into thousands of equal chunks; a binary search finds the last of them. */
function findLastEqualPixelChunk(file, firstOffset, length) {
  const stride = length + CHUNK_OVERHEAD;
  let offset = firstOffset;
  for (let step = 2 ** Math.floor(Math.log2(file.size / stride)); step >= 1; step /= 2) {
    const chunk = readChunk(file, offset + step * stride);
    if (chunk.type === 'IDAT' && chunk.length === length) offset += step * stride;
  }
  return offset;
}

function locateBlock(file, { type, offset, length }) {
  if (BLOCK_TYPES.has(type)) return { type: BLOCK_TYPES.get(type), offset, length };
  const match = TEXT_HEADERS.get(type)?.exec(
    decodeLatin1(readBytes(file, offset, Math.min(length, TEXT_HEADER_LENGTH))),
  );
  if (!match) return null;
  const [header, key, compressionFlag] = match;
  return {
    type: key === XMP_KEYWORD ? 'xmp' : 'text',
    key,
    offset: offset + header.length,
    length: length - header.length,
    isCompressed: type === 'zTXt' || compressionFlag === '\x01',
  };
}

export function readPng(file) {
  const blocks = [];
  let offset = SIGNATURE_LENGTH;
  let previousLength = null;
  for (let count = 0; count < MAX_CHUNK_COUNT; count += 1) {
    const chunk = readChunk(file, offset);
    if (chunk.offset + chunk.length > file.size) return { isTruncated: true };
    if (chunk.type === 'IEND') break;
    const block = locateBlock(file, chunk);
    if (block) blocks.push(block);
    if (chunk.type === 'IDAT' && chunk.length === previousLength) {
      offset = findLastEqualPixelChunk(file, offset, chunk.length);
    }
    previousLength = chunk.length;
    offset += chunk.length + CHUNK_OVERHEAD;
  }

  const imageHeader = readBytes(file, SIGNATURE_LENGTH + 8, 8);
  return { width: decodeUint(imageHeader, 0, 4), height: decodeUint(imageHeader, 4, 4), blocks };
}
