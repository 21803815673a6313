const ESCAPE_RUN = /(?:%[0-9a-f]{2})+/gi;
const ASCII_ESCAPE_RUN = /(?:%[0-7][0-9a-f])+/gi;

/** Like decodeURIComponent, but leaves malformed escapes as they are instead of throwing. */
export function decodePercentEscapes(text) {
  return text.replace(ESCAPE_RUN, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes.replace(ASCII_ESCAPE_RUN, (asciiEscapes) => decodeURIComponent(asciiEscapes));
    }
  });
}
