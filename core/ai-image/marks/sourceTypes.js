// IPTC digital source types. algorithmicMedia, algorithmicallyEnhanced and computationalCapture are
// absent on purpose: they describe renders, denoising and ordinary phone photos.
const MARK_KINDS = new Map([
  ['trainedalgorithmicmedia', 'generated'],
  ['compositewithtrainedalgorithmicmedia', 'altered'],
  ['compositedwithtrainedalgorithmicmedia', 'altered'],
  ['compositesynthetic', 'altered'],
]);

/** `sourceType` is an IPTC term or its URI. Returns a mark kind, or undefined. */
export function getSourceTypeKind(sourceType) {
  return MARK_KINDS.get(sourceType.slice(sourceType.lastIndexOf('/') + 1).toLowerCase());
}
