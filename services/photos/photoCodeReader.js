import { scanFromURLAsync } from 'expo-camera';

import { SYMBOLOGIES, toScannedCode } from '../../utils/scannedCode';

export const photoCodeReader = {
  /** Resolves to every `{ symbology, payload }` in the image at `uri`. */
  async readCodes(uri) {
    const results = await scanFromURLAsync(uri, SYMBOLOGIES);
    return results.map(toScannedCode).filter(Boolean);
  },
};
