import { createPageReader } from '@wary/core/browser/page';
import { parseLink } from '@wary/core/verdict';

export const PAGE_LINK = parseLink('https://www.example.org/menu/today');
export const NO_CONSENTS = { dangerousHosts: new Set(), unencryptedHosts: new Set() };

export function readPage(...chunks) {
  const reader = createPageReader(PAGE_LINK, NO_CONSENTS);
  for (const chunk of chunks) reader.writeChunk(chunk);
  return reader.finishPage();
}
