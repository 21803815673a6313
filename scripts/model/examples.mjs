import { parseLink } from '../../core/verdict/link.js';
import { extractHostFeatures } from '../../core/verdict/model/hostFeatures.js';
import { extractPathFeatures } from '../../core/verdict/model/pathFeatures.js';
import { readEnglishWords } from '../lists/packages.mjs';
import { splitIntoWords } from '../lists/words.mjs';
import { createBusinessHost } from './businessHosts.mjs';
import { createHarmlessPath } from './harmlessPaths.mjs';
import { createRow, overlapsKnownDomains } from './labelledLinks.mjs';

const BUSINESS_HOST_COUNT = 2000;
const HARMLESS_PATH_COUNT = 6000;
// Chains and public bodies outnumber small businesses in the data, but not among unknown sites.
const DIRECTORY_WEIGHT = 0.3;

function getSourceWeight({ source }) {
  return overlapsKnownDomains(source) ? DIRECTORY_WEIGHT : 1;
}

function createExample({ isPhishing, fold }, features, weight) {
  return { features, weight, fold, label: Number(isPhishing) };
}

/** One row for each host whose name its own operator chose, and the made-up businesses. */
export function collectHostRows(rows, random) {
  const ownerWords = readEnglishWords().flatMap(splitIntoWords);
  const businessRows = Array.from({ length: BUSINESS_HOST_COUNT }, () =>
    createRow(parseLink(`https://${createBusinessHost(ownerWords, random)}`), 'made-up', false),
  );
  const ownedRows = rows.filter(({ site }) => site.labels && !site.publicationKind && !site.redirectorKind);
  return [...new Map([...ownedRows, ...businessRows].reverse().map((row) => [row.site.host, row])).values()];
}

export function createHostExamples(hostRows, letterTablesByFold) {
  const hostCountByName = new Map();
  for (const { site } of hostRows) hostCountByName.set(site.name, (hostCountByName.get(site.name) ?? 0) + 1);

  return hostRows.map((row) => {
    const weight = getSourceWeight(row) / Math.sqrt(hostCountByName.get(row.site.name));
    return createExample(row, extractHostFeatures(row.site, letterTablesByFold[row.fold]), weight);
  });
}

export function createPathExamples(rows, random) {
  const legitimateRows = rows.filter((row) => !row.isPhishing);
  const harmlessRows = Array.from({ length: HARMLESS_PATH_COUNT }, () =>
    createRow(
      parseLink(createHarmlessPath(random), random.pickItem(legitimateRows).link.href),
      'made-up',
      false,
    ),
  );
  // A shortener or a form service chooses its own paths.
  const hasOwnPath = ({ site }) =>
    site.resource !== '/' && !site.redirectorKind && (site.platform || !site.publicationKind);
  return [...rows, ...harmlessRows]
    .filter(hasOwnPath)
    .map((row) => createExample(row, extractPathFeatures(row.site), getSourceWeight(row)));
}
