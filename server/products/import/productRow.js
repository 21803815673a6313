import { NOVA_GROUPS, NUTRIENTS, NUTRI_SCORES } from '@wary/core/food';

import { cleanText, parseBarcodeCell } from './cellValues.js';
import { isMissingValue, parseRowNumbers } from './rowNumbers.js';

export const MAX_TEXT_LENGTH = 20_000;

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

function selectAllowedValue(value, allowedValues) {
  return allowedValues.includes(value) ? { value } : { cause: 'invalidGrade' };
}

// Each takes text that is not a missing value, and returns `{ value }` or `{ cause }`.
const TEXT_FIELD_PARSERS = Object.entries({
  name: (text) => ({ value: text }),
  brand: (text) => ({ value: text.replace(/,(?=\S)/g, ', ') }),
  quantity: (text) => ({ value: text }),
  // Open Food Facts marks allergens as _milk_.
  ingredientsText: (text) => ({ value: text.replaceAll('_', '') }),
  additiveTags: (text) => ({ value: text.split(/ ?[,;|] ?/).filter(Boolean) }),
  nutriScore: (text) => selectAllowedValue(text.toLowerCase(), NUTRI_SCORES),
  nova: (text) => selectAllowedValue(Number(text.replace(',', '.')), NOVA_GROUPS),
});

function parseTextField(field, text, parseText) {
  // "NAN" and "Unknown" can be real names.
  const isName = field === 'name' || field === 'brand';
  if (isName ? text === '' : isMissingValue(text)) return { value: null };
  return text.length > MAX_TEXT_LENGTH ? { cause: 'textTooLong' } : parseText(text);
}

/**
 * Converts one row's `fields` to `{ product, problems }`, or to `{ problem }` when the row must be skipped.
 * In `product`, an empty cell is null. A field that is absent or invalid is undefined, and keeps its stored value.
 */
export function parseProductRow(fields, { decimalMark }) {
  const { barcode, cause: barcodeCause } = parseBarcodeCell(cleanText(fields.barcode).normalize('NFKC'));
  if (!barcode) return { problem: { cause: barcodeCause, value: fields.barcode } };

  const currency = cleanText(fields.currency).toUpperCase();
  const { numbers, problems } = parseRowNumbers(fields, { currency, decimalMark });
  const { price = null, ...nutriments } = numbers;
  const values = {};

  for (const [field, parseText] of TEXT_FIELD_PARSERS) {
    if (fields[field] === undefined) continue;
    const { value, cause } = parseTextField(field, cleanText(fields[field]), parseText);
    if (cause) problems.push({ cause, field, value: fields[field] });
    else values[field] = value;
  }

  const isFieldValid = (field) =>
    fields[field] !== undefined && !problems.some((problem) => problem.field === field);
  // One impossible nutrient usually means that all of them were scaled from a wrong serving size.
  const hasImpossibleNutrient = problems.some(
    ({ cause, field }) => cause === 'outOfRange' && field !== 'price',
  );
  if (!hasImpossibleNutrient && NUTRIENTS.some(({ id }) => isFieldValid(id))) {
    values.nutriments = Object.keys(nutriments).length > 0 ? nutriments : null;
  }
  // Stock lists write 0 for "no price".
  if (price && !CURRENCIES.has(currency)) {
    problems.push({ cause: 'invalidCurrency', field: 'currency', value: fields.currency });
  } else if (isFieldValid('price')) {
    Object.assign(values, price ? { price, currency } : { price: null, currency: null });
  }

  if (Object.values(values).every((value) => value === null)) {
    return { problem: problems[0] ?? { cause: 'noData', value: fields.barcode } };
  }
  return { product: { barcode, ...values }, problems };
}
