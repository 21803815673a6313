export const SAMPLE_PRODUCT = {
  barcode: '9520000000011',
  name: 'Strawberry chews',
  brand: 'Pip & Pop',
  quantity: '150 g',
  imageUrl: null,
  priceEstimate: 1.99,
  currency: 'EUR',
  nutriScore: 'e',
  nova: 4,
  nutriments: { 'energy-kcal': 396, fat: 6.1, sugars: 58, salt: 0 },
  ingredientsText: 'Sugar, glucose syrup, colour (E129).',
  flags: [{ substanceId: 'e129', name: 'Red 40 (Allura Red AC)', euStatus: 'restricted', childAlert: true }],
  credit: 'Sample catalogue',
  fetchedAt: '2027-01-08T12:00:00.000Z',
};

export function createFoodStandIns() {
  const fetchProduct = jest.fn(async (barcode) =>
    barcode === SAMPLE_PRODUCT.barcode ? SAMPLE_PRODUCT : null,
  );
  return { productApi: { fetchProduct } };
}
