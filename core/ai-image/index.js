import crc32 from 'crc/calculators/crc32';

import { readBytes } from './byteSource.js';
import { readContainer } from './containers/index.js';
import { findMark } from './marks/index.js';
import { readMetadata } from './metadata/index.js';
import { measureCrop } from './pixels.js';
import { computeSignals } from './signals.js';
import { UnreadableImageError } from './UnreadableImageError.js';

export { MAX_MEGABYTES, MAX_MEGAPIXELS } from './containers/index.js';
export { getCropRectangle } from './pixels.js';
export { UnreadableImageError };

const UNCERTAIN_SCORE = 35;
const LIKELY_AI_SCORE = 65;

const FINGERPRINT_SAMPLE_LENGTH = 2048;

function getVerdict(score) {
  if (score >= LIKELY_AI_SCORE) return 'likelyAi';
  return score >= UNCERTAIN_SCORE ? 'uncertain' : 'likelyReal';
}

/** Recognizes a file by its size, start, middle and end. Not collision-resistant. */
function computeFingerprint(file) {
  const lastOffset = Math.max(0, file.size - FINGERPRINT_SAMPLE_LENGTH);
  const checksums = [0, Math.floor(lastOffset / 2), lastOffset].map(
    (offset) => crc32(readBytes(file, offset, FINGERPRINT_SAMPLE_LENGTH)) >>> 0,
  );
  return [file.size, ...checksums].join('-');
}

async function measurePixels(file) {
  try {
    return measureCrop(await file.readCrop());
  } catch (cause) {
    throw new UnreadableImageError('undecodable', { cause });
  }
}

/**
 * Estimates whether an image was made by AI. `file` has `size`, a synchronous `readBytes(offset, length)`,
 * and `readCrop()`, which resolves to the getCropRectangle area as a JPEG of the highest quality.
 * Resolves to `{ score, verdict, signals, fingerprint }`, or rejects with UnreadableImageError.
 */
export async function analyzeImage(file) {
  const container = readContainer(file);
  const metadata = readMetadata(file, container.blocks);
  const pixels = await measurePixels(file);
  const signals = computeSignals({ container, metadata, mark: findMark(metadata), pixels });
  const score = Math.round(100 * signals.reduce((sum, { value, weight }) => sum + value * weight, 0));
  return { score, verdict: getVerdict(score), signals, fingerprint: computeFingerprint(file) };
}
