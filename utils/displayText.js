// Controls other than tab and line breaks, format characters (zero-width, bidi) and blank fillers.
const INVISIBLE_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cf}\p{Zl}\p{Zp}\u115F\u1160\u2800\u3164\uFFA0]/gu;

/** Replaces each invisible or direction-changing character with its code point, such as ‹U+202E›. */
export function escapeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTER, (character) => {
    const codePoint = character.codePointAt(0).toString(16).toUpperCase();
    return `‹U+${codePoint.padStart(4, '0')}›`;
  });
}

/** Keeps the end of `text`, which in a host name is the part that says who owns it. */
export function truncateStart(text, maxLength) {
  return text.length > maxLength ? `…${text.slice(1 - maxLength)}` : text;
}
