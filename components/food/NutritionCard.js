import { NUTRIENTS } from '@wary/core/food';
import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { formatNutrientAmount } from '../../utils/nutrientAmount';
import { AppText } from '../AppText';
import { Card, ListCard } from '../Card';

// Every EU label lists these, so the table says when one is missing.
const MANDATORY_IDS = ['energy-kcal', 'fat', 'saturated-fat', 'carbohydrates', 'sugars', 'proteins', 'salt'];

function NutrientRow({ nutrient, value }) {
  const isKnown = value !== undefined;
  return (
    <View style={[styles.row, nutrient.parentId && styles.indented]} accessible>
      <AppText tone={nutrient.parentId && 'secondary'} style={styles.label}>
        {getText(`food.nutrients.${nutrient.id}`)}
      </AppText>
      <AppText variant={isKnown ? 'bodyStrong' : 'body'} tone={isKnown ? undefined : 'secondary'}>
        {isKnown ? formatNutrientAmount(nutrient, value) : getText('food.nutrition.notListed')}
      </AppText>
    </View>
  );
}

export function NutritionCard({ nutriments }) {
  const title = getText('food.nutrition.title');
  if (!NUTRIENTS.some(({ id }) => id in nutriments)) {
    return (
      <Card title={title}>
        <AppText tone="secondary">{getText('food.nutrition.none')}</AppText>
      </Card>
    );
  }

  return (
    <ListCard title={title}>
      {NUTRIENTS.filter(({ id }) => id in nutriments || MANDATORY_IDS.includes(id)).map((nutrient) => (
        <NutrientRow key={nutrient.id} nutrient={nutrient} value={nutriments[nutrient.id]} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 9 },
  indented: { paddingLeft: 14 },
  label: { flex: 1 },
});
