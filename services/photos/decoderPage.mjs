const SYMBOLOGY_BY_FORMAT = { QRCode: 'qr', EAN13: 'ean13', EAN8: 'ean8', UPCA: 'upc_a', UPCE: 'upc_e' };

// The page can load nothing and connect nowhere. Compiling WebAssembly counts as eval.
const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval'";

/**
 * Returns a self-contained page that decodes one JPEG or PNG and posts `{ codes }` or `{ error }` as JSON.
 * `readerScript` is zxing-wasm's IIFE reader, and `wasmBase64` its WebAssembly module.
 */
export function buildDecoderPage({ readerScript, wasmBase64, imageBase64 }) {
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<script>${readerScript}</script>
<script>
  const symbologyByFormat = ${JSON.stringify(SYMBOLOGY_BY_FORMAT)};
  const decodeBase64 = (base64) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

  async function readCodes() {
    ZXingWASM.prepareZXingModule({ overrides: { wasmBinary: decodeBase64('${wasmBase64}').buffer } });
    const options = { formats: Object.keys(symbologyByFormat), textMode: 'Plain' };
    const results = await ZXingWASM.readBarcodes(decodeBase64('${imageBase64}'), options);
    const failure = results.find((result) => result.error);
    if (failure) throw new Error(failure.error);
    return results
      .map((result) => ({
        symbology: symbologyByFormat[result.format] ?? symbologyByFormat[result.symbology],
        payload: result.text,
      }))
      .filter((code) => code.symbology);
  }

  readCodes()
    .then((codes) => ({ codes }), (error) => ({ error: String(error) }))
    .then((reply) => window.ReactNativeWebView.postMessage(JSON.stringify(reply)));
</script>`;
}
