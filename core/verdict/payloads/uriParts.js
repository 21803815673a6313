import { decodePercentEscapes } from '../percentEncoding.js';

/** Returns the text before and after the first `separator`; the second is '' when there is none. */
export function splitOnce(text, separator) {
  const index = text.indexOf(separator);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + separator.length)];
}

/**
 * Splits `scheme:path?query`, with or without slashes after the colon, and decodes the parts.
 * `getValue` and `getValues` take a lower-case parameter name.
 */
export function parseUri(uri) {
  const [scheme, rest] = splitOnce(uri, ':');
  const [path, query] = splitOnce(rest.replace(/^\/+/, ''), '?');

  const parameters = new Map();
  for (const pair of query.split('&').filter(Boolean)) {
    const [rawName, value] = splitOnce(pair, '=').map(decodePercentEscapes);
    const name = rawName.toLowerCase();
    if (!parameters.has(name)) parameters.set(name, []);
    parameters.get(name).push(value);
  }

  return {
    scheme: scheme.toLowerCase(),
    path: decodePercentEscapes(path),
    getValues: (name) => parameters.get(name) ?? [],
    getValue: (name) => parameters.get(name)?.[0] ?? '',
  };
}
