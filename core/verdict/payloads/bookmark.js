import { parseKeyValueRecord } from './keyValueRecord.js';
import { splitOnce } from './uriParts.js';

/** Returns `{ url, title, otherText }` for a MEBKM, URLTO or URL code, else null. */
export function parseBookmark(text) {
  const [prefix, body] = splitOnce(text, ':');
  switch (prefix.toUpperCase()) {
    case 'MEBKM': {
      const { entries, getValue } = parseKeyValueRecord(body);
      const urlEntry = entries.find((entry) => entry.key === 'URL');
      const otherTexts = entries.filter((entry) => entry !== urlEntry).map((entry) => entry.text);
      return { url: getValue('URL'), title: getValue('TITLE'), otherText: otherTexts.join('\n') };
    }
    case 'URLTO': {
      const [title, url] = /^https?:/i.test(body) ? ['', body] : splitOnce(body, ':');
      return { url, title, otherText: title };
    }
    case 'URL':
    case 'URI':
      return { url: body, title: '', otherText: '' };
    default:
      return null;
  }
}
