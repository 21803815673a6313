import { decodeLatin1, decodeUint, readBytes } from '../byteSource.js';

const MAX_SEGMENT_COUNT = 1024;
const HEADER_LENGTH = 48;
const TAIL_LENGTH = 65_536;

const APP1 = 0xe1;
const APP11 = 0xeb;
const COMMENT = 0xfe;
const START_OF_SCAN = 0xda;
const START_OF_FRAME_MARKERS = new Set([0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca, 0xcb]);
// What may follow 0xFF in pixel data: a stuffed zero, a restart, or the headers of a progressive scan.
const SCAN_MARKERS = new Set([0x00, 0xd0, 0xd1, 0xd2, 0xd3, 0xd4, 0xd5, 0xd6, 0xd7, 0xc4, 0xda, 0xdd]);

const APP1_PAYLOADS = [
  { type: 'exif', identifier: 'Exif\0', prefixLength: 6 },
  { type: 'xmp', identifier: 'http://ns.adobe.com/xap/1.0/\0', prefixLength: 29 },
  { type: 'xmp', identifier: 'http://ns.adobe.com/xmp/extension/\0', prefixLength: 75 },
];

/** The segments up to the first scan. `offset`, `length` and `head` describe the payload. */
function readSegments(file) {
  const segments = [];
  let offset = 2;
  for (let count = 0; count < MAX_SEGMENT_COUNT && offset < file.size; count += 1) {
    const header = readBytes(file, offset, HEADER_LENGTH);
    const marker = header[1];
    if (header[0] !== 0xff || marker === 0xff || marker === 0x00) {
      // Decoders skip padding between segments, and some cameras write it.
      const markerIndex = header.indexOf(0xff, 1);
      offset += markerIndex === -1 ? header.length : markerIndex;
      continue;
    }
    const length = Math.max(0, decodeUint(header, 2, 2) - 2);
    segments.push({ marker, offset: offset + 4, length, head: header.subarray(4) });
    if (marker === START_OF_SCAN) break;
    offset += 4 + length;
  }
  return segments;
}

function createBlock(type, { offset, length }, prefixLength) {
  return { type, offset: offset + prefixLength, length: length - prefixLength };
}

function findBlocks(segments) {
  const boxInstances = new Set();
  return segments.flatMap((segment) => {
    if (segment.marker === COMMENT) return createBlock('text', segment, 0);
    const head = decodeLatin1(segment.head);
    if (segment.marker === APP11 && head.startsWith('JP')) {
      // Every segment of a box after the first repeats the 8-byte box header.
      const boxInstance = head.slice(2, 4);
      const prefixLength = boxInstances.has(boxInstance) ? 16 : 8;
      boxInstances.add(boxInstance);
      return createBlock('c2pa', segment, prefixLength);
    }
    const payload =
      segment.marker === APP1 && APP1_PAYLOADS.find(({ identifier }) => head.startsWith(identifier));
    return payload ? createBlock(payload.type, segment, payload.prefixLength) : [];
  });
}

/** A missing end marker alone proves nothing: phones append video and editing data after the image. */
function endsInPixelData(tail, coversWholeScan) {
  const markerPrefixes = tail.subarray(0, -1);
  let index = markerPrefixes.indexOf(0xff);
  if (index === -1) return coversWholeScan;
  while (index !== -1 && SCAN_MARKERS.has(tail[index + 1])) index = markerPrefixes.indexOf(0xff, index + 1);
  return index === -1;
}

export function readJpeg(file) {
  const segments = readSegments(file);
  const frame = segments.find(({ marker }) => START_OF_FRAME_MARKERS.has(marker));
  const scan = segments.find(({ marker }) => marker === START_OF_SCAN);
  if (!frame || !scan) return { isTruncated: true };

  const tailOffset = Math.max(scan.offset, file.size - TAIL_LENGTH);
  const tail = readBytes(file, tailOffset, TAIL_LENGTH);
  const trailerOffset = tailOffset + decodeLatin1(tail).indexOf('\xff\xd9') + 2;
  const trailer = { type: 'text', offset: trailerOffset, length: file.size - trailerOffset };
  return {
    width: decodeUint(frame.head, 3, 2),
    height: decodeUint(frame.head, 1, 2),
    blocks: [...findBlocks(segments), trailer],
    isTruncated: endsInPixelData(tail, tailOffset === scan.offset),
  };
}
