import { compressToUpcE, getBarcodeCategory, normalizeBarcode, parseBarcode } from '@wary/core/food';
import * as fc from 'fast-check';

const SEED = 20270108;
const DIGITS = [...'0123456789'];

function findValidCodes(body, symbology) {
  return DIGITS.map((digit) => body + digit).filter((code) => parseBarcode(code, symbology));
}

describe('parseBarcode', () => {
  test.each([
    ['012345678905', 'upc_a'],
    ['0012345678905', 'upc_a'],
    ['012345678905', 'ean13'],
    ['0012345678905', 'ean13'],
    ['00012345678905', 'gtin'],
    ['012345678905', undefined],
    [' 0 12345 67890 5\n', undefined],
    ['０１２３４５６７８９０５', undefined],
  ])('gives UPC-A %j reported as %s one key', (text, symbology) => {
    expect(parseBarcode(text, symbology)).toEqual({ barcode: '0012345678905', kind: 'upc' });
  });

  test.each([
    ['04252614', '0042100005264'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
    ['05096893', '0050968000093'],
    ['0050968000093', '0050968000093'],
  ])('expands UPC-E %s to %s', (text, barcode) => {
    expect(parseBarcode(text, 'upc_e')).toEqual({ barcode, kind: 'upc' });
  });

  test('does not expand an EAN-8 that would also be a valid UPC-E', () => {
    expect(parseBarcode('01234565', 'ean8')).toEqual({ barcode: '01234565', kind: 'ean' });
  });

  test.each([
    ['96385074', '96385074'],
    ['04252614', '0042100005264'],
    ['978-0-00-000000-2', '9780000000002'],
    ['09520123456788', '9520123456788'],
  ])('reads pasted %s as %s', (text, barcode) => {
    expect(parseBarcode(text).barcode).toBe(barcode);
  });

  test.each(['', 'hello', '17', '00000000', '9520123456789', '9638-50-74', '+012345678905', '012345678905x'])(
    'does not take pasted %j for a barcode',
    (text) => expect(parseBarcode(text)).toBeNull(),
  );

  test('rejects a length that the symbology cannot have', () => {
    expect(parseBarcode('96385074', 'ean13')).toBeNull();
  });

  test('accepts exactly one check digit for any EAN-13 body', () => {
    const property = fc.property(fc.stringMatching(/^[1-9]\d{11}$/), (body) => {
      expect(findValidCodes(body, 'ean13')).toHaveLength(1);
    });
    fc.assert(property, { seed: SEED });
  });
});

describe('normalizeBarcode', () => {
  test('leaves the key of any scanned code unchanged', () => {
    const property = fc.property(fc.stringMatching(/^\d{6,12}[1-9]$/), (body) => {
      const { barcode } = parseBarcode(findValidCodes(body, 'gtin')[0], 'gtin');
      expect(normalizeBarcode(barcode)).toBe(barcode);
    });
    fc.assert(property, { seed: SEED });
  });

  test('expands eight digits that are valid only as UPC-E', () => {
    expect(normalizeBarcode('04252614')).toBe('0042100005264');
  });
});

describe('compressToUpcE', () => {
  test('gives a code that expands to the same key', () => {
    const property = fc.property(fc.stringMatching(/^[01][1-9]\d{5}$/), (body) => {
      const { barcode } = parseBarcode(findValidCodes(body, 'upc_e')[0], 'upc_e');
      expect(parseBarcode(compressToUpcE(barcode), 'upc_e').barcode).toBe(barcode);
    });
    fc.assert(property, { seed: SEED });
  });

  test('gives null for a UPC-A with no short form', () => {
    expect(compressToUpcE('0012345678905')).toBeNull();
  });
});

test.each([
  ['9780000000002', 'book'],
  ['9790000000001', 'book'],
  ['9770000000003', 'periodical'],
  ['9900000000004', 'coupon'],
  ['2112345003993', 'shopLabel'],
  ['0212345003994', 'shopLabel'],
  ['20413064', 'shopLabel'],
  ['97800002', 'product'],
  ['0012345678905', 'product'],
])('getBarcodeCategory(%s) is %s', (barcode, category) => {
  expect(getBarcodeCategory(barcode)).toBe(category);
});
