import * as Crypto from 'expo-crypto';

export const crypto = {
  createUuid: () => Crypto.randomUUID(),
  /** Resolves to the lower-case hex digest of the UTF-8 bytes of `text`. */
  computeSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
};
