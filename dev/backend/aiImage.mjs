import express from 'express';

import { drawLandscape } from '../photos/drawLandscape.mjs';
import {
  addPngChunk,
  createCameraExif,
  createSourceTypeXmp,
  DIFFUSION_PARAMETERS,
} from '../photos/metadata.mjs';

const CAMERA_SIZE = { width: 1200, height: 900 };
const GENERATOR_SIZE = { width: 1024, height: 1024 };
const SCREEN_SIZE = { width: 585, height: 1266 };

const GENERATED_XMP = createSourceTypeXmp('trainedAlgorithmicMedia');
const EDITED_XMP = createSourceTypeXmp('compositeWithTrainedAlgorithmicMedia');

const encodeCameraJpeg = (image) => image.withExif(createCameraExif()).jpeg().toBuffer();

const PHOTO_KINDS = {
  camera: { extension: 'jpg', ...CAMERA_SIZE, encodeImage: encodeCameraJpeg },
  'cloud-only': { extension: 'jpg', ...CAMERA_SIZE, encodeImage: encodeCameraJpeg },
  'ai-edited': {
    extension: 'jpg',
    ...CAMERA_SIZE,
    encodeImage: (image) => encodeCameraJpeg(image.withXmp(EDITED_XMP)),
  },
  truncated: {
    extension: 'jpg',
    ...CAMERA_SIZE,
    encodeImage: async (image) => (await encodeCameraJpeg(image)).subarray(0, 5000),
  },
  resaved: { extension: 'jpg', ...CAMERA_SIZE, encodeImage: (image) => image.jpeg().toBuffer() },
  screenshot: {
    extension: 'png',
    ...SCREEN_SIZE,
    encodeImage: (image) =>
      image
        .withExif({ IFD2: { UserComment: 'Screenshot' } })
        .png()
        .toBuffer(),
  },
  'ai-labelled': {
    extension: 'webp',
    ...GENERATOR_SIZE,
    encodeImage: (image) => image.withXmp(GENERATED_XMP).webp().toBuffer(),
  },
  diffusion: {
    extension: 'png',
    ...GENERATOR_SIZE,
    encodeImage: async (image) =>
      addPngChunk(await image.png().toBuffer(), 'tEXt', `parameters\0${DIFFUSION_PARAMETERS}`),
  },
};

const SAMPLE_PHOTOS = [
  ['neon', 'diffusion'],
  ['alps', 'camera'],
  ['dunes', 'resaved'],
  ['forest', 'camera'],
  ['aurora', 'ai-labelled'],
  ['meadow', 'cloud-only'],
  ['dawn', 'screenshot'],
  ['sunset', 'camera'],
  ['alps', 'truncated'],
  ['meadow', 'ai-edited'],
  ['sunset', 'ai-labelled'],
  ['dawn', 'camera'],
].map(([scene, kind], index) => ({
  ...PHOTO_KINDS[kind],
  scene,
  phase: index + 1,
  fileName: `${scene}-${kind}.${PHOTO_KINDS[kind].extension}`,
  isCloudOnly: kind === 'cloud-only',
}));

/** Serves the web build's photo library: GET /photos lists it and GET /photos/:fileName is one file. */
export async function startSamplePhotos() {
  const router = express.Router();
  router.get('/photos', (_request, response) => {
    response.json(SAMPLE_PHOTOS.map(({ fileName, isCloudOnly }) => ({ fileName, isCloudOnly })));
  });
  for (const photo of SAMPLE_PHOTOS) {
    let bytesPromise;
    router.get(`/photos/${photo.fileName}`, async (_request, response) => {
      bytesPromise ??= photo.encodeImage(drawLandscape(photo));
      response.type(photo.extension).send(await bytesPromise);
    });
  }
  return { router };
}
