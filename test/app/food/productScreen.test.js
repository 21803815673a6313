import { NUTRIENTS, SUBSTANCES } from '@wary/core/food';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import foodTexts from '../../../locales/en/food';
import { formatNutrientAmount } from '../../../utils/nutrientAmount';
import { renderApp } from '../../support/renderApp';
import { SAMPLE_PRODUCT } from '../../support/stand-ins/food';
import { createTestServices } from '../../support/testServices';

const OFFLINE_TITLE = 'Product lookup needs a connection';

let services;
let fetchProduct;

beforeEach(() => {
  services = createTestServices();
  fetchProduct = services.productApi.fetchProduct;
});

function scanBarcode(barcode = SAMPLE_PRODUCT.barcode) {
  return services.scanner.submitCode({ payload: barcode, symbology: 'ean13' });
}

async function openProductScreen(barcode) {
  const scan = await scanBarcode(barcode);
  await renderApp({ initialUrl: `/product/${scan.id}`, services });
}

async function showProduct(overrides) {
  const product = { ...SAMPLE_PRODUCT, ...overrides };
  fetchProduct.mockResolvedValue(product);
  await openProductScreen(product.barcode);
  await screen.findByText(product.name);
}

describe('a found product', () => {
  test('shows its price, grades, nutrients, flags and credit', async () => {
    await showProduct();

    for (const text of ['€1.99', 'Nutri-Score E', 'NOVA 4', '396 kcal', 'Child alert', 'Sample catalogue']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('says that its alerts are not medical advice', async () => {
    await showProduct();

    expect(screen.getByText(/information, not medical advice/)).toBeOnTheScreen();
  });

  test('opens the address in its credit line when that is pressed', async () => {
    await showProduct({ credit: 'Data from Example (https://example.org/data), ODbL.' });

    fireEvent.press(screen.getByRole('link'));

    expect(services.externalApps.openUrl).toHaveBeenCalledWith('https://example.org/data');
  });

  test('tells a missing nutrient from a zero', async () => {
    await showProduct({ nutriments: { salt: 0 } });

    expect(screen.getAllByText('0 g')).toHaveLength(1);
    expect(screen.getAllByText('Not listed')).toHaveLength(6);
  });

  test('shows no price when it has none', async () => {
    await showProduct({ priceEstimate: null, currency: null });

    expect(screen.queryByText('Estimated price')).toBeNull();
  });

  test.each([
    [null, 'No ingredients to check'],
    ['Oats', 'Nothing flagged'],
  ])('with ingredients %j and no flag reads "%s"', async (ingredientsText, expectedText) => {
    await showProduct({ ingredientsText, flags: [] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows a flag that the bundled list lacks', async () => {
    await showProduct({
      flags: [{ substanceId: 'e999', name: 'Quillaia', euStatus: 'caution', childAlert: false }],
    });

    expect(screen.getByText('Quillaia')).toBeOnTheScreen();
  });

  test('has no food grades when it is a book', async () => {
    await showProduct({ barcode: '9780000000002' });

    expect(screen.queryByText(/Nutri-Score/)).toBeNull();
  });

  test('is shown as unsaved when the store cannot be written', async () => {
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('disk full'));
    await showProduct();

    expect(screen.getByText('Not saved to History')).toBeOnTheScreen();
  });
});

test.each([
  ['9520000000998', /isn’t in Wary’s food catalogue/],
  ['9780000000002', /belongs to a book/],
  ['2112345003993', /shop’s own label/],
])('unknown barcode %s is not found, and explained by %s', async (barcode, explanation) => {
  await openProductScreen(barcode);

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test.each([
  ['Try again', () => fireEvent.press(screen.getByText('Try again'))],
  ['the network returns', () => act(() => services.network.emitReconnect())],
])('a failed lookup shows the product after %s', async (_description, triggerRetry) => {
  fetchProduct.mockRejectedValue(new Error('offline'));
  await openProductScreen();
  await screen.findByText(OFFLINE_TITLE);

  fetchProduct.mockResolvedValue(SAMPLE_PRODUCT);
  await triggerRetry();

  expect(await screen.findByText('Strawberry chews')).toBeOnTheScreen();
});

test('a scan that does not exist is reported as gone', async () => {
  await renderApp({ initialUrl: '/product/deleted-scan', services });

  expect(await screen.findByText('This scan is gone')).toBeOnTheScreen();
});

describe('a pending scan in History', () => {
  test.each([
    [SAMPLE_PRODUCT.barcode, 'Nutri-Score E'],
    ['9520000000998', 'Not found'],
  ])('of %s becomes "%s" at launch', async (barcode, chipText) => {
    await scanBarcode(barcode);
    await renderApp({ initialUrl: '/history', services });

    expect(await screen.findByText(chipText)).toBeOnTheScreen();
  });

  test.each([
    ['the network returns', () => services.network.emitReconnect()],
    ['the app is resumed', () => services.appLifecycle.emitState('active')],
  ])('is retried when %s', async (_description, emitEvent) => {
    fetchProduct.mockRejectedValue(new Error('offline'));
    await scanBarcode();
    await renderApp({ initialUrl: '/history', services });
    await screen.findByText('Pending');

    fetchProduct.mockResolvedValue(SAMPLE_PRODUCT);
    await act(emitEvent);

    expect(await screen.findByText('Nutri-Score E')).toBeOnTheScreen();
  });
});

test('the locale has exactly the grounds and nutrients that core names', () => {
  expect(new Set(Object.keys(foodTexts.grounds))).toEqual(new Set(SUBSTANCES.map(({ ground }) => ground)));
  expect(Object.keys(foodTexts.nutrients)).toEqual(NUTRIENTS.map(({ id }) => id));
});

test.each([
  ['kJ', 1671.6, '1672 kJ'],
  ['g', 33.333333, '33.3 g'],
  ['g', 0.107, '0.11 g'],
  ['g', 0.0004, '< 0.01 g'],
  ['mg', 0.0042, '4.2 mg'],
  ['µg', 0.0000025, '2.5 µg'],
])('formatNutrientAmount in %s shows %d as %s', (displayUnit, value, expectedText) => {
  expect(formatNutrientAmount({ displayUnit }, value)).toBe(expectedText);
});
