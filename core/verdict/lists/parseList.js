/** Splits a list at white space and expands braces as a shell does: "a.{com,de}" is a.com and a.de. */
export function parseList(text) {
  return text
    .split('\n')
    .flatMap((line) => line.split(' '))
    .filter(Boolean)
    .flatMap((entry) => {
      if (!entry.endsWith('}')) return entry;
      const [prefix, endings] = entry.slice(0, -1).split('{');
      return endings.split(',').map((ending) => prefix + ending);
    });
}

export function parseSet(text) {
  return new Set(parseList(text));
}
