import { analyzeImage, getCropRectangle } from '@wary/core/ai-image';
import sharp from 'sharp';

/** Does with the sharp instance `image` what expo-image-manipulator does on a phone. */
export async function cropImage(image) {
  const metadata = await image.metadata();
  const { originX, originY, width, height } = getCropRectangle(metadata.width, metadata.height);
  return image.extract({ left: originX, top: originY, width, height }).jpeg({ quality: 100 }).toBuffer();
}

/** Wraps the Buffer `bytes` as the file that analyzeImage takes. */
export function createImageFile(bytes) {
  return {
    size: bytes.length,
    readBytes: (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    readCrop: () => cropImage(sharp(bytes, { failOn: 'error' })),
  };
}

/** `bytes` is a Buffer or a promise of one. */
export async function analyzeBytes(bytes) {
  return analyzeImage(createImageFile(await bytes));
}

export function getSignal({ signals }, name) {
  return signals.find((signal) => signal.name === name);
}
