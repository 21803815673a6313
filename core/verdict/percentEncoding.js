const CONTINUATION = '%[89ab][0-9a-f]';

// Exactly the well-formed UTF-8 sequences (RFC 3629), so that decodeURIComponent cannot throw.
const UTF8_SEQUENCES = [
  '%[0-7][0-9a-f]',
  `%(?:c[2-9a-f]|d[0-9a-f])${CONTINUATION}`,
  `%(?:e0%[ab][0-9a-f]|ed%[89][0-9a-f]|e[1-9a-cef]${CONTINUATION})${CONTINUATION}`,
  `%(?:f0%[9ab][0-9a-f]|f4%8[0-9a-f]|f[1-3]${CONTINUATION})${CONTINUATION}${CONTINUATION}`,
];
const ESCAPE_RUN = new RegExp(`(?=%)(?:${UTF8_SEQUENCES.join('|')})+`, 'gi');

/** Like decodeURIComponent, but leaves malformed escapes as they are instead of throwing. */
export function decodePercentEscapes(text) {
  return text.includes('%') ? text.replace(ESCAPE_RUN, (escapes) => decodeURIComponent(escapes)) : text;
}
