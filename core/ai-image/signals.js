// The last five signals total 20 points, and the values below leave that much room inside each band.
// So only metadata decides the verdict: the other signals are too weak to accuse or clear a picture.
const WEIGHTS = {
  exif: 0.65,
  camera: 0.15,
  resolution: 0.08,
  noise: 0.03,
  edges: 0.03,
  color: 0.03,
  format: 0.03,
};

const NO_EVIDENCE_VALUE = 0.4;
const EXIF_VALUES = { generated: 1, altered: 0.8, alteredPhoto: 0.6, exposure: 0 };
const FORMAT_VALUES = { png: 1, webp: 1, avif: 0.5, jpeg: 0.3, heic: 0 };

/** A date or a device name alone is no evidence: screenshots and scans have them too. */
function hasCameraEvidence({ cameraName, exposureSettingCount, isScreenshot }) {
  return !isScreenshot && exposureSettingCount >= (cameraName ? 1 : 2);
}

function getExifFinding(metadata, mark) {
  const isCaptured = hasCameraEvidence(metadata);
  if (mark) return mark.kind === 'altered' && isCaptured ? 'alteredPhoto' : mark.kind;
  if (isCaptured) return 'exposure';
  if (metadata.isScreenshot) return 'screenshot';
  if (metadata.manifests.length > 0) return 'credentials';
  return metadata.hasExif ? 'inconclusive' : 'missing';
}

function scoreExif(metadata, mark) {
  const finding = getExifFinding(metadata, mark);
  return {
    value: EXIF_VALUES[finding] ?? NO_EVIDENCE_VALUE,
    finding,
    params: { generator: mark?.generator ?? null },
  };
}

function scoreCamera(metadata) {
  const { cameraName } = metadata;
  const isCaptured = hasCameraEvidence(metadata);
  if (!cameraName) return isCaptured ? { value: 0.3, finding: 'unnamed' } : { value: 1, finding: 'missing' };
  const params = { cameraName };
  return isCaptured ? { value: 0, finding: 'named', params } : { value: 0.9, finding: 'nameOnly', params };
}

function scoreResolution({ width, height }) {
  const params = { width, height };
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  const isMultipleOf = (step) => width % step === 0 && height % step === 0;
  // Many 4:3 sensor sizes divide by 64 too.
  if (Math.abs(aspectRatio - 4 / 3) < 0.002) return { value: 0, finding: 'cameraShape', params };
  if (isMultipleOf(64)) return { value: 1, finding: 'generatorSize', params };
  if (isMultipleOf(16)) return { value: 0.5, finding: 'sharedSize', params };
  return { value: 0, finding: 'otherSize', params };
}

function scorePixels(value) {
  const roundedValue = Math.round(Math.min(1, value) * 100) / 100;
  return { value: roundedValue, finding: roundedValue >= 0.5 ? 'high' : 'low' };
}

/** The 7 signals as `{ name, value, weight, finding, params }`. A `value` of 1 points to AI. */
export function computeSignals({ container, metadata, mark, pixels }) {
  const scores = {
    exif: scoreExif(metadata, mark),
    camera: scoreCamera(metadata),
    resolution: scoreResolution(container),
    noise: scorePixels(1 / (1 + pixels.noise / 2)),
    edges: scorePixels(pixels.gradient / (pixels.gradient + 7)),
    color: scorePixels(pixels.saturation / 0.8),
    format: { value: FORMAT_VALUES[container.format], finding: container.format },
  };
  return Object.entries(WEIGHTS).map(([name, weight]) => ({ name, weight, ...scores[name] }));
}
