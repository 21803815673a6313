import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildBrandRows } from './brands.mjs';
import { writeGeneratedModule } from './generatedModule.mjs';
import { readOrganisations, readPopularLinks } from './packages.mjs';
import { buildBloomFilter, collectOrdinaryWords } from './words.mjs';

const [dataDirectory] = process.argv.slice(2);
if (!dataDirectory) {
  console.error('Usage: npm run lists:build -- <directory that holds links/ranking.txt>');
  process.exit(1);
}

const rankedDomains = new Set(
  readFileSync(path.join(dataDirectory, 'links/ranking.txt'), 'utf8').split(/\s+/),
);
const organisations = readOrganisations();

// The ranking only confirms that an entry is still in use: popularity alone earns no trust.
const knownDomains = [...organisations.flatMap(({ links }) => links), ...readPopularLinks()]
  .filter((link) => !link.hasPrivateSuffix && rankedDomains.has(link.domain))
  .map((link) => link.domain);

writeGeneratedModule('lists/knownDomains.generated.js', 'lists:build', {
  KNOWN_DOMAINS: [...new Set(knownDomains)].sort().join('\n'),
});
writeGeneratedModule('lists/brands/directory.generated.js', 'lists:build', {
  DIRECTORY_BRANDS: buildBrandRows(organisations).join('\n'),
});
writeGeneratedModule('lists/words.generated.js', 'lists:build', {
  WORD_FILTER: buildBloomFilter(collectOrdinaryWords(organisations)),
});
