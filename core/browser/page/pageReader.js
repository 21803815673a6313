import { Parser } from 'htmlparser2';

import { parseReference } from '../hops.js';
import { createPageBuilder } from './pageBuilder.js';
import { createPageInspector } from './pageInspector.js';
import { createResourceTable } from './resourceTable.js';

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

  const parser = new Parser({
    onopentag(name, attributes) {
      if (name === 'base' && attributes.href) baseLink ??= parseReference(attributes.href, link.href);
      const baseUrl = (baseLink ?? link).href;
      inspector.openElement(name, attributes, baseUrl);
      builder.openElement(name, attributes, baseUrl);
    },
    onclosetag(name) {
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
