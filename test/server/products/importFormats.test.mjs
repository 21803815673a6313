import * as fc from 'fast-check';
import { gzipSync } from 'node:zlib';

import { setUpProductFixture } from './productFixture.mjs';

const fixture = setUpProductFixture();

const HEADER = 'barcode,name,ingredients,nutri_score,nova,fat_100g,energy-kj_100g,price,currency';
const ROW = '012345678905,Crème d’or,"Milk, E129",d,4,12.5,1038,2.49,EUR';
const CSV = `${HEADER}\n${ROW}\n`;
const TSV = CSV.replace(/,(?! )/g, '\t');
const RECORD = {
  code: '0012345678905',
  product_name: 'Crème d’or',
  ingredients_text: '_Milk_, E129',
  ingredients: [{ id: 'en:milk' }],
  nutriscore_grade: 'd',
  nutriscore: { 2023: {} },
  nova_group: 4,
  nutriments: { fat_100g: 12.5, fat_serving: 3, 'energy-kj_100g': '1038' },
  price: 2.49,
  currency: 'EUR',
};
const NUTRIENT_SET = {
  per: '100g',
  preparation: 'as_sold',
  nutrients: {
    fat: { value: 12.5, unit: 'g' },
    'energy-kj': { value: 1038, unit: 'kJ' },
    iron: { value: 0.01, unit: 'g', source: 'estimate' },
  },
};

const EXPECTED_ROW = {
  barcode: '0012345678905',
  name: 'Crème d’or',
  brand: null,
  quantity: null,
  ingredientsText: 'Milk, E129',
  additiveTags: null,
  nutriScore: 'd',
  nova: 4,
  nutriments: { fat: 12.5, 'energy-kj': 1038 },
  price: '2.490',
  currency: 'EUR',
  credit: null,
};

function toJsonLine(overrides) {
  return JSON.stringify({ ...RECORD, ...overrides });
}

test.each([
  ['CSV', CSV],
  ['TSV', TSV],
  ['JSONL', toJsonLine()],
  ['gzipped CSV', gzipSync(CSV)],
  ['gzipped JSONL', gzipSync(toJsonLine())],
  ['a byte order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
  ['CR line ends', TSV.replaceAll('\n', '\r')],
  ['title rows', `sep=,\nStock "list\n\n${TSV}`],
  ['blank rows', `${HEADER}\n\n   \n${ROW}\n,,,,,,,,\n`],
  ['a trailing empty column', `${HEADER},\n${ROW},\n`],
  ['column names as words', CSV.replace('nutri_score', ' Nutri-Score ').replace('fat_100g', 'Fat per 100 g')],
  [
    'semicolons and decimal commas',
    `${HEADER.replaceAll(',', ';')}\n012345678905;Crème d’or;Milk, E129;D;4,0;12,5;1.038;2,49 €;eur`,
  ],
  ['a thousands separator', CSV.replace('1038', '"1,038"')],
  ['units in cells', CSV.replace('12.5', '12.5 g').replace('1038', '1038 kJ')],
  ['a barcode without its leading zero', CSV.replace('012345678905', '12345678905')],
  ['a barcode as a text formula', CSV.replace('012345678905', '="012345678905"')],
  ['a barcode as a float', CSV.replace('012345678905', '12345678905.0')],
  ['a barcode in unrounded exponent notation', CSV.replace('012345678905', '1.2345678905E+10')],
  ['a line break in a CSV cell', CSV.replace('Milk, ', 'Milk,\n')],
  ['a line break in a TSV cell', TSV.replace('Milk, ', 'Milk,\n')],
  ['HTML entities and a NUL', CSV.replace('Crème d’or', 'Cr&egrave;me d&rsquo;or\0')],
  ['decomposed accents', CSV.normalize('NFD')],
  ['a name in one language only', toJsonLine({ product_name: '', product_name_fr: 'Crème d’or' })],
  ['the newer nutrition shape', toJsonLine({ nutriments: {}, nutrition: { aggregated_set: NUTRIENT_SET } })],
])('imports the same product from %s', async (_description, content) => {
  await fixture.importFile(content);

  expect(await fixture.selectRows()).toEqual([EXPECTED_ROW]);
});

test.each([
  ['windows-1252', Buffer.from(CSV.replace('’', '\x92'), 'latin1')],
  ['utf-16le', Buffer.from(`\ufeff${TSV}`, 'utf16le')],
])('imports %s when that encoding is given', async (encoding, content) => {
  await fixture.importFile(content, { encoding });

  expect(await fixture.selectRows()).toEqual([EXPECTED_ROW]);
});

test('ignores nutrients that are given per serving', async () => {
  await fixture.importFile(
    toJsonLine({ nutrition: { aggregated_set: { ...NUTRIENT_SET, per: 'serving' } } }),
  );

  expect(await fixture.selectRows()).toMatchObject([{ nutriments: null }]);
});

test('a stray quote in an unquoted TSV does not swallow the next row', async () => {
  await fixture.importFile('code\tproduct_name\n95200019\t"Best oats\n96385074\tPizza 10"\n');

  expect(await fixture.selectRows()).toMatchObject([{ name: '"Best oats' }, { name: 'Pizza 10"' }]);
});

test('imports a record whatever JSON values its other fields hold', async () => {
  const anyValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constant('\0\ud800'));
  const keys = [...Object.keys(RECORD), 'nutrition', 'additives_tags', 'fat_100g', 'lang'];
  const anyRecord = fc.record(Object.fromEntries(keys.map((key) => [key, anyValue])));

  const property = fc.asyncProperty(anyRecord, async (record) => {
    const summary = await fixture.importFile(JSON.stringify({ ...record, code: '96385074', brand: 'Acme' }));
    expect(summary.importedCount).toBe(1);
  });
  await fc.assert(property, { seed: 20270108 });
});
