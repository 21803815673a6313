import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

/** An optional setting. An empty value, as an env file template leaves it, counts as unset. */
function createOptionalSetting(schema) {
  return z.preprocess((value) => value?.trim() || undefined, schema.optional());
}

/** A secret that `parseText` converts. A failure reports `message`, never the value. */
function createSecretSetting(parseText, message) {
  return createOptionalSetting(
    z.string().transform((text, context) => {
      try {
        return parseText(text);
      } catch {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      }
    }),
  );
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
  APPLE_APP_ID: createOptionalSetting(z.coerce.number().int().positive()),
  APPLE_ISSUER_ID: createOptionalSetting(z.string()),
  APPLE_KEY_ID: createOptionalSetting(z.string()),
  APPLE_PRIVATE_KEY: createSecretSetting(
    (pem) => parsePrivateKey(pem, 'ec'),
    'Expected the contents of an In-App Purchase key file (.p8)',
  ),
  GOOGLE_SERVICE_ACCOUNT_KEY: createSecretSetting(
    parseServiceAccountKey,
    'Expected the contents of a service account key file (.json)',
  ),
};
