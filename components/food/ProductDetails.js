import { getBarcodeCategory } from '@wary/core/food';
import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { formatDate } from '../../utils/dates';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { GradeCard } from './GradeCard';
import { NutritionCard } from './NutritionCard';
import { ProductHeader } from './ProductHeader';
import { SubstanceCard } from './SubstanceCard';

const PUBLICATION_CATEGORIES = ['book', 'periodical'];

function FoodCards({ product }) {
  return (
    <>
      <GradeCard product={product} />
      <SubstanceCard product={product} />
      <NutritionCard nutriments={product.nutriments} />
      {Boolean(product.ingredientsText) && (
        <Card title={getText('food.ingredients')}>
          <AppText selectable>{product.ingredientsText}</AppText>
        </Card>
      )}
    </>
  );
}

export function ProductDetails({ product }) {
  const category = getBarcodeCategory(product.barcode);
  const footnotes = [product.credit, getText('food.lookedUpOn', { date: formatDate(product.fetchedAt) })];

  return (
    <>
      <ProductHeader product={product} />
      {PUBLICATION_CATEGORIES.includes(category) ? (
        <Banner message={getText(`food.categories.${category}`)} />
      ) : (
        <FoodCards product={product} />
      )}
      <View style={styles.footnotes}>
        {footnotes.filter(Boolean).map((footnote) => (
          <AppText key={footnote} variant="hint" tone="secondary" selectable style={styles.footnote}>
            {footnote}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: 4, paddingHorizontal: 12, paddingVertical: 4 },
  footnote: { textAlign: 'center' },
});
