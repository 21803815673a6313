import { findBox, readBoxes } from '../boxes.js';
import { decodeLatin1, decodeUint, readBytes } from '../byteSource.js';

const MAX_ITEM_COUNT = 1024;
const MAX_TABLE_LENGTH = 32_768;
// Version and flags.
const FULL_BOX_PREFIX_LENGTH = 4;
// The C2PA UUID, version and flags, and the purpose. An 8-byte offset follows.
const C2PA_PREFIX = '\xd8\xfe\xc3\xd6\x1b\x0e\x48\x3c\x92\x97\x58\x28\x87\x7e\xc4\x81\0\0\0\0manifest\0';

function readTable(file, box) {
  return readBytes(file, box.start, Math.min(box.end - box.start, MAX_TABLE_LENGTH));
}

/** Maps the id of each metadata item in an `iinf` payload to its block type. */
function decodeItemTypes(table) {
  const blockTypes = new Map();
  let offset = FULL_BOX_PREFIX_LENGTH + (table[0] === 0 ? 2 : 4);
  for (let count = 0; count < MAX_ITEM_COUNT && offset < table.length; count += 1) {
    const entryEnd = offset + decodeUint(table, offset, 4);
    const idLength = table[offset + 8] === 3 ? 4 : 2;
    const itemId = decodeUint(table, offset + 12, idLength);
    const description = decodeLatin1(table, offset + 14 + idLength, entryEnd);
    if (description.startsWith('Exif')) blockTypes.set(itemId, 'exif');
    if (description.includes('application/rdf+xml')) blockTypes.set(itemId, 'xmp');
    offset = entryEnd;
  }
  return blockTypes;
}

/** The first extent of each item in an `iloc` payload. `inlineDataOffset` is the start of `idat`. */
function decodeItemLocations(table, inlineDataOffset) {
  const version = table[0];
  const [offsetSize, lengthSize, baseOffsetSize] = [table[4] >> 4, table[4] & 15, table[5] >> 4];
  const indexSize = version > 0 ? table[5] & 15 : 0;
  const idSize = version < 2 ? 2 : 4;
  let position = 6;
  function readField(byteCount) {
    position += byteCount;
    return decodeUint(table, position - byteCount, byteCount);
  }

  return Array.from({ length: Math.min(readField(idSize), MAX_ITEM_COUNT) }, () => {
    const itemId = readField(idSize);
    const isInline = version > 0 && readField(2) === 1;
    position += 2; // Data reference index.
    const baseOffset = readField(baseOffsetSize) + (isInline ? inlineDataOffset : 0);
    const extentCount = readField(2);
    const offset = baseOffset + decodeUint(table, position + indexSize, offsetSize);
    const length = decodeUint(table, position + indexSize + offsetSize, lengthSize);
    position += extentCount * (indexSize + offsetSize + lengthSize);
    return { itemId, offset, length };
  });
}

function findItemBlocks(file, metaBoxes) {
  const [infoBox, locationBox] = [findBox(metaBoxes, 'iinf'), findBox(metaBoxes, 'iloc')];
  if (!infoBox || !locationBox) return [];
  const blockTypes = decodeItemTypes(readTable(file, infoBox));
  return decodeItemLocations(readTable(file, locationBox), findBox(metaBoxes, 'idat')?.start ?? 0)
    .filter(({ itemId }) => blockTypes.has(itemId))
    .map(({ itemId, offset, length }) => ({ type: blockTypes.get(itemId), offset, length }));
}

function findC2paBlocks(file, boxes) {
  const prefixLength = C2PA_PREFIX.length + 8;
  return boxes
    .filter(
      ({ type, start }) =>
        type === 'uuid' && decodeLatin1(readBytes(file, start, C2PA_PREFIX.length)) === C2PA_PREFIX,
    )
    .map(({ start, end }) => ({
      type: 'c2pa',
      offset: start + prefixLength,
      length: end - start - prefixLength,
    }));
}

/** Tiles, thumbnails and depth maps have sizes too; the largest is the picture's. */
function readDimensions(file, metaBoxes) {
  const propertiesBox = findBox(metaBoxes, 'iprp');
  const containerBox = propertiesBox && findBox(readBoxes(file, propertiesBox), 'ipco');
  if (!containerBox) return null;
  return readBoxes(file, containerBox)
    .filter(({ type }) => type === 'ispe')
    .map(({ start }) => readBytes(file, start + FULL_BOX_PREFIX_LENGTH, 8))
    .map((bytes) => ({ width: decodeUint(bytes, 0, 4), height: decodeUint(bytes, 4, 4) }))
    .sort((first, second) => second.width * second.height - first.width * first.height)[0];
}

/** Reads HEIC and AVIF, which differ only in the codec. */
export function readHeif(file) {
  const boxes = readBoxes(file);
  const [metaBox, dataBox] = [findBox(boxes, 'meta'), findBox(boxes, 'mdat')];
  if (!metaBox || !dataBox || Math.max(metaBox.end, dataBox.end) > file.size) return { isTruncated: true };

  const metaBoxes = readBoxes(file, { start: metaBox.start + FULL_BOX_PREFIX_LENGTH, end: metaBox.end });
  return {
    ...readDimensions(file, metaBoxes),
    blocks: [...findItemBlocks(file, metaBoxes), ...findC2paBlocks(file, boxes)],
  };
}
