import { parseWrittenLink } from '../link.js';
import { selectUrls } from '../linkSelection.js';
import { COIN_SCHEMES } from './payments/crypto.js';
import { readSignInLink } from './signInLinks.js';
import { findUrls } from './textLinks.js';

const MAX_INNER_CODES = 64;

// Schemes written without slashes. Any other word before a colon is taken for a label.
const OPAQUE_SCHEMES = ['data', 'intent', 'tel', 'wc', 'lpa', 'fido', 'tsdevice', ...COIN_SCHEMES];
const INNER_URI = new RegExp(
  `\\b(?:[a-z][a-z\\d+-]{1,23}://|(?:${OPAQUE_SCHEMES.join('|')}):(?=\\S))[^\\s"]*`,
  'gi',
);

// How a container may have written an inner address.
const ENCODERS = [(uri) => uri, encodeURIComponent, (uri) => uri.replace(/[:;,]/g, '\\$&')];

function redactInnerCodes(content, secretCodes) {
  // Longest first, so that an address is never cut by another one that is its prefix.
  const replacements = [...secretCodes]
    .sort((first, second) => second.uri.length - first.uri.length)
    .flatMap(({ uri, redactedText }) => ENCODERS.map((encode) => [encode(uri), encode(redactedText)]));
  const redactText = (text) =>
    replacements.reduce((result, [uri, redactedUri]) => result.split(uri).join(redactedUri), text);
  const redactField = (field) =>
    /[/:]/.test(field.value) ? { ...field, value: redactText(field.value) } : field;

  return {
    title: redactText(content.title),
    fields: [
      ...content.fields.map(redactField),
      ...secretCodes.flatMap((code) => code.fields.filter((field) => field.isSecret)),
    ],
    redactedText: redactText(content.redactedText ?? content.unfoldedText ?? content.text),
  };
}

/**
 * Returns the members of `content` that its `linkableText` changes: web links, and the effects and secrets
 * of any other address, as `readUri` reads it. A code is as risky inside a text or contact as it is alone.
 */
export function readInnerContent(content, readUri) {
  const { linkableText } = content;
  const uris = [...new Set(linkableText.match(INNER_URI))].filter((uri) => !/^https?:/i.test(uri));
  const codes = uris.slice(0, MAX_INNER_CODES).map((uri) => ({ uri, ...readUri(uri) }));

  const secretUris = new Set(codes.filter((code) => code.redactedText).map((code) => code.uri));
  const allUrls = findUrls(linkableText.replace(INNER_URI, (uri) => (secretUris.has(uri) ? ' ' : uri)));
  const urls = selectUrls(allUrls);

  const links = [...content.links];
  for (const uri of urls) {
    const link = parseWrittenLink(uri);
    const code = link ? readSignInLink(link) : { effect: 'brokenLink' };
    if (code) codes.push({ uri, ...code });
    else links.push(link);
  }
  if (urls.length < allUrls.length || uris.length > MAX_INNER_CODES) codes.push({ effect: 'tooManyLinks' });

  const secretCodes = codes.filter((code) => code.redactedText);
  return {
    ...(secretCodes.length > 0 && redactInnerCodes(content, secretCodes)),
    links,
    innerEffects: [...content.innerEffects, ...codes.map((code) => code.effect ?? 'ordinary')],
  };
}
