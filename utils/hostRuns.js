const MAX_SUBDOMAIN_LENGTH = 60;

function groupIntoRuns(characters) {
  const runs = [];
  for (const { text, isMarked } of characters) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.isMarked === isMarked) lastRun.text += text;
    else runs.push({ text, isMarked });
  }
  return runs;
}

/** Splits a link's host, at the registrable domain, into runs of `{ text, isMarked }`. A long subdomain is cut from the front. */
export function splitHostRuns({ domain, disguise }) {
  if (!disguise) return { subdomainRuns: [], domainRuns: [{ text: domain, isMarked: false }] };

  const { displayHost, markedIndexes } = disguise;
  const characters = [...displayHost].map((text, index) => ({
    text,
    isMarked: markedIndexes.includes(index),
  }));
  const displayDomain = displayHost.split('.').slice(-domain.split('.').length).join('.');
  const domainStart = characters.length - [...displayDomain].length;

  const subdomain = characters.slice(0, domainStart).slice(-MAX_SUBDOMAIN_LENGTH);
  if (domainStart > MAX_SUBDOMAIN_LENGTH) subdomain.unshift({ text: '…', isMarked: false });
  return {
    subdomainRuns: groupIntoRuns(subdomain),
    domainRuns: groupIntoRuns(characters.slice(domainStart)),
  };
}
