import { deflateSync } from 'node:zlib';

import {
  addPngChunk,
  createCameraExif,
  createSourceTypeXmp,
  createXmp,
  DIFFUSION_PARAMETERS,
  SOURCE_TYPE_PREFIX,
} from '../../../dev/photos/metadata.mjs';
import { analyzeBytes, getSignal } from '../../support/imageFile.mjs';
import { addJpegSegment, createImage } from '../../support/imageFixtures.mjs';

const AI_SOURCE_TYPE = `${SOURCE_TYPE_PREFIX}trainedAlgorithmicMedia`;
const JOB_ID = 'Job ID: 00000000-1111-2222-3333-444444444444';
const CAPTION = 'Midjourney, DALL-E and Stable Diffusion at the OpenAI stand';

const createAigcLabel = (label) => JSON.stringify({ Label: label, ContentProducer: '0011', ProduceID: '7' });
const analyzeXmp = (parts) => analyzeBytes(createImage().withXmp(createXmp(parts)).jpeg().toBuffer());
const analyzeExif = (exif) => analyzeBytes(createImage().withExif(exif).jpeg().toBuffer());

async function analyzePngChunk(type, payload) {
  return analyzeBytes(addPngChunk(await createImage().png().toBuffer(), type, payload));
}

describe('a generator mark is Likely AI', () => {
  test.each(['jpeg', 'png', 'webp', 'avif'])('in the XMP of a %s file', async (format) => {
    const image = createImage().withXmp(createSourceTypeXmp('trainedAlgorithmicMedia'));

    expect((await analyzeBytes(image.toFormat(format).toBuffer())).verdict).toBe('likelyAi');
  });

  test.each([
    ['an element', { elements: `<ext:DigitalSourceType>\n${AI_SOURCE_TYPE}\n</ext:DigitalSourceType>` }],
    ['a resource', { elements: `<ext:DigitalSourceType rdf:resource='${AI_SOURCE_TYPE}'/>` }],
    ['a bare term', { attributes: 'ext:DigitalSourceType="trainedAlgorithmicMedia"' }],
    ['the creator tool', { attributes: 'xmp:CreatorTool="Draw Things"' }],
    ['the credit', { attributes: 'photoshop:Credit="Made with Google AI"' }],
    ['an AIGC label', { attributes: `TC260:AIGC="${createAigcLabel('1').replaceAll('"', '&quot;')}"` }],
  ])('in XMP as %s', async (_name, parts) => {
    expect((await analyzeXmp(parts)).verdict).toBe('likelyAi');
  });

  test.each([
    ['parameters', DIFFUSION_PARAMETERS],
    ['prompt', '{"3": {"inputs": {"seed": 5}, "class_type": "KSampler"}}'],
    ['Comment', '{"prompt": "hills", "steps": 28, "seed": 5}'],
    ['Description', `hills --ar 4:3 ${JOB_ID}`],
    ['Software', 'NovelAI'],
    ['invokeai_metadata', '{}'],
    ['fooocus_scheme', 'fooocus'],
    ['num_inference_steps', '25'],
    ['AIGC', createAigcLabel('1')],
  ])('in the PNG text %s, after the pixel data', async (key, text) => {
    expect((await analyzePngChunk('tEXt', `${key}\0${text}`)).verdict).toBe('likelyAi');
  });

  test.each([
    ['zTXt', 'parameters\0\0', deflateSync(DIFFUSION_PARAMETERS)],
    ['iTXt', 'parameters\0\x01\0en\0\0', deflateSync(DIFFUSION_PARAMETERS)],
    ['iTXt', 'parameters\0\0\0\0\0', Buffer.from(`丘 ${DIFFUSION_PARAMETERS}`)],
  ])('in a PNG %s chunk with header %j', async (type, header, body) => {
    const result = await analyzePngChunk(type, Buffer.concat([Buffer.from(header), body]));

    expect(result.verdict).toBe('likelyAi');
  });

  test.each([
    ['UserComment', { IFD2: { UserComment: DIFFUSION_PARAMETERS } }],
    ['Software', { IFD0: { Software: 'Adobe Firefly' } }],
    ['Make', { IFD0: { Make: 'Ideogram AI' } }],
    ['ImageDescription', { IFD0: { ImageDescription: `Signature: ${'Ab3+'.repeat(40)}` } }],
  ])('in the EXIF tag %s', async (_name, exif) => {
    expect((await analyzeExif(exif)).verdict).toBe('likelyAi');
  });

  test('in a UTF-16 EXIF comment', async () => {
    const comment = Buffer.from(DIFFUSION_PARAMETERS, 'utf16le').swap16();
    const placeholder = 'x'.repeat(comment.length);
    const bytes = await createImage()
      .withExif({ IFD2: { UserComment: placeholder } })
      .jpeg()
      .toBuffer();
    bytes.write('UNICODE', bytes.indexOf('ASCII'));
    comment.copy(bytes, bytes.indexOf(placeholder));

    expect((await analyzeBytes(bytes)).verdict).toBe('likelyAi');
  });

  test('in a JPEG comment', async () => {
    const bytes = addJpegSegment(await createImage().jpeg().toBuffer(), 0xfe, DIFFUSION_PARAMETERS);

    expect((await analyzeBytes(bytes)).verdict).toBe('likelyAi');
  });

  test('beside copied camera tags', async () => {
    expect((await analyzeExif(createCameraExif({ Software: 'Midjourney' }))).verdict).toBe('likelyAi');
  });
});

