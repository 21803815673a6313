import pLimit from 'p-limit';
import { createStore } from 'zustand';

import { buildDecoderPage } from './decoderPage.mjs';

const TIMEOUT_MS = 20_000;

/**
 * Decodes photos with zxing-wasm in a WebView, because Hermes has no WebAssembly.
 * PhotoDecoderHost mounts `WebView` for the `job` in `store`.
 */
export function createPhotoDecoder({ WebView, loadDecoderAssets, readImageBase64 }) {
  const store = createStore(() => ({ job: null }));
  const runExclusively = pLimit(1);
  let jobCount = 0;

  async function runPage(html) {
    let timer;
    try {
      return await new Promise((resolve, reject) => {
        const handleCrash = () => reject(new Error('The decoder page failed to load or was terminated'));
        timer = setTimeout(
          () => reject(new Error(`The decoder timed out after ${TIMEOUT_MS} ms`)),
          TIMEOUT_MS,
        );
        jobCount += 1;
        store.setState({ job: { id: jobCount, html, handleMessage: resolve, handleCrash } });
      });
    } finally {
      clearTimeout(timer);
      store.setState({ job: null });
    }
  }

  /** Resolves to every `{ symbology, payload }` in the image at `uri`. */
  async function readCodes(uri) {
    const [assets, imageBase64] = await Promise.all([loadDecoderAssets(), readImageBase64(uri)]);
    const html = buildDecoderPage({ ...assets, imageBase64 });
    const { codes, error } = JSON.parse(await runExclusively(() => runPage(html)));
    if (error) throw new Error(error);
    return codes;
  }

  return { WebView, store, readCodes };
}

/** Returns a photoCodeReader that adds what `photoDecoder` finds to the QR codes of the system's `qrReader`. */
export function combineCodeReaders(qrReader, photoDecoder) {
  async function readCodes(uri) {
    const qrCodes = await qrReader.readCodes(uri);
    if (qrCodes.length === 0) return photoDecoder.readCodes(uri);

    // Lockdown Mode disables WebAssembly, and QR codes must still be read there.
    const decodedCodes = await photoDecoder.readCodes(uri).catch(() => []);
    return [...qrCodes, ...decodedCodes.filter(({ symbology }) => symbology !== 'qr')];
  }

  return { readCodes };
}
