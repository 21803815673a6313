import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { importProducts } from '../../server/products/import/importProducts.js';
import { drawPackage } from '../products/drawPackage.mjs';

const PRODUCTS_PATH = fileURLToPath(new URL('../products/products.csv', import.meta.url));
const CREDIT = 'A made-up product from Wary’s sample catalogue.';

const PACKAGES = [
  { barcode: '9520000000011', shape: 'bag', color: '#E5395B' },
  { barcode: '9520000000028', shape: 'jar', color: '#7A4526' },
  { barcode: '9520000000035', shape: 'box', color: '#4C8C3F' },
  { barcode: '9520000000042', shape: 'bag', color: '#D9837A' },
  { barcode: '0012345678905', shape: 'can', color: '#2456A6' },
];

// GS1 reserves the prefix 952 for examples.
export const SAMPLE_CODES = [
  { label: 'Sweets with Red 40', payload: '9520000000011', symbology: 'ean13' },
  { label: 'Hazelnut spread', payload: '9520000000028', symbology: 'ean13' },
  { label: 'Oats with Nutri-Score A', payload: '9520000000035', symbology: 'ean13' },
  { label: 'Ham with nitrite', payload: '9520000000042', symbology: 'ean13' },
  { label: 'Cola (UPC-A)', payload: '012345678905', symbology: 'upc_a' },
  { label: 'Product with only a name (EAN-8)', payload: '95200019', symbology: 'ean8' },
  { label: 'Unknown product', payload: '9520000000998', symbology: 'ean13' },
  { label: 'Book', payload: '9780000000002', symbology: 'ean13' },
  { label: 'Shop’s own label', payload: '2112345003993', symbology: 'ean13' },
];

export async function startSampleProducts() {
  const imageDirectory = await mkdtemp(path.join(tmpdir(), 'wary-product-images-'));
  await Promise.all(
    PACKAGES.map(({ barcode, ...design }) =>
      drawPackage(path.join(imageDirectory, `${barcode}.png`), design),
    ),
  );

  return {
    environment: { PRODUCT_IMAGE_DIRECTORY: imageDirectory },
    seedDatabase: (sequelize) => importProducts(sequelize, PRODUCTS_PATH, { credit: CREDIT }),
    close: () => rm(imageDirectory, { recursive: true }),
  };
}
