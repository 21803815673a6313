import { HttpResponse, http } from 'msw';

import { createProductApi } from '../../../services/api/ProductApi';
import { TEST_API_URL, setUpMswServer } from '../../support/mswServer';
import { SAMPLE_PRODUCT } from '../../support/stand-ins/food';

const server = setUpMswServer();
const { fetchProduct } = createProductApi(TEST_API_URL);

function handleLookup(resolver) {
  server.use(http.get(`${TEST_API_URL}/v1/product/:barcode`, resolver));
}

function replyWithProduct(overrides) {
  handleLookup(() => HttpResponse.json({ ...SAMPLE_PRODUCT, ...overrides }));
}

afterEach(() => jest.useRealTimers());

test('resolves to the product', async () => {
  replyWithProduct();

  expect(await fetchProduct(SAMPLE_PRODUCT.barcode)).toEqual(SAMPLE_PRODUCT);
});

test('accepts a reply that writes the barcode with fewer leading zeros', async () => {
  replyWithProduct({ barcode: '012345678905' });

  expect(await fetchProduct('0012345678905')).toMatchObject({ barcode: '0012345678905' });
});

test('resolves to null on 404', async () => {
  handleLookup(() => new HttpResponse(null, { status: 404 }));

  expect(await fetchProduct(SAMPLE_PRODUCT.barcode)).toBeNull();
});

test('rejects on 500', async () => {
  handleLookup(() => new HttpResponse(null, { status: 500 }));

  await expect(fetchProduct(SAMPLE_PRODUCT.barcode)).rejects.toMatchObject({ status: 500 });
});

test('times out after 8 seconds', async () => {
  jest.useFakeTimers();
  handleLookup(() => new Promise(() => {}));
  const handleError = jest.fn();
  const lookup = fetchProduct(SAMPLE_PRODUCT.barcode).catch(handleError);

  await jest.advanceTimersByTimeAsync(7999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await lookup;
  expect(handleError).toHaveBeenCalledTimes(1);
});

test.each([{ nova: 7 }, { nutriments: { fat: '6' } }, { fetchedAt: 'today' }, { barcode: '96385074' }])(
  'rejects a reply with %j',
  async (overrides) => {
    replyWithProduct(overrides);

    await expect(fetchProduct(SAMPLE_PRODUCT.barcode)).rejects.toHaveProperty('issues');
  },
);

test.each([
  ['/v1/product-images/1.png', `${TEST_API_URL}/v1/product-images/1.png`],
  [`${TEST_API_URL}/v1/product-images/1.png`, `${TEST_API_URL}/v1/product-images/1.png`],
  ['https://images.example.com/1.png', null],
  [`${TEST_API_URL}.example.com/1.png`, null],
])('resolves imageUrl %s to %s', async (imageUrl, expectedUrl) => {
  replyWithProduct({ imageUrl });

  expect((await fetchProduct(SAMPLE_PRODUCT.barcode)).imageUrl).toBe(expectedUrl);
});
