import { getBarcodeCategory } from '@wary/core/food';

import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { GradeCard } from './GradeCard';
import { NutritionCard } from './NutritionCard';
import { ProductFootnotes } from './ProductFootnotes';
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

  return (
    <>
      <ProductHeader product={product} />
      {PUBLICATION_CATEGORIES.includes(category) ? (
        <Banner message={getText(`food.categories.${category}`)} />
      ) : (
        <FoodCards product={product} />
      )}
      <ProductFootnotes product={product} />
    </>
  );
}
