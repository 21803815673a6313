// Spreadsheets quote tab-separated cells and Open Food Facts does not. A CSV parser would let one stray
// quote in its export swallow the rows that follow, so here a tab always ends a cell.

const MAX_MULTILINE_ROW_LENGTH = 50_000;

export function splitTabSeparatedLine(line) {
  const isQuoted = (cell) => cell.length > 1 && cell.startsWith('"') && cell.endsWith('"');
  return line.split('\t').map((cell) => (isQuoted(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell));
}

function hasOpenQuote(line) {
  return line.length < MAX_MULTILINE_ROW_LENGTH && line.split('"').length % 2 === 0;
}

function toRow({ line, lineNumber }) {
  return { cells: splitTabSeparatedLine(line), lineNumber };
}

/** A line continues the quoted cell before it, unless it has `columnCount` cells of its own. */
export async function* readTabSeparatedRows(lines, columnCount) {
  let openLine = null;
  for await (let nextLine of lines) {
    if (openLine && nextLine.line.split('\t').length < columnCount) {
      nextLine = { ...openLine, line: `${openLine.line}\n${nextLine.line}` };
    } else if (openLine) {
      yield toRow(openLine);
    }
    openLine = hasOpenQuote(nextLine.line) ? nextLine : null;
    if (!openLine) yield toRow(nextLine);
  }
  if (openLine) yield toRow(openLine);
}
