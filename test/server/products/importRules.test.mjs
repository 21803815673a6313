import { generateBarcode } from '../../support/generateBarcode.mjs';
import { setUpProductFixture } from './productFixture.mjs';

const fixture = setUpProductFixture();

describe('a bad row', () => {
  test.each([
    [',Oats', 'missingBarcode'],
    ['Total,12', 'malformedBarcode'],
    ['231049210061200404002476,Oats', 'malformedBarcode'],
    ['5.449E+12,Oats', 'roundedBarcode'],
    ['96385075,Oats', 'checkDigit'],
    ['96385074,Oats, rolled', 'cellCount'],
    ['96385074,', 'noData'],
  ])('%j is skipped as %s', async (row, cause) => {
    const { skippedRows } = await fixture.importFile(`barcode,name\n${row}\n95200019,Bread\n`);

    expect([...skippedRows]).toMatchObject([[cause, { count: 1, lineNumber: 2 }]]);
    expect(await fixture.selectRows()).toMatchObject([{ name: 'Bread' }]);
  });

  test('of truncated JSON is skipped', async () => {
    const { skippedRows } = await fixture.importFile('{"code":"95200019","name":"Bread"}\n{"code":"963');

    expect([...skippedRows]).toMatchObject([['invalidJson', { count: 1, lineNumber: 2 }]]);
  });
});

describe('a bad value', () => {
  test.each([
    ['fat_100g', '#DIV/0!', 'notANumber'],
    ['salt_100g', '40 mg', 'notANumber'],
    ['fat_100g', '-1', 'outOfRange'],
    ['energy-kcal_100g', '12300', 'outOfRange'],
    ['energy-kj_100g', '1.450', 'ambiguousNumber'],
    ['nutri_score', 'F', 'invalidGrade'],
    ['nova', '5', 'invalidGrade'],
    ['price', '2.49', 'invalidCurrency'],
  ])('%s %j is dropped as %s', async (column, value, cause) => {
    const { droppedValues } = await fixture.importFile(`barcode,name,${column}\n96385074,Oats,${value}\n`);

    expect([...droppedValues.keys()]).toEqual([cause]);
    expect(await fixture.selectRows()).toMatchObject([
      { name: 'Oats', nutriments: null, nutriScore: null, nova: null, price: null },
    ]);
  });

  test('over the length limit is dropped', async () => {
    const content = `barcode,name,ingredients\n96385074,Oats,${'a'.repeat(20_001)}`;

    expect([...(await fixture.importFile(content)).droppedValues.keys()]).toEqual(['textTooLong']);
  });
});

test('one impossible nutrient drops the others in its row', async () => {
  await fixture.importFile('barcode,name,energy-kcal_100g,proteins_100g\n96385074,Oats,4590,51\n');

  expect(await fixture.selectRows()).toMatchObject([{ nutriments: null }]);
});

test('a brand that looks like a missing value is kept', async () => {
  await fixture.importFile('barcode,brand\n96385074,NAN\n');

  expect(await fixture.selectRows()).toMatchObject([{ brand: 'NAN' }]);
});

test('zero is stored and an empty cell is not', async () => {
  await fixture.importFile('barcode,fat_100g,salt_100g,nutri_score\n96385074,,0,not-applicable\n');

  const [{ nutriments, nutriScore }] = await fixture.selectRows();
  expect({ nutriments, nutriScore }).toEqual({ nutriments: { salt: 0 }, nutriScore: null });
});

test.each([
  ['point', '1280.000'],
  ['comma', '1.280'],
])('decimalMark %s reads the price 1,280 as %s', async (decimalMark, price) => {
  await fixture.importFile('barcode;price;currency\n96385074;1,280;JPY\n', { decimalMark });

  expect(await fixture.selectRows()).toMatchObject([{ price }]);
});

test('the last of two rows with one barcode wins', async () => {
  await fixture.importFile('barcode,name\n012345678905,Old\n0012345678905,New\n');

  expect(await fixture.selectRows()).toMatchObject([{ name: 'New' }]);
});

describe('a second import', () => {
  beforeEach(() =>
    fixture.importFile('barcode,name,brand,price,currency\n96385074,Oats,Acme,1.5,EUR\n', {
      credit: 'Source',
    }),
  );

  test('keeps the columns that its file lacks', async () => {
    await fixture.importFile('barcode,price,currency\n96385074,2,USD\n');

    expect(await fixture.selectRows()).toMatchObject([
      { name: 'Oats', price: '2.000', currency: 'USD', credit: 'Source' },
    ]);
  });

  test('clears a value whose cell is empty', async () => {
    await fixture.importFile('barcode,name,brand\n96385074,Oats,\n');

    expect(await fixture.selectRows()).toMatchObject([{ brand: null }]);
  });

  test('keeps a value whose cell is invalid', async () => {
    await fixture.importFile('barcode,name,price,currency\n96385074,Oats,#REF!,EUR\n');

    expect(await fixture.selectRows()).toMatchObject([{ price: '1.500' }]);
  });
});

test('an interrupted import keeps its finished batches, and a rerun completes it', async () => {
  const rows = Array.from({ length: 1200 }, (_value, index) => `${generateBarcode(index)},Oats`);
  const content = ['barcode,name', ...rows].join('\n');
  const interruptImport = () => {
    throw new Error('interrupted');
  };

  await expect(fixture.importFile(content, { onProgress: interruptImport })).rejects.toThrow('interrupted');
  expect(await fixture.selectRows()).toHaveLength(500);

  await fixture.importFile(content);
  expect(await fixture.selectRows()).toHaveLength(1200);
});
