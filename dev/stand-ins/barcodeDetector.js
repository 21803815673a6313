import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';

/** Gives expo-camera a decoder that loads its WebAssembly from this bundle instead of a CDN. */
export function installBarcodeDetector() {
  const wasmUri = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri;
  prepareZXingModule({ overrides: { locateFile: () => wasmUri } });
  globalThis.BarcodeDetector = BarcodeDetector;
}
