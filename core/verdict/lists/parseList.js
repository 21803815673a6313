function expandBraces(entry) {
  const [prefix, endings] = entry.split('{');
  if (!endings) return entry;
  return endings
    .slice(0, -1)
    .split(',')
    .map((ending) => prefix + ending);
}

/** Splits a line at spaces and expands braces as a shell does: "a.{com,de}" is a.com and a.de. */
export function parseLine(line) {
  return line.includes('{') ? line.split(' ').flatMap(expandBraces) : line.split(' ');
}

export function parseList(text) {
  return text.split('\n').flatMap(parseLine).filter(Boolean);
}

export function parseSet(text) {
  return new Set(parseList(text));
}
