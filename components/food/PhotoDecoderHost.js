export function PhotoDecoderHost() {
  return null;
}
