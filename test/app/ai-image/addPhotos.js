import sharp from 'sharp';

import { createImageFile } from '../../support/imageFile.mjs';

/** Adds `count` distinct JPEG files, named photo-0, photo-1 and so on, to the stand-in library. */
export async function addPhotos({ photoLibrary }, count) {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  for (let index = 0; index < count; index += 1) {
    const assetId = `photo-${index}`;
    const file = createImageFile(Buffer.concat([jpeg, Buffer.from(assetId)]));
    photoLibrary.photos.push({ assetId, file: { ...file, readCrop: async () => jpeg } });
  }
  return photoLibrary.photos;
}