describe('a camera photo with an AI edit is Uncertain', () => {
  const createPhoto = () => createImage().withExif(createCameraExif()).jpeg();

  test('by its IPTC source type', async () => {
    const xmp = createSourceTypeXmp('compositeWithTrainedAlgorithmicMedia');
    const result = await analyzeBytes(createPhoto().withXmp(xmp).toBuffer());

    expect([result.verdict, getSignal(result, 'exif').finding]).toEqual(['uncertain', 'alteredPhoto']);
  });

  test('by a record after the end of the JPEG', async () => {
    const trailer = Buffer.from('PhotoEditor_Re_Edit_Data{"genAIType":1}SEFT');
    const result = await analyzeBytes(Buffer.concat([await createPhoto().toBuffer(), trailer]));

    expect([result.verdict, getSignal(result, 'exif').finding]).toEqual(['uncertain', 'alteredPhoto']);
  });
});

describe('is not a mark', () => {
  test.each([
    { ImageDescription: CAPTION },
    { ImageDescription: `Steps: 135, Rome. ${JOB_ID}` },
    { Artist: 'Dall E. Midjourney', Copyright: 'OpenAI' },
    { Make: 'Hawkeye', Model: 'Firefly 8S', Software: 'Firefly 1.2' },
    { Software: 'gemini-user 8.0.0 release-keys' },
    { Software: 'Imagen 24.3' },
  ])('the EXIF tags %j', async (tags) => {
    expect((await analyzeExif(createCameraExif(tags))).verdict).toBe('likelyReal');
  });

  test.each([
    ['a caption', 'description', CAPTION],
    ['a keyword', 'subject', 'trainedAlgorithmicMedia'],
    ['a caption that quotes the property', 'description', ` ext:DigitalSourceType="${AI_SOURCE_TYPE}"`],
  ])('%s in XMP', async (_name, property, text) => {
    const elements = `<dc:${property}><rdf:Bag><rdf:li>${text}</rdf:li></rdf:Bag></dc:${property}>`;

    expect((await analyzeXmp({ elements })).verdict).toBe('uncertain');
  });

  test.each(['digitalCapture', 'computationalCapture', 'algorithmicallyEnhanced', 'algorithmicMedia'])(
    'the source type %s',
    async (term) => {
      const attributes = `ext:DigitalSourceType="${SOURCE_TYPE_PREFIX}${term}"`;

      expect((await analyzeXmp({ attributes })).verdict).toBe('uncertain');
    },
  );

  test.each([
    ['parameters', 'exposure=2, gain=4'],
    ['prompt', 'Photo challenge: something blue'],
    ['prompt', '{"1": {"class_type": "LoadImage"}, "2": {"class_type": "ImageScale"}}'],
    ['Description', CAPTION],
    ['AIGC', createAigcLabel('3')],
  ])('the PNG text %s: %s', async (key, text) => {
    expect((await analyzePngChunk('tEXt', `${key}\0${text}`)).verdict).toBe('uncertain');
  });
});
