import { Unzlib } from 'fflate';

import { decodeLatin1, readBytes } from '../byteSource.js';

const MAX_BLOCK_COUNT = 64;
const MAX_BLOCK_LENGTH = 65_536;
const MAX_TOTAL_LENGTH = 196_608;
const MIN_BLOCK_LENGTH = 2048;
// Deflate expands up to 1,032 times, so small input steps bound the output of a decompression bomb.
const INFLATE_STEP = 128;

function inflateText(bytes, maxLength) {
  let text = '';
  const stream = new Unzlib((chunk) => (text += decodeLatin1(chunk)));
  try {
    for (let offset = 0; offset < bytes.length && text.length < maxLength; offset += INFLATE_STEP) {
      stream.push(bytes.subarray(offset, offset + INFLATE_STEP), offset + INFLATE_STEP >= bytes.length);
    }
  } catch {
    // A corrupt text chunk does not make the picture unreadable: keep what was decoded before it.
  }
  return text;
}

/** Adds `text` to each of `blocks`. Long blocks are cut, so the cost does not grow with the file. */
export function readTextBlocks(file, blocks) {
  let remainingLength = MAX_TOTAL_LENGTH;
  return blocks.slice(0, MAX_BLOCK_COUNT).map((block) => {
    const minLength = block.isCompressed ? 0 : MIN_BLOCK_LENGTH;
    const maxLength = Math.max(minLength, Math.min(remainingLength, MAX_BLOCK_LENGTH));
    const bytes = readBytes(file, block.offset, Math.min(block.length, maxLength));
    const text = block.isCompressed ? inflateText(bytes, maxLength) : decodeLatin1(bytes);
    remainingLength -= Math.max(text.length, bytes.length);
    return { ...block, text: text.slice(0, maxLength) };
  });
}
