import { Parser } from 'htmlparser2';

import { parseReference } from '../hops.js';
import { createPageBuilder } from './pageBuilder.js';
import { createPageInspector } from './pageInspector.js';
import { createResourceTable } from './resourceTable.js';

// All open elements can close in one chunk. Old pages leave thousands of <font> elements unclosed.
const MAX_DEPTH = 5000;

/**
 * Inspects and rebuilds the HTML of the page at `link`. It takes the text in chunks, so that the caller
 * can yield between them. `finishPage()` returns
 * `{ link, refreshTarget, hasPasswordField, isDestinationHidden, sanitizedMarkup, scriptedMarkup, resourceTable }`.
 */
export function createPageReader(link, consents) {
  const resourceTable = createResourceTable(consents);
  const inspector = createPageInspector(link);
  const builder = createPageBuilder(link, resourceTable);
  let baseLink = null;
  let depth = 0;

  const parser = new Parser({
    onopentag(name, attributes) {
      depth += 1;
      if (depth > MAX_DEPTH) throw new RangeError(`Elements are nested deeper than ${MAX_DEPTH} levels`);
      if (name === 'base' && attributes.href) baseLink ??= parseReference(attributes.href, link.href);
      const baseUrl = (baseLink ?? link).href;
      inspector.openElement(name, attributes, baseUrl);
      builder.openElement(name, attributes, baseUrl);
    },
    onclosetag(name) {
      depth -= 1;
      inspector.closeElement(name);
      builder.closeElement(name);
    },
    ontext(text) {
      inspector.addText(text);
      builder.addText(text);
    },
  });

  function writeChunk(text) {
    parser.write(text);
    builder.flushMarkup();
  }

  function finishPage() {
    parser.end();
    return { link, resourceTable, ...inspector.getFindings(), ...builder.getMarkup() };
  }

  return { writeChunk, finishPage };
}
