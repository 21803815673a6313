/** What the Verdict screen needs to mark the deceiving characters and name the real site. */
export function createDisguise(site, markedIndexes, brand = null) {
  return {
    displayHost: site.displayHost,
    markedIndexes,
    brand: brand?.name ?? null,
    brandDomain: brand?.domains[0] ?? null,
  };
}
