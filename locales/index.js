import { I18n } from 'i18n-js';

import en from './en';

const i18n = new I18n({ en });

// The default replaces placeholders one after another, so it would expand one that a scanned text contains.
i18n.interpolate = (_i18n, message, params) =>
  message.replace(
    /%\{(\w+)\}/g,
    (placeholder, name) => params[name] ?? i18n.missingPlaceholder(i18n, placeholder),
  );

/** Returns the sentence at `key`, with each `%{name}` replaced from `params`; `params.count` selects the plural. */
export function getText(key, params) {
  return i18n.t(key, params);
}
