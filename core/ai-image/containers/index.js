import { decodeLatin1, readBytes } from '../byteSource.js';
import { UnreadableImageError } from '../UnreadableImageError.js';
import { readHeif } from './heif.js';
import { readJpeg } from './jpeg.js';
import { readPng } from './png.js';
import { readWebp } from './webp.js';

// The native decoder holds the whole file and 4 bytes a pixel in memory.
export const MAX_MEGABYTES = 200;
export const MAX_MEGAPIXELS = 100;

const FORMATS = [
  { format: 'jpeg', signature: /^\xff\xd8\xff/, readLayout: readJpeg },
  { format: 'png', signature: /^\x89PNG/, readLayout: readPng },
  { format: 'webp', signature: /^RIFF[^]{4}WEBP/, readLayout: readWebp },
  { format: 'avif', signature: /^[^]{4}ftypavi[fs]/, readLayout: readHeif },
  { format: 'heic', signature: /^[^]{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)/, readLayout: readHeif },
];

/**
 * Identifies the format by content and locates the metadata without reading the pixel data.
 * Returns `{ format, width, height, blocks }`. A block is `{ type, offset, length }`, with `type` 'exif',
 * 'xmp', 'c2pa' or 'text'; it may also have a `key` and `isCompressed`. Throws UnreadableImageError.
 */
export function readContainer(file) {
  if (file.size === 0) throw new UnreadableImageError('empty');
  const header = decodeLatin1(readBytes(file, 0, 12));
  const match = FORMATS.find(({ signature }) => signature.test(header));
  if (!match) throw new UnreadableImageError('unsupported');
  if (file.size > MAX_MEGABYTES * 1e6) throw new UnreadableImageError('tooLarge');

  const { width, height, blocks, isTruncated } = match.readLayout(file);
  if (isTruncated || !width || !height) throw new UnreadableImageError('damaged');
  if (width * height > MAX_MEGAPIXELS * 1e6) throw new UnreadableImageError('tooLarge');
  return { format: match.format, width, height, blocks: blocks.filter((block) => block.length > 0) };
}
