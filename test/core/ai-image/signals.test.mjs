import * as fc from 'fast-check';
import sharp from 'sharp';

import { getCropRectangle } from '../../../core/ai-image/pixels.js';
import { computeSignals } from '../../../core/ai-image/signals.js';
import { createCameraExif } from '../../../dev/photos/metadata.mjs';
import { analyzeBytes, getSignal } from '../../support/imageFile.mjs';
import { createImage } from '../../support/imageFixtures.mjs';

const { IFD0: CAMERA_TAGS, IFD2: EXPOSURE_TAGS } = createCameraExif();
const NO_METADATA = { cameraName: null, exposureSettingCount: 0, manifests: [] };
const CAMERA_METADATA = { ...NO_METADATA, cameraName: 'Camera', exposureSettingCount: 4 };

function sumSignals(signals) {
  return Math.round(100 * signals.reduce((sum, { value, weight }) => sum + value * weight, 0));
}

test('the score is the weighted sum of the 7 signals', async () => {
  const { score, signals } = await analyzeBytes(createImage({ background: 'grey' }).png().toBuffer());

  expect(signals.map(({ name, value, weight }) => [name, value, weight])).toEqual([
    ['exif', 0.4, 0.65],
    ['camera', 1, 0.15],
    ['resolution', 0, 0.08],
    ['noise', 1, 0.03],
    ['edges', 0, 0.03],
    ['color', 0, 0.03],
    ['format', 1, 0.03],
  ]);
  expect(score).toBe(47);
});

test.each([
  ['no evidence', 35, 64, NO_METADATA, null],
  ['a camera name alone', 35, 64, { ...NO_METADATA, cameraName: 'Camera' }, null],
  ['a camera original', 0, 34, CAMERA_METADATA, null],
  ['a camera photo with an AI edit', 35, 64, CAMERA_METADATA, { kind: 'altered' }],
  [
    'an unnamed camera with an AI edit',
    35,
    64,
    { ...CAMERA_METADATA, cameraName: null },
    { kind: 'altered' },
  ],
  ['an AI edit of unknown origin', 65, 100, NO_METADATA, { kind: 'altered' }],
  ['a generator mark', 65, 100, CAMERA_METADATA, { kind: 'generated' }],
])('%s scores %i to %i whatever the size, format and pixels', (_name, minScore, maxScore, metadata, mark) => {
  const side = fc.constantFrom(1, 768, 1024, 1200);
  const level = fc.double({ min: 0, max: 255, noNaN: true });
  const inputs = fc.record({
    container: fc.record({ width: side, height: side, format: fc.constantFrom('jpeg', 'png', 'heic') }),
    pixels: fc.record({ noise: level, gradient: level, saturation: fc.constantFrom(0, 0.5, 1) }),
  });

  const scores = fc
    .sample(inputs, { seed: 9, numRuns: 1000 })
    .map((input) => sumSignals(computeSignals({ ...input, metadata, mark })));

  expect(Math.min(...scores)).toBeGreaterThanOrEqual(minScore);
  expect(Math.max(...scores)).toBeLessThanOrEqual(maxScore);
});

test.each([
  ['exposure settings alone', 'likelyReal', { IFD2: EXPOSURE_TAGS }],
  ['a date alone', 'uncertain', { IFD2: { DateTimeOriginal: '2026:05:01 10:00:00' } }],
  ['a device name alone', 'uncertain', { IFD0: CAMERA_TAGS }],
  [
    'exposure settings of zero',
    'uncertain',
    { IFD0: CAMERA_TAGS, IFD2: { ExposureTime: '0/1', FNumber: '0/1' } },
  ],
  [
    'a screenshot label',
    'uncertain',
    { IFD0: CAMERA_TAGS, IFD2: { ...EXPOSURE_TAGS, UserComment: 'Screenshot' } },
  ],
])('EXIF with %s is %s', async (_name, expectedVerdict, exif) => {
  const { verdict } = await analyzeBytes(createImage().withExif(exif).jpeg().toBuffer());

  expect(verdict).toBe(expectedVerdict);
});

test('the camera name does not repeat the make', async () => {
  const exif = createCameraExif({ Make: 'NIKON CORPORATION', Model: 'NIKON D70' });
  const result = await analyzeBytes(createImage().withExif(exif).jpeg().toBuffer());

  expect(getSignal(result, 'camera').params.cameraName).toBe('NIKON D70');
});

test.each([
  [512, 768, 1],
  [640, 480, 0],
  [400, 304, 0.5],
  [390, 844, 0],
])('%i × %i has a resolution value of %d', async (width, height, expectedValue) => {
  const result = await analyzeBytes(createImage({ width, height }).jpeg().toBuffer());

  expect(getSignal(result, 'resolution').value).toBe(expectedValue);
});

test('a checkerboard reads as grainy and sharp', async () => {
  const pixels = Uint8Array.from({ length: 33 * 33 }, (_, index) => (index % 2) * 255);
  const image = sharp(pixels, { raw: { width: 33, height: 33, channels: 1 } });
  const result = await analyzeBytes(image.png().toBuffer());

  expect(getSignal(result, 'noise').value).toBeLessThan(0.05);
  expect(getSignal(result, 'edges').value).toBeGreaterThan(0.95);
});

test('pure red has the highest colour value', async () => {
  const result = await analyzeBytes(createImage({ background: 'red' }).png().toBuffer());

  expect(getSignal(result, 'color').value).toBe(1);
});

test('the crop is centred and never larger than the image', () => {
  expect(getCropRectangle(1000, 100)).toEqual({ originX: 372, originY: 0, width: 256, height: 100 });
});
