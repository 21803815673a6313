import { joinRanges } from '../byteSource.js';
import { readManifests } from './c2pa.js';
import { readExif } from './exif.js';
import { readTextBlocks } from './text.js';
import { parseXmp } from './xmp.js';

const MAX_CAMERA_NAME_LENGTH = 40;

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
  const filterBlocks = (...types) => blocks.filter(({ type }) => types.includes(type));
  const [exifBlock] = filterBlocks('exif');
  const exif = exifBlock && readExif(file, exifBlock);
  const exifFields = exif?.fields ?? [];
  const textFields = readTextBlocks(file, filterBlocks('xmp', 'text')).flatMap((block) =>
    block.type === 'xmp' ? parseXmp(block.text) : block,
  );
  const fields = [...exifFields, ...textFields].map(({ key = '', text }) => ({
    key: key.toLowerCase(),
    text,
  }));

  return {
    fields,
    manifests: readManifests(joinRanges(file, filterBlocks('c2pa'))),
    hasExif: Boolean(exif),
    cameraName: getCameraName(exifFields),
    exposureSettingCount: exif?.exposureSettingCount ?? 0,
    isScreenshot: fields.some(({ key, text }) => key === 'usercomment' && text === 'Screenshot'),
  };
}
