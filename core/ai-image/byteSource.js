// A byte source is `{ size, readBytes(offset, length) }`; `readBytes` synchronously returns a Uint8Array.
import { strFromU8 } from 'fflate';

/** Returns fewer than `length` bytes when the range passes the end of `source`. */
export function readBytes(source, offset, length) {
  const availableLength = Math.min(length, source.size - offset);
  return availableLength > 0 ? source.readBytes(offset, availableLength) : new Uint8Array(0);
}

/** One character a byte. Every mark is ASCII, so no other encoding is needed. */
export function decodeLatin1(bytes, start = 0, end = bytes.length) {
  return strFromU8(bytes.subarray(start, end), true);
}

/** An unsigned integer of `byteCount` bytes. Bytes past the end of `bytes` count as zero. */
export function decodeUint(bytes, offset, byteCount, isLittleEndian = false) {
  let value = 0;
  for (let index = 0; index < byteCount; index += 1) {
    value = value * 256 + (bytes[offset + (isLittleEndian ? byteCount - 1 - index : index)] ?? 0);
  }
  return value;
}

/** A byte source over the concatenated `{ offset, length }` ranges of `source`. Reads nothing up front. */
export function joinRanges(source, ranges) {
  function readJoinedBytes(offset, length) {
    const bytes = new Uint8Array(length);
    let rangeStart = 0;
    for (const range of ranges) {
      const start = Math.max(offset, rangeStart);
      const end = Math.min(offset + length, rangeStart + range.length);
      if (start < end)
        bytes.set(readBytes(source, range.offset + start - rangeStart, end - start), start - offset);
      rangeStart += range.length;
      if (rangeStart >= offset + length) break;
    }
    return bytes;
  }
  return { size: ranges.reduce((sum, range) => sum + range.length, 0), readBytes: readJoinedBytes };
}

/** A byte source that reads as empty after `maxReadCount` reads of `source`. */
export function limitReadCount(source, maxReadCount) {
  let readCount = 0;
  return {
    size: source.size,
    readBytes: (offset, length) => readBytes(source, offset, ++readCount > maxReadCount ? 0 : length),
  };
}
