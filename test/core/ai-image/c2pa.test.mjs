import { createCameraExif, SOURCE_TYPE_PREFIX } from '../../../dev/photos/metadata.mjs';
import { analyzeBytes, getSignal } from '../../support/imageFile.mjs';
import { createImage, encodeWithManifests } from '../../support/imageFixtures.mjs';

const createAction = (action, term) => ({ action, digitalSourceType: `${SOURCE_TYPE_PREFIX}${term}` });

const GENERATOR_MANIFEST = { actions: [createAction('c2pa.created', 'trainedAlgorithmicMedia')] };

function createEditorManifest(relationship, title = 'photo.jpg') {
  return {
    claim: { claim_generator: 'Adobe_Photoshop/26.0', 'dc:title': title },
    actions: [{ action: 'c2pa.opened' }],
    assertions: { 'c2pa.ingredient': { relationship, 'dc:title': title } },
  };
}

function analyzeManifests(manifests, format = 'jpeg') {
  return analyzeBytes(encodeWithManifests(createImage(), format, manifests));
}

function analyzeSignedPhoto(manifests) {
  return analyzeBytes(encodeWithManifests(createImage().withExif(createCameraExif()), 'jpeg', manifests));
}

test.each(['jpeg', 'png', 'webp', 'avif'])('an AI source type in a %s file is Likely AI', async (format) => {
  expect((await analyzeManifests([GENERATOR_MANIFEST], format)).verdict).toBe('likelyAi');
});

test('a source type in an assertion of its own is Likely AI', async () => {
  const assertions = { 'c2pa.digital-source-type': { value: 'trainedAlgorithmicMedia' } };

  expect((await analyzeManifests([{ assertions }])).verdict).toBe('likelyAi');
});

test.each([
  ['Microsoft Image Creator', { claim: { claim_generator: 'Microsoft_Responsible_AI/1.0' } }],
  ['ChatGPT', { claim: { claim_generator_info: { name: 'ChatGPT' } } }],
  ['Adobe Firefly', { claim: { claim_generator_info: [{ name: 'Adobe_Firefly' }] } }],
  ['DALL·E', { actions: [{ action: 'c2pa.created', softwareAgent: 'DALL·E' }] }],
  ['FLUX', { actions: [{ action: 'c2pa.created', softwareAgent: { name: 'Flux.1' } }] }],
])('%s is recognized by name alone', async (generator, manifest) => {
  const result = await analyzeManifests([manifest]);

  expect(getSignal(result, 'exif')).toMatchObject({ finding: 'generated', params: { generator } });
});

test('a generated image stays generated after an editor signs it', async () => {
  const result = await analyzeManifests([GENERATOR_MANIFEST, createEditorManifest('parentOf')]);

  expect(getSignal(result, 'exif').finding).toBe('generated');
});

test.each([
  ['a generated component', [GENERATOR_MANIFEST, createEditorManifest('componentOf')]],
  ['an AI edit action', [{ actions: [createAction('c2pa.edited', 'trainedAlgorithmicMedia')] }]],
])('a camera photo with %s is Uncertain', async (_name, manifests) => {
  expect((await analyzeSignedPhoto(manifests)).verdict).toBe('uncertain');
});

test.each([
  ['its camera', { actions: [createAction('c2pa.created', 'digitalCapture')] }],
  ['an editor', createEditorManifest('parentOf')],
  ['an editor, with a generator in its file name', createEditorManifest('parentOf', 'OpenAI office.jpg')],
])('a photo signed by %s is Likely real', async (_name, manifest) => {
  expect((await analyzeSignedPhoto([manifest])).verdict).toBe('likelyReal');
});

test('a manifest alone is Uncertain', async () => {
  const result = await analyzeManifests([createEditorManifest('parentOf')]);

  expect([result.verdict, getSignal(result, 'exif').finding]).toEqual(['uncertain', 'credentials']);
});
