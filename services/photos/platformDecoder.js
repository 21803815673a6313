/** Android needs no second decoder: expo-camera reads barcodes from photos there. See platformDecoder.ios.js. */
export function createPlatformDecoder() {
  return null;
}
