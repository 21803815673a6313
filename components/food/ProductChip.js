import { useCachedProduct } from '../../hooks/useProduct';
import { getText } from '../../locales';
import { Chip } from '../Chip';

/** A product scan's chip in History. A finished one is stored as 'safe', but has no safety verdict to show. */
export function ProductChip({ scan }) {
  const product = useCachedProduct(scan.productId);

  if (product) {
    const grade = product.nutriScore?.toUpperCase();
    return (
      <Chip tone="neutral" label={getText(grade ? 'food.nutriScore.graded' : 'food.notGraded', { grade })} />
    );
  }
  if (scan.verdict === 'pending')
    return <Chip tone="accent" icon="time-outline" label={getText('food.pending')} />;
  return product === null && <Chip tone="neutral" label={getText('food.notFound')} />;
}
