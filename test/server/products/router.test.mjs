import { startHttpServer } from '../../../dev/listen.mjs';
import { createApp } from '../../../server/app.js';
import { parseSettings } from '../../../server/settings.js';
import { setUpProductFixture } from './productFixture.mjs';

const CATALOGUE = `barcode,name,brand,quantity,nutri_score,nova,sugars_100g,price,currency,additives,ingredients
012345678905,Mints,Acme,50 g,e,4,95,1.25,USD,en:e129,"Sugar, titanium dioxide"
96385074,,Acme,,,,,,,,
05096893,Gum,,,,,,,,,
`;

const fixture = setUpProductFixture();
let server;

beforeAll(async () => {
  const settings = parseSettings({
    DATABASE_URL: fixture.database.url,
    PRODUCT_IMAGE_DIRECTORY: fixture.directory,
  });
  server = await startHttpServer(createApp({ settings, sequelize: fixture.sequelize }));
  await fixture.writeFile('0012345678905.png', 'picture bytes');
});
beforeEach(() => fixture.importFile(CATALOGUE, { credit: 'Data from Example' }));
afterAll(() => server.close());

async function getProduct(barcode) {
  const response = await fetch(`${server.url}/v1/product/${barcode}`);
  return { status: response.status, body: await response.json() };
}

test('returns the product with flags from both its tags and its ingredients', async () => {
  expect((await getProduct('0012345678905')).body).toEqual({
    barcode: '0012345678905',
    name: 'Mints',
    brand: 'Acme',
    quantity: '50 g',
    imageUrl: '/v1/product-images/0012345678905.png',
    priceEstimate: 1.25,
    currency: 'USD',
    nutriScore: 'e',
    nova: 4,
    nutriments: { sugars: 95 },
    ingredientsText: 'Sugar, titanium dioxide',
    flags: [
      { substanceId: 'e171', name: 'Titanium dioxide', euStatus: 'banned', childAlert: false },
      { substanceId: 'e129', name: 'Red 40 (Allura Red AC)', euStatus: 'restricted', childAlert: true },
    ],
    credit: 'Data from Example',
    fetchedAt: expect.stringMatching(/^\d{4}-.+Z$/),
  });
});

test('returns null, not zero, for each missing value', async () => {
  expect((await getProduct('96385074')).body).toMatchObject({
    name: '',
    imageUrl: null,
    priceEstimate: null,
    currency: null,
    nutriScore: null,
    nova: null,
    flags: [],
  });
});

test.each(['012345678905', '00012345678905'])('finds a UPC-A requested as %s', async (barcode) => {
  expect((await getProduct(barcode)).body).toMatchObject({ barcode: '0012345678905', name: 'Mints' });
});

test('finds a UPC-E that the catalogue lists unexpanded', async () => {
  expect((await getProduct('0050968000093')).body).toMatchObject({ barcode: '0050968000093', name: 'Gum' });
});

test('replies 404 to an unknown barcode', async () => {
  expect(await getProduct('9780000000002')).toEqual({ status: 404, body: { error: 'product_not_found' } });
});

test.each(['96385075', '17', 'oats', "1'%20OR%201=1", '9'.repeat(40)])(
  'replies 400 to %s',
  async (barcode) => {
    expect(await getProduct(barcode)).toEqual({ status: 400, body: { error: 'invalid_barcode' } });
  },
);

test('serves the picture at imageUrl', async () => {
  const response = await fetch(server.url + (await getProduct('0012345678905')).body.imageUrl);

  expect(await response.text()).toBe('picture bytes');
});

test.each(['product/0012345678905', 'product/9780000000002', 'product-images/0012345678905.png'])(
  'forbids caching of /v1/%s',
  async (route) => {
    const response = await fetch(`${server.url}/v1/${route}`, { method: 'HEAD' });

    expect(response.headers.get('cache-control')).toBe('no-store');
  },
);

test('refuses a PRODUCT_IMAGE_DIRECTORY that does not exist', () => {
  const environment = {
    DATABASE_URL: fixture.database.url,
    PRODUCT_IMAGE_DIRECTORY: `${fixture.directory}/missing`,
  };

  expect(() => parseSettings(environment)).toThrow('PRODUCT_IMAGE_DIRECTORY');
});
