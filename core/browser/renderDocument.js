import { serializeStartTag } from './page/elements.js';
import { getOrigin } from './hops.js';

/** What the page posts to the app when a script adds a password field. */
export const PASSWORD_FIELD_MESSAGE = 'password-field';

const BASE_POLICY = "default-src 'none'; form-action 'none'; base-uri 'none'";
const STRICT_POLICY = `${BASE_POLICY}; img-src data:; style-src 'unsafe-inline' data:`;

// Runs before the page's own scripts. It is a string because Hermes keeps no function source.
const GUARD_SCRIPT = `(() => {
  const bridge = window.ReactNativeWebView;
  const postMessage = bridge.postMessage.bind(bridge);
  const selector = 'input[type=password i], input[autocomplete*="-password" i]';
  const watchRoot = (root) => {
    new MutationObserver(() => {
      if (root.querySelector(selector)) postMessage('${PASSWORD_FIELD_MESSAGE}');
    }).observe(root, { subtree: true, childList: true, attributeFilter: ['type', 'autocomplete'] });
    return root;
  };
  watchRoot(document);
  const { attachShadow } = Element.prototype;
  Element.prototype.attachShadow = function (options) {
    return watchRoot(attachShadow.call(this, options));
  };
  window.alert = window.confirm = window.prompt = () => null;
})();`;

/** Names hosts rather than schemes, so that a script cannot reach an intranet name or a private address. */
function buildScriptPolicy({ link, resourceTable }) {
  const siteSources = link.isIp ? [] : [`https://${link.domain}`, `https://*.${link.domain}`];
  const sources = [...new Set([getOrigin(link), ...siteSources, ...resourceTable.origins])].join(' ');
  return [
    BASE_POLICY,
    `img-src data: blob: ${sources}`,
    `style-src 'unsafe-inline' data: ${sources}`,
    `script-src 'unsafe-inline' 'unsafe-eval' ${sources}`,
    `connect-src ${sources}`,
    "worker-src 'none'",
  ].join('; ');
}

/** The whole document for the page view: the content policy first, then the page with its resources inlined. */
export function renderDocument(page, { isJavaScriptOn }) {
  const policy = isJavaScriptOn ? buildScriptPolicy(page) : STRICT_POLICY;
  return [
    '<!doctype html><meta charset="utf-8">',
    serializeStartTag('meta', { 'http-equiv': 'Content-Security-Policy', content: policy }),
    '<meta http-equiv="x-dns-prefetch-control" content="off">',
    '<meta name="referrer" content="no-referrer">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    '<style>img { max-width: 100%; object-fit: contain }</style>',
    isJavaScriptOn ? `<script>${GUARD_SCRIPT}</script>` : '',
    page.resourceTable.inlineResources(isJavaScriptOn ? page.scriptedMarkup : page.sanitizedMarkup),
  ].join('');
}
