import { crc32 } from 'node:zlib';

export const SOURCE_TYPE_PREFIX = 'http://cv.iptc.org/newscodes/digitalsourcetype/';
export const DIFFUSION_PARAMETERS = 'hills at dusk\nSteps: 30, Sampler: Euler a, CFG scale: 7, Seed: 4821';

const END_CHUNK_LENGTH = 12;

/** The argument of sharp's `withExif` for a camera original. `mainTags` are added to IFD0. */
export function createCameraExif(mainTags) {
  return {
    IFD0: { Make: 'Apple', Model: 'iPhone 15', ...mainTags },
    IFD2: { ExposureTime: '1/250', FNumber: '18/10', ISOSpeedRatings: '64', FocalLength: '6/1' },
  };
}

export function createXmp({ attributes = '', elements = '' }) {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/" ${attributes}>
    ${elements}</rdf:Description></rdf:RDF></x:xmpmeta>`;
}

export function createSourceTypeXmp(term) {
  return createXmp({ attributes: `Iptc4xmpExt:DigitalSourceType="${SOURCE_TYPE_PREFIX}${term}"` });
}

export function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** Inserts a chunk after the pixel data of `png`. sharp cannot write text chunks. */
export function addPngChunk(png, type, payload) {
  const body = Buffer.concat([Buffer.from(type), Buffer.from(payload)]);
  const chunk = [encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))];
  return Buffer.concat([png.subarray(0, -END_CHUNK_LENGTH), ...chunk, png.subarray(-END_CHUNK_LENGTH)]);
}
