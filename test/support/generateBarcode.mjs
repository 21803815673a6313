import { normalizeBarcode } from '@wary/core/food';

const ITEM_NUMBER_COUNT = 1_000_000_000;
// Coprime with ITEM_NUMBER_COUNT, so that barcodes are distinct and in no order.
const STRIDE = 387_420_489;

/** Returns the `index`th made-up EAN-13, under GS1's prefix for examples. */
export function generateBarcode(index) {
  const body = `952${String((index * STRIDE) % ITEM_NUMBER_COUNT).padStart(9, '0')}`;
  return [...'0123456789'].map((checkDigit) => body + checkDigit).find(normalizeBarcode);
}
