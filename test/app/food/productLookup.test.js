import { deleteScansBefore } from '../../../services/store/scanTable';
import { SAMPLE_PRODUCT } from '../../support/stand-ins/food';
import { createTestServices } from '../../support/testServices';

const BARCODE = SAMPLE_PRODUCT.barcode;
const UNKNOWN_BARCODE = '9520000000998';

let services;
let productLookup;
let fetchProduct;

beforeEach(() => {
  services = createTestServices();
  productLookup = services.productLookup;
  fetchProduct = services.productApi.fetchProduct;
});

function scanBarcode(barcode = BARCODE) {
  services.clock.advanceTime(60_000);
  return services.scanner.submitCode({ payload: barcode, symbology: 'ean13' });
}

function getStoredScan(scan) {
  return services.scanHistory.getScan(scan.id);
}

describe('lookUpProduct', () => {
  test('completes the scan and titles it with the product name', async () => {
    const scan = await scanBarcode();

    expect(await productLookup.lookUpProduct(BARCODE)).toEqual(SAMPLE_PRODUCT);
    expect(await getStoredScan(scan)).toMatchObject({ verdict: 'safe', title: 'Strawberry chews' });
  });

  test('completes the scan of an unknown product', async () => {
    const scan = await scanBarcode(UNKNOWN_BARCODE);

    expect(await productLookup.lookUpProduct(UNKNOWN_BARCODE)).toBeNull();
    expect(await getStoredScan(scan)).toMatchObject({ verdict: 'safe', title: UNKNOWN_BARCODE });
  });

  test('leaves the scan pending when the server gives no answer', async () => {
    const scan = await scanBarcode();
    fetchProduct.mockRejectedValue(new Error('offline'));

    await expect(productLookup.lookUpProduct(BARCODE)).rejects.toThrow('offline');
    expect(await getStoredScan(scan)).toMatchObject({ verdict: 'pending' });
  });

  test('completes an offline scan of a product seen before', async () => {
    await scanBarcode();
    await productLookup.lookUpProduct(BARCODE);
    fetchProduct.mockRejectedValue(new Error('offline'));
    const offlineScan = await scanBarcode();

    expect(await productLookup.lookUpProduct(BARCODE)).toEqual(SAMPLE_PRODUCT);
    expect(await getStoredScan(offlineScan)).toMatchObject({ verdict: 'safe', title: 'Strawberry chews' });
  });
});

describe('retryPendingScans', () => {
  test('charges no quota', async () => {
    const scan = await scanBarcode();
    const chargeUsage = jest.spyOn(services.quota, 'chargeUsage');

    await productLookup.retryPendingScans();

    expect(await getStoredScan(scan)).toMatchObject({ verdict: 'safe' });
    expect(chargeUsage).not.toHaveBeenCalled();
  });

  test('tries each pending barcode once, also after a failure', async () => {
    for (const barcode of [BARCODE, BARCODE, UNKNOWN_BARCODE]) await scanBarcode(barcode);
    fetchProduct.mockRejectedValue(new Error('offline'));

    await productLookup.retryPendingScans();

    expect(fetchProduct.mock.calls).toEqual([[UNKNOWN_BARCODE], [BARCODE]]);
  });

  test('stops sending barcodes once History is cleared', async () => {
    for (const barcode of [BARCODE, UNKNOWN_BARCODE]) await scanBarcode(barcode);
    fetchProduct.mockImplementation(() => services.scanHistory.clearHistory().then(() => null));

    await productLookup.retryPendingScans();

    expect(fetchProduct).toHaveBeenCalledTimes(1);
  });
});

describe('the cached product', () => {
  test.each([
    ['deleted', (scan) => services.scanHistory.deleteScan(scan.id)],
    ['cleared with History', () => services.scanHistory.clearHistory()],
    [
      'purged',
      () => services.database.runTransaction((transaction) => deleteScansBefore(transaction, '2100')),
    ],
  ])('is removed when its last scan is %s', async (_description, removeScan) => {
    const scan = await scanBarcode();
    await productLookup.lookUpProduct(BARCODE);

    await removeScan(scan);

    expect(await productLookup.getCachedProduct(BARCODE)).toBeNull();
  });

  test('is kept while another scan refers to it', async () => {
    const firstScan = await scanBarcode();
    await scanBarcode();
    await productLookup.lookUpProduct(BARCODE);

    await services.scanHistory.deleteScan(firstScan.id);

    expect(await productLookup.getCachedProduct(BARCODE)).toEqual(SAMPLE_PRODUCT);
  });

  test('is not written by a reply that arrives after its scan is deleted', async () => {
    const scan = await scanBarcode();
    fetchProduct.mockImplementation(() =>
      services.scanHistory.deleteScan(scan.id).then(() => SAMPLE_PRODUCT),
    );

    await productLookup.lookUpProduct(BARCODE);

    expect(await productLookup.getCachedProduct(BARCODE)).toBeNull();
  });
});

test('openScan audits a reopening, but not the opening that follows the scan', async () => {
  const recordAction = jest.spyOn(services.auditTrail, 'recordAction');
  const scan = await scanBarcode();

  await productLookup.openScan(scan.id, scan);
  expect(recordAction).not.toHaveBeenCalled();

  await productLookup.openScan(scan.id, scan);
  expect(recordAction.mock.calls).toEqual([['scan.viewed', scan.id]]);
});
