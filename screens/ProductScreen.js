import { useQuery } from '@tanstack/react-query';
import { getBarcodeCategory } from '@wary/core/food';
import { useLocalSearchParams } from 'expo-router';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { DeleteScanButton } from '../components/DeleteScanButton';
import { BarcodeText } from '../components/food/BarcodeText';
import { ProductDetails } from '../components/food/ProductDetails';
import { ModalScreen } from '../components/Screen';
import { LoadingState, StateMessage } from '../components/StateMessage';
import { useServices } from '../contexts/ServicesContext';
import { useProduct } from '../hooks/useProduct';
import { getText } from '../locales';

const ICON_BY_CATEGORY = {
  book: 'book-outline',
  periodical: 'newspaper-outline',
  coupon: 'ticket-outline',
  shopLabel: 'pricetag-outline',
  product: 'search-outline',
};

function LookupResult({ barcode, isSaved }) {
  const { status, product, retryLookup } = useProduct(barcode);
  if (status === 'found') return <ProductDetails product={product} />;
  if (status === 'loading') return <LoadingState message={getText('food.lookingUp')} />;

  if (status === 'offline') {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        title={getText('food.offline.title')}
        message={getText(isSaved ? 'food.offline.pending' : 'food.offline.unsaved')}
      >
        <BarcodeText barcode={barcode} isCentered />
        <Button label={getText('common.tryAgain')} onPress={retryLookup} />
      </StateMessage>
    );
  }

  const category = getBarcodeCategory(barcode);
  return (
    <StateMessage
      icon={ICON_BY_CATEGORY[category]}
      title={getText('food.notFound')}
      message={getText(`food.categories.${category}`)}
    >
      <BarcodeText barcode={barcode} isCentered />
    </StateMessage>
  );
}

export default function ProductScreen() {
  const { id: scanId } = useLocalSearchParams();
  const { productLookup, scanner } = useServices();
  const scanQuery = useQuery({
    queryKey: ['productScan', scanId],
    queryFn: () => productLookup.openScan(scanId, scanner.getRecentScan(scanId)),
  });
  const { scan, isSaved } = scanQuery.data ?? {};

  return (
    <ModalScreen title={getText('food.title')} headerAction={isSaved && <DeleteScanButton scanId={scanId} />}>
      {scan && !isSaved && <Banner tone="suspicious" icon="save-outline" {...getText('food.notSaved')} />}
      {scan && <LookupResult barcode={scan.productId} isSaved={isSaved} />}
      {scanQuery.data === null && <StateMessage icon="trash-outline" {...getText('verdict.missing')} />}
      {scanQuery.isError && (
        <StateMessage icon="alert-circle-outline" {...getText('verdict.loadFailed')}>
          <Button label={getText('common.tryAgain')} onPress={() => scanQuery.refetch()} />
        </StateMessage>
      )}
      {scanQuery.isPending && <LoadingState message={getText('food.lookingUp')} />}
    </ModalScreen>
  );
}
