import { useCodeSubmission } from '../../hooks/useCodeSubmission';
import { getText } from '../../locales';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { showToast } from '../Toast';

/** Opens the product whose number a GS1 Digital Link carries. The link's scan has already been charged. */
export function ViewProductRow({ barcode }) {
  const submitCode = useCodeSubmission();

  async function openProduct() {
    const { errorMessage } = await submitCode({ payload: barcode, symbology: 'gtin', isPrepaid: true });
    if (errorMessage) showToast(errorMessage);
  }

  return (
    <ListCard>
      <Row
        icon="barcode-outline"
        label={getText('verdict.viewProduct')}
        hint={barcode}
        onPress={openProduct}
      />
    </ListCard>
  );
}
