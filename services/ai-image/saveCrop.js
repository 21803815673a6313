import { getCropRectangle } from '@wary/core/ai-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Saves the centre crop of the image at `fileUri` and resolves to its URI. The caller deletes that file. */
export async function saveCrop(fileUri) {
  const context = ImageManipulator.manipulate(fileUri);
  let image;
  let crop;
  try {
    // Only the decoded image has the size that applies after EXIF rotation.
    image = await context.renderAsync();
    crop = await context.crop(getCropRectangle(image.width, image.height)).renderAsync();
    // Not PNG: iOS may write it with 16 bits a channel, which takes twice as long to decode on Hermes.
    return (await crop.saveAsync({ format: SaveFormat.JPEG, compress: 1 })).uri;
  } finally {
    // Full-size bitmaps would otherwise accumulate until the next garbage collection.
    for (const nativeObject of [crop, image, context]) nativeObject?.release();
  }
}
