// Fields without a value are dropped by readPayload, so a reader can list every field that it knows.

export function createField(name, value) {
  return { name, value, isSecret: false, isMonospace: false };
}

export function createMonospaceField(name, value) {
  return { name, value, isSecret: false, isMonospace: true };
}

export function createSecretField(name, value) {
  return { name, value, isSecret: true, isMonospace: true };
}

/** A field whose value is the sentence at `payloads.values.<valueKey>` in locales/. */
export function createTranslatedField(name, valueKey) {
  return { name, valueKey, isSecret: false, isMonospace: false };
}
