import { joinRanges } from '../byteSource.js';
import { readManifests } from './c2pa.js';
import { readExif } from './exif.js';
import { readTextBlocks } from './text.js';
import { parseXmp } from './xmp.js';

const MAX_CAMERA_NAME_LENGTH = 40;

function filterByType(blocks, ...types) {
  return blocks.filter(({ type }) => types.includes(type));
}

function getCameraName(exifFields) {
  const [make, model] = ['Make', 'Model'].map((name) =>
    exifFields
      .find(({ key }) => key === name)
      ?.text.slice(0, MAX_CAMERA_NAME_LENGTH)
      .replace(/[^ -~]/g, '')
      .trim(),
  );
  if (!make || !model) return null;
  const [brand] = make.split(' ');
  return model.toLowerCase().includes(brand.toLowerCase()) ? model : `${make} ${model}`;
}

/**
 * Decodes the `blocks` that readContainer located. `fields` lists every EXIF text tag, XMP property,
 * PNG text and JPEG comment as `{ key, text }`, with `key` in lower case.
 */
export function readMetadata(file, blocks) {
  const [exifBlock] = filterByType(blocks, 'exif');
  const exif = exifBlock && readExif(file, exifBlock);
  const exifFields = exif?.fields ?? [];
  const textBlocks = readTextBlocks(file, filterByType(blocks, 'xmp', 'text'));
  const xmpFields = parseXmp(
    filterByType(textBlocks, 'xmp')
      .map(({ text }) => text)
      .join(''),
  );
  const fields = [...exifFields, ...xmpFields, ...filterByType(textBlocks, 'text')].map(
    ({ key = '', text }) => ({
      key: key.toLowerCase(),
      text,
    }),
  );

  return {
    fields,
    manifests: readManifests(joinRanges(file, filterByType(blocks, 'c2pa'))),
    hasExif: Boolean(exif),
    cameraName: getCameraName(exifFields),
    exposureSettingCount: exif?.exposureSettingCount ?? 0,
    isScreenshot: fields.some(({ key, text }) => key === 'usercomment' && text === 'Screenshot'),
  };
}
