import { encode as encodeCbor } from 'cbor-x/index-no-eval';
import sharp from 'sharp';

import { addPngChunk, encodeUint32 } from '../../dev/photos/metadata.mjs';

const JPEG_SEGMENT_CAPACITY = 60_000;
const C2PA_UUID = Buffer.from('d8fec3d61b0e483c92975828877ec481', 'hex');

function concatBytes(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

/** A sharp instance of one colour. */
export function createImage({ width = 96, height = 72, background = '#789' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function addJpegSegment(jpeg, marker, payload) {
  const length = encodeUint32(Buffer.byteLength(payload) + 2).subarray(2);
  return concatBytes(jpeg.subarray(0, 2), [0xff, marker], length, payload, jpeg.subarray(2));
}

function encodeBox(type, ...parts) {
  const body = concatBytes(type, ...parts);
  return concatBytes(encodeUint32(body.length + 4), body);
}

function encodeSuperbox(label, ...boxes) {
  return encodeBox('jumb', encodeBox('jumd', Buffer.alloc(16), [3], `${label}\0`), ...boxes);
}

function encodeManifest({ claim = {}, actions = [], assertions = {} }, index) {
  const encodeContent = ([label, content]) => encodeSuperbox(label, encodeBox('cbor', encodeCbor(content)));
  // The thumbnail spreads the store over several JPEG segments, as in real files.
  const thumbnail = encodeSuperbox('c2pa.thumbnail.claim.jpeg', encodeBox('bidb', Buffer.alloc(150_000)));
  const contents = Object.entries({ 'c2pa.actions.v2': { actions }, ...assertions }).map(encodeContent);
  return encodeSuperbox(
    `urn:c2pa:${index}`,
    encodeSuperbox('c2pa.assertions', thumbnail, ...contents),
    encodeContent(['c2pa.claim', claim]),
  );
}

function addJpegStore(jpeg, store) {
  const body = store.subarray(8);
  const payloads = Array.from({ length: Math.ceil(body.length / JPEG_SEGMENT_CAPACITY) }, (_, index) => {
    const part = body.subarray(index * JPEG_SEGMENT_CAPACITY, (index + 1) * JPEG_SEGMENT_CAPACITY);
    return concatBytes('JP', [0, 1], encodeUint32(index + 1), store.subarray(0, 8), part);
  });
  return payloads.reduceRight((bytes, payload) => addJpegSegment(bytes, 0xeb, payload), jpeg);
}

function addWebpStore(webp, store) {
  const bytes = concatBytes(
    webp,
    'C2PA',
    encodeUint32(store.length).reverse(),
    store,
    Buffer.alloc(store.length % 2),
  );
  bytes.writeUInt32LE(bytes.length - 8, 4);
  return bytes;
}

const STORE_WRITERS = {
  jpeg: addJpegStore,
  png: (png, store) => addPngChunk(png, 'caBX', store),
  webp: addWebpStore,
  avif: (avif, store) =>
    concatBytes(avif, encodeBox('uuid', C2PA_UUID, '\0\0\0\0manifest\0', Buffer.alloc(8), store)),
};

/** Encodes the sharp instance `image` with unsigned C2PA `manifests`, each `{ claim, actions, assertions }`. */
export async function encodeWithManifests(image, format, manifests) {
  const store = encodeSuperbox('c2pa', ...manifests.map(encodeManifest));
  return STORE_WRITERS[format](await image.toFormat(format).toBuffer(), store);
}
