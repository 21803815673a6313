function defineNutrients(displayUnit, ids) {
  return ids.map((id) => ({ id, unit: 'g', displayUnit, maxValue: 100 }));
}

function defineNutrientGroup(parentId, componentIds) {
  const components = defineNutrients('g', componentIds).map((nutrient) => ({ ...nutrient, parentId }));
  return [...defineNutrients('g', [parentId]), ...components];
}

/**
 * The keys of a Product's `nutriments`, in label order, with Open Food Facts' ids.
 * A value is in `unit` per 100 g and is at most `maxValue`. Pure fat, rounded up by a label, sets the energy limit.
 */
export const NUTRIENTS = [
  { id: 'energy-kcal', unit: 'kcal', displayUnit: 'kcal', maxValue: 950 },
  { id: 'energy-kj', unit: 'kJ', displayUnit: 'kJ', maxValue: 4000 },
  ...defineNutrientGroup('fat', ['saturated-fat', 'monounsaturated-fat', 'polyunsaturated-fat', 'trans-fat']),
  ...defineNutrientGroup('carbohydrates', ['sugars', 'added-sugars', 'polyols', 'starch']),
  ...defineNutrients('g', ['fiber', 'proteins', 'salt']),
  { id: 'alcohol', unit: '% vol', displayUnit: '% vol', maxValue: 100 },
  ...defineNutrients('mg', ['sodium', 'cholesterol', 'caffeine']),
  ...defineNutrients('µg', ['vitamin-a', 'vitamin-d', 'vitamin-k']),
  ...defineNutrients('mg', ['vitamin-e', 'vitamin-c', 'vitamin-b1', 'vitamin-b2', 'vitamin-pp']),
  ...defineNutrients('mg', ['pantothenic-acid', 'vitamin-b6']),
  ...defineNutrients('µg', ['biotin', 'vitamin-b9', 'vitamin-b12']),
  ...defineNutrients('mg', ['potassium', 'calcium', 'phosphorus', 'magnesium', 'iron', 'zinc']),
  ...defineNutrients('µg', ['selenium', 'iodine']),
];

export const NUTRI_SCORES = ['a', 'b', 'c', 'd', 'e'];
export const NOVA_GROUPS = [1, 2, 3, 4];
