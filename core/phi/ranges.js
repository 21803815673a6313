/** Returns `{ kind, start, end }` for each match of the global `pattern`. A capture group must end its match. */
export function findRanges(text, pattern, kind) {
  const ranges = [];
  // Unlike matchAll, exec does not recompile the pattern on Hermes.
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const end = pattern.lastIndex;
    ranges.push({ kind, start: end - (match[1] ?? match[0]).length, end });
  }
  return ranges;
}

/** Returns the text that the sticky `pattern` matches at `index`, or ''. */
export function matchAt(text, pattern, index) {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? '';
}

/** Sorts `ranges` and joins those that touch. A joined range keeps the kind of its first part. */
export function mergeRanges(ranges) {
  const sortedRanges = [...ranges].sort(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  const mergedRanges = [];
  for (const range of sortedRanges) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange && range.start <= lastRange.end) lastRange.end = Math.max(lastRange.end, range.end);
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}
