import { readEnglishWords } from './packages.mjs';
import { splitIntoWords } from './words.mjs';

// Organisations that ask the public for money or sign-ins.
const BRAND_CATEGORY =
  /^brands.*\/parking$|\/(?:bank|money_transfer|payment_centre|payment_terminal|post_office|post_depot|parcel_locker|toll_gantry|toll_booth|telecommunication|department_store)$/;
const MIN_KEYWORD_LENGTH = 5;

function formatRow({ name, links }, englishWords) {
  const keyword = splitIntoWords(name).join('');
  if (keyword.length < MIN_KEYWORD_LENGTH || englishWords.has(keyword)) return null;

  const domains = [...new Set(links.filter((link) => !link.hasPrivateSuffix).map((link) => link.domain))];
  // A name that is not in the organisation's own domain is too generic to protect: "First National Bank".
  const ownDomains = domains.filter((domain) => domain.replaceAll('-', '').includes(keyword));
  return ownDomains.length > 0 ? `${name} | ${keyword}? | ${ownDomains.join(' ')}` : null;
}

/** Rows for core/verdict/brands/catalog.js. */
export function buildBrandRows(organisations) {
  const englishWords = new Set(readEnglishWords());
  const rows = organisations
    .filter(({ categories }) => categories.some((category) => BRAND_CATEGORY.test(category)))
    .map((organisation) => formatRow(organisation, englishWords));
  return [...new Set(rows.filter(Boolean))].sort();
}
