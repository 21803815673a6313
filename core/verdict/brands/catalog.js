import { DIRECTORY_BRANDS } from '../lists/brands/directory.generated.js';
import { FINANCE_BRANDS } from '../lists/brands/finance.js';
import { ONLINE_BRANDS } from '../lists/brands/online.js';
import { SERVICE_BRANDS } from '../lists/brands/services.js';
import { parseLine } from '../lists/parseList.js';

/**
 * A row is `name | keywords | own domains`, the main domain first. A keyword that ends in "?" is
 * ambiguous: it is also a word, a place or someone else's name, so it counts only beside a lure word.
 */
function parseBrands(text, isImitated) {
  return text
    .split('\n')
    .filter(Boolean)
    .map((row) => {
      const columns = row.split(' | ');
      return {
        name: columns[0],
        keywords: columns[1].split(' '),
        domains: parseLine(columns[2]),
        isImitated,
      };
    });
}

const IMITATED_BRANDS = parseBrands(FINANCE_BRANDS + SERVICE_BRANDS + ONLINE_BRANDS, true);
export const BRANDS = IMITATED_BRANDS.concat(parseBrands(DIRECTORY_BRANDS, false));

export const KEYWORDS = BRANDS.flatMap((brand) =>
  brand.keywords.map((keyword) => ({
    text: keyword.replace('?', ''),
    isAmbiguous: keyword.endsWith('?'),
    brand,
  })),
);

// Reversed, so that an often imitated brand wins over its own entry in the directory.
export const KEYWORDS_BY_TEXT = new Map(KEYWORDS.map((keyword) => [keyword.text, keyword]).reverse());

const IMITATED_DOMAINS = new Set(IMITATED_BRANDS.flatMap((brand) => brand.domains));
const BRAND_DOMAINS = new Set(BRANDS.flatMap((brand) => brand.domains));

export function isImitatedBrandDomain(domain) {
  return IMITATED_DOMAINS.has(domain);
}

export function isBrandDomain(domain) {
  return BRAND_DOMAINS.has(domain);
}
