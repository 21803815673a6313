import { NUTRIENTS } from '@wary/core/food';

import { findColumnIndexes, selectFields } from './columns.js';
import { readLines } from './fileText.js';

/** Open Food Facts' own `ingredients` and `nutriscore` members are nested objects, not our columns. */
function isCellValue(value) {
  if (Array.isArray(value)) return value.every((item) => typeof item === 'string');
  return value === null || typeof value !== 'object';
}

/** Returns `${key}_<language>` in the product's language, in English, or else in any language. */
function findTranslation(record, key) {
  const translationKeys = Object.keys(record).filter((name) => name.slice(0, -2) === `${key}_`);
  const ownLanguageKey = translationKeys.find((name) => name.slice(-2) === record.lang);
  return [ownLanguageKey, `${key}_en`, ...translationKeys]
    .map((name) => record[name])
    .find((text) => typeof text === 'string' && text !== '');
}

/** Open Food Facts moved nutrients from `nutriments` to `nutrition.aggregated_set` in schema version 1003. */
function findNestedNutrient(record, { id, unit }) {
  const nutrientSet = record.nutrition?.aggregated_set;
  if (!nutrientSet) return record.nutriments?.[`${id}_100g`];

  const nutrient = nutrientSet.nutrients?.[id];
  const isPer100AsSold = ['100g', '100ml'].includes(nutrientSet.per) && nutrientSet.preparation === 'as_sold';
  // An estimate is computed from the ingredients, not read from the label.
  return isPer100AsSold && nutrient?.unit === unit && nutrient.source !== 'estimate' ? nutrient.value : null;
}

function toFields(record) {
  const keys = Object.keys(record).filter((key) => isCellValue(record[key]));
  const cells = keys.map((key) => record[key]);
  const fields = selectFields(cells, findColumnIndexes(keys));

  fields.name ||= findTranslation(record, 'product_name') ?? fields.name;
  fields.ingredientsText ||= findTranslation(record, 'ingredients_text') ?? fields.ingredientsText;
  for (const nutrient of NUTRIENTS) {
    const value = findNestedNutrient(record, nutrient);
    if (value !== undefined && isCellValue(value)) fields[nutrient.id] ??= value;
  }
  return fields;
}

function parseJsonObject(line) {
  try {
    return line.trimStart().startsWith('{') ? JSON.parse(line) : null;
  } catch {
    return null;
  }
}

export async function* readJsonRecords(filePath, encoding) {
  for await (const { line, lineNumber } of readLines(filePath, encoding)) {
    const record = parseJsonObject(line);
    if (record) yield { lineNumber, fields: toFields(record) };
    else yield { lineNumber, problem: { cause: 'invalidJson', value: line } };
  }
}
