import { NUTRIENTS } from '@wary/core/food';

// The column names of each field, in order of preference. They include Open Food Facts' names.
const COLUMN_NAMES_BY_FIELD = {
  barcode: ['barcode', 'gtin', 'ean', 'ean13', 'upc', 'code'],
  name: ['product_name', 'name', 'product'],
  brand: ['brands', 'brand'],
  quantity: ['quantity', 'size'],
  ingredientsText: ['ingredients_text', 'ingredients'],
  additiveTags: ['additives_tags', 'additives'],
  nutriScore: ['nutriscore_grade', 'nutri_score'],
  nova: ['nova_group', 'nova'],
  price: ['price'],
  currency: ['currency'],
  ...Object.fromEntries(NUTRIENTS.map(({ id }) => [id, [`${id}_100g`, `${id} per 100g`]])),
};

function normalizeColumnName(columnName) {
  return columnName.toLowerCase().replace(/[^a-z0-9]/g, '');
}

const NORMALIZED_ENTRIES = Object.entries(COLUMN_NAMES_BY_FIELD).map(([field, columnNames]) => [
  field,
  columnNames.map(normalizeColumnName),
]);

/** Returns a Map from each field that `columnNames` has to the index of its column. */
export function findColumnIndexes(columnNames) {
  const indexByName = new Map(columnNames.map((name, index) => [normalizeColumnName(name), index]));
  const indexByField = new Map();
  for (const [field, names] of NORMALIZED_ENTRIES) {
    const foundName = names.find((name) => indexByName.has(name));
    if (foundName) indexByField.set(field, indexByName.get(foundName));
  }
  return indexByField;
}

/** Returns the `cells` of one row by field. A field with no column is undefined. */
export function selectFields(cells, indexByField) {
  const fields = {};
  for (const [field, index] of indexByField) fields[field] = cells[index];
  return fields;
}
