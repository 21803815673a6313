import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

/** An optional secret that `parseText` converts. A failure reports `message`, never the value. */
function createSecretSetting(parseText, message) {
  function parseSecret(text, context) {
    try {
      return parseText(text);
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  }
  return z.string().transform(parseSecret).optional();
}

function parsePrivateKey(pem, keyType) {
  // Single-line environment variables carry line breaks as "\n".
  const privateKey = createPrivateKey(pem.replaceAll('\\n', '\n'));
  if (privateKey.asymmetricKeyType !== keyType) throw new Error(`Expected a key of type ${keyType}`);
  return privateKey;
}

function parseServiceAccountKey(json) {
  const { client_email: email, private_key: pem } = JSON.parse(json);
  return { email: z.string().parse(email), privateKey: parsePrivateKey(pem, 'rsa') };
}

export const entitlementSettingsShape = {
  APPLE_APP_ID: z.coerce.number().int().positive().optional(),
  APPLE_ISSUER_ID: z.string().trim().optional(),
  APPLE_KEY_ID: z.string().trim().optional(),
  APPLE_PRIVATE_KEY: createSecretSetting(
    (pem) => parsePrivateKey(pem, 'ec'),
    'Expected the contents of an In-App Purchase key file (.p8)',
  ),
  GOOGLE_SERVICE_ACCOUNT_KEY: createSecretSetting(
    parseServiceAccountKey,
    'Expected the contents of a service account key file (.json)',
  ),
};
