import { deflateSync } from 'node:zlib';
import { jest } from '@jest/globals';
import { analyzeImage, UnreadableImageError } from '@wary/core/ai-image';
import * as fc from 'fast-check';

import { readTextBlocks } from '../../../core/ai-image/metadata/text.js';
import { drawLandscape } from '../../../dev/photos/drawLandscape.mjs';
import {
  addPngChunk,
  createCameraExif,
  createSourceTypeXmp,
  DIFFUSION_PARAMETERS,
} from '../../../dev/photos/metadata.mjs';
import { analyzeBytes, createImageFile, getSignal } from '../../support/imageFile.mjs';
import { createImage, encodeWithManifests } from '../../support/imageFixtures.mjs';

const FORMATS = ['jpeg', 'png', 'webp', 'avif'];

function createPhoto() {
  return drawLandscape({ scene: 'alps', width: 300, height: 200 }).withExif(createCameraExif());
}

test.each(FORMATS)('reads the format, size and camera of a %s file', async (format) => {
  const result = await analyzeBytes(createPhoto().toFormat(format).toBuffer());

  expect(getSignal(result, 'format').finding).toBe(format);
  expect(getSignal(result, 'resolution').params).toEqual({ width: 300, height: 200 });
  expect(getSignal(result, 'camera').params).toEqual({ cameraName: 'Apple iPhone 15' });
});

test('tells HEIC from AVIF by its brand', async () => {
  const bytes = await createPhoto().avif().toBuffer();
  const { readCrop } = createImageFile(Buffer.from(bytes));
  bytes.write('heic', 8);

  const result = await analyzeImage({ ...createImageFile(bytes), readCrop });

  expect([result.verdict, getSignal(result, 'format').finding]).toEqual(['likelyReal', 'heic']);
});

test.each([true, false])('reads the size of a simple WebP file with lossless=%s', async (lossless) => {
  const result = await analyzeBytes(createImage({ width: 51, height: 37 }).webp({ lossless }).toBuffer());

  expect(getSignal(result, 'resolution').params).toEqual({ width: 51, height: 37 });
});

test('a one-pixel image is Uncertain', async () => {
  const { verdict } = await analyzeBytes(createImage({ width: 1, height: 1 }).png().toBuffer());

  expect(verdict).toBe('uncertain');
});

test.each([
  ['a video', Buffer.alloc(200_000, 'ff41ff00', 'hex')],
  ['padding', Buffer.alloc(200_000)],
])('a JPEG followed by %s is not truncated', async (_name, trailer) => {
  const bytes = Buffer.concat([await createPhoto().jpeg().toBuffer(), trailer]);

  expect((await analyzeBytes(bytes)).verdict).toBe('likelyReal');
});

test('finds a mark after 27 MB of PNG pixels in a few small reads', async () => {
  const png = await createImage({ width: 3000, height: 3000 }).png({ compressionLevel: 0 }).toBuffer();
  const file = createImageFile(addPngChunk(png, 'tEXt', `parameters\0${DIFFUSION_PARAMETERS}`));
  const readBytes = jest.spyOn(file, 'readBytes');

  expect((await analyzeImage(file)).verdict).toBe('likelyAi');
  expect(readBytes.mock.calls.length).toBeLessThan(50);
  expect(readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(10_000);
});

test('a C2PA store of many assertions takes a bounded number of reads', async () => {
  const labels = Array.from({ length: 60 }, (_, index) => `c2pa.ingredient__${index}`);
  const manifest = { assertions: Object.fromEntries(labels.map((label) => [label, {}])) };
  const file = createImageFile(await encodeWithManifests(createImage(), 'png', Array(20).fill(manifest)));
  const readBytes = jest.spyOn(file, 'readBytes');

  await analyzeImage(file);

  expect(readBytes.mock.calls.length).toBeLessThan(700);
});

test('compressed text is cut at 64 KB', () => {
  const bytes = deflateSync(Buffer.alloc(50_000_000, 'a'));
  const [block] = readTextBlocks(createImageFile(bytes), [
    { offset: 0, length: bytes.length, isCompressed: true },
  ]);

  expect(block.text).toHaveLength(65_536);
});

describe('rejects', () => {
  test.each([
    ['an empty file', 'empty', ''],
    ['a web page', 'unsupported', '<!doctype html><title>404</title>'],
    ['a video', 'unsupported', '\0\0\0\x18ftypmp42'],
    ['a signature alone', 'damaged', '\xff\xd8\xff'],
  ])('%s as %s', async (_name, reason, content) => {
    await expect(analyzeBytes(Buffer.from(content, 'latin1'))).rejects.toMatchObject({ reason });
  });

  test.each(FORMATS.flatMap((format) => [0.1, 0.5, 0.9].map((fraction) => [format, fraction])))(
    'a %s file cut to %d of its length as damaged',
    async (format, fraction) => {
      const bytes = await createPhoto().toFormat(format).toBuffer();

      await expect(analyzeBytes(bytes.subarray(0, bytes.length * fraction))).rejects.toMatchObject({
        reason: 'damaged',
      });
    },
  );

  test('more than 100 megapixels as too large', async () => {
    const bytes = await createImage().png().toBuffer();
    bytes.writeUInt32BE(10_001, 16);
    bytes.writeUInt32BE(10_000, 20);

    await expect(analyzeBytes(bytes)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('more than 200 MB as too large', async () => {
    const file = { ...createImageFile(await createImage().jpeg().toBuffer()), size: 200_000_001 };

    await expect(analyzeImage(file)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('corrupt pixel data as undecodable', async () => {
    const bytes = await createPhoto().png().toBuffer();
    bytes.write('corrupt', bytes.indexOf('IDAT') + 4);

    await expect(analyzeBytes(bytes)).rejects.toMatchObject({ reason: 'undecodable' });
  });
});

test.each(FORMATS)(
  'a %s file with overwritten bytes gives a score or an UnreadableImageError',
  async (format) => {
    const image = createImage().withExif(createCameraExif()).withXmp(createSourceTypeXmp('digitalCapture'));
    const manifest = {
      claim: { claim_generator_info: [{ name: 'Editor' }] },
      actions: [{ action: 'c2pa.opened' }],
    };
    const original = await encodeWithManifests(image, format, [manifest]);
    const crop = await createImage({ width: 8, height: 8 }).jpeg().toBuffer();
    // Negative offsets count from the end; the middle of the file is a blank thumbnail.
    const edits = fc.array(fc.tuple(fc.integer({ min: -1500, max: 1500 }), fc.nat(255)), {
      minLength: 5,
      maxLength: 30,
    });

    await fc.assert(
      fc.asyncProperty(edits, async (byteEdits) => {
        const bytes = Buffer.from(original);
        for (const [offset, value] of byteEdits) bytes[(offset + bytes.length) % bytes.length] = value;
        await analyzeImage({ ...createImageFile(bytes), readCrop: async () => crop }).then(
          ({ score }) => expect(score).toBeLessThanOrEqual(100),
          (error) => expect(error).toBeInstanceOf(UnreadableImageError),
        );
      }),
      { seed: 9, numRuns: 200 },
    );
  },
);
