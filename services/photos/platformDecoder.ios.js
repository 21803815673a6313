import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { WebView } from 'react-native-webview';

import { createPhotoDecoder } from './photoDecoder';

const MAX_IMAGE_SIDE = 3000;
const JPEG_QUALITY = 0.9;

async function loadDecoderAssets() {
  const [scriptAsset, wasmAsset] = await Asset.loadAsync([
    require('../../assets/generated/zxingReader.txt'),
    require('zxing-wasm/reader/zxing_reader.wasm'),
  ]);
  return {
    readerScript: await new File(scriptAsset.localUri).text(),
    wasmBase64: await new File(wasmAsset.localUri).base64(),
  };
}

/** Converts the photo to a JPEG of bounded size: ZXing cannot read HEIC, and a WebView has little memory. */
async function readImageBase64(uri) {
  const context = ImageManipulator.manipulate(uri);
  const originalImage = await context.renderAsync();
  const scale = MAX_IMAGE_SIDE / Math.max(originalImage.width, originalImage.height);
  if (scale < 1) context.resize({ width: Math.round(originalImage.width * scale) });
  const image = await context.renderAsync();

  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  new File(savedImage.uri).delete();
  for (const sharedObject of [image, originalImage, context]) sharedObject.release();
  return savedImage.base64;
}

/** On iOS, expo-camera finds only QR codes in a photo. */
export function createPlatformDecoder() {
  return createPhotoDecoder({ WebView, loadDecoderAssets, readImageBase64 });
}
