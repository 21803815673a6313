import { I18n } from 'i18n-js';

import en from './en';

const i18n = new I18n({ en });

/** Returns the sentence at `key`, with each `%{name}` replaced from `params`; `params.count` selects the plural. */
export function getText(key, params) {
  return i18n.t(key, params);
}
