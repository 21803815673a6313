// Reads a fixed set of tags. General EXIF libraries decode every value, at a cost that the file controls.
import { decodeLatin1, decodeUint, readBytes } from '../byteSource.js';

const MAX_BLOCK_LENGTH = 262_144;
const MAX_ENTRY_COUNT = 256;
const MAX_TEXT_LENGTH = 16_384;
const MAX_PREFIX_LENGTH = 32;
const ENTRY_LENGTH = 12;
const EXIF_DIRECTORY_TAG = 0x8769;

const TEXT_TAGS = {
  ImageDescription: 0x010e,
  Make: 0x010f,
  Model: 0x0110,
  Software: 0x0131,
  UserComment: 0x9286,
};
// Older cameras write only the APEX form of a setting, which is the second tag.
const EXPOSURE_TAGS = {
  shutterSpeed: [0x829a, 0x9201],
  aperture: [0x829d, 0x9202],
  sensitivity: [0x8827],
  focalLength: [0x920a],
};

function createTiffReader(tiff) {
  const isLittleEndian = decodeLatin1(tiff, 0, 2) === 'II';
  const readUint = (offset, byteCount) => decodeUint(tiff, offset, byteCount, isLittleEndian);

  /** Maps each tag of the directory that `pointerOffset` points at to the offset of its entry. */
  function readDirectory(pointerOffset) {
    const offset = readUint(pointerOffset, 4);
    const entryCount = Math.min(readUint(offset, 2), MAX_ENTRY_COUNT);
    const entryOffsets = Array.from({ length: entryCount }, (_, index) => offset + 2 + index * ENTRY_LENGTH);
    return new Map(entryOffsets.map((entryOffset) => [readUint(entryOffset, 2), entryOffset]));
  }

  function readText(entryOffset) {
    const length = readUint(entryOffset + 4, 4);
    const start = length <= 4 ? entryOffset + 8 : readUint(entryOffset + 8, 4);
    // Removing NUL bytes also recovers the ASCII of a UTF-16 comment, in either byte order.
    const bytes = tiff.subarray(start, start + Math.min(length, MAX_TEXT_LENGTH)).filter(Boolean);
    return decodeLatin1(bytes)
      .replace(/^(?:ASCII|UNICODE)/, '')
      .trim();
  }

  function isNonZero(entryOffset) {
    const isRational = [5, 10].includes(readUint(entryOffset + 2, 2));
    return readUint(isRational ? readUint(entryOffset + 8, 4) : entryOffset + 8, 4) !== 0;
  }

  return { readDirectory, readText, isNonZero };
}

/** Returns `{ fields, exposureSettingCount }`, where `fields` lists the text tags as `{ key, text }`. */
export function readExif(file, block) {
  const bytes = readBytes(file, block.offset, Math.min(block.length, MAX_BLOCK_LENGTH));
  // Containers and writers disagree on what precedes the TIFF header.
  const tiffOffset = decodeLatin1(bytes, 0, MAX_PREFIX_LENGTH).search(/II\*\0|MM\0\*/);
  if (tiffOffset === -1) return null;

  const { readDirectory, readText, isNonZero } = createTiffReader(bytes.subarray(tiffOffset));
  const mainEntries = readDirectory(4);
  const pointerEntry = mainEntries.get(EXIF_DIRECTORY_TAG);
  const entries = new Map([...mainEntries, ...(pointerEntry ? readDirectory(pointerEntry + 8) : [])]);
  // Screenshots and gallery apps write exposure tags with a value of zero.
  const hasValue = (tag) => entries.has(tag) && isNonZero(entries.get(tag));

  return {
    fields: Object.entries(TEXT_TAGS)
      .filter(([, tag]) => entries.has(tag))
      .map(([key, tag]) => ({ key, text: readText(entries.get(tag)) })),
    exposureSettingCount: Object.values(EXPOSURE_TAGS).filter((tags) => tags.some(hasValue)).length,
  };
}
