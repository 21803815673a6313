import { findSubstanceFlags, normalizeBarcode } from '@wary/core/food';
import express from 'express';
import createError from 'http-errors';
import { access } from 'node:fs/promises';
import path from 'node:path';

import { createProductTable } from './productTable.js';

const IMAGE_ROUTE = '/product-images';
const IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp'];

async function findImageFileName(imageDirectory, barcode) {
  const fileNames = IMAGE_EXTENSIONS.map((extension) => `${barcode}.${extension}`);
  const results = await Promise.allSettled(fileNames.map((name) => access(path.join(imageDirectory, name))));
  return fileNames.find((_name, index) => results[index].status === 'fulfilled');
}

// A phone's HTTP cache would otherwise keep the product after its scan is deleted.
function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createProductRouter({ settings, sequelize }) {
  const imageDirectory = settings.PRODUCT_IMAGE_DIRECTORY;
  const productTable = createProductTable(sequelize);
  const router = express.Router();

  router.get('/product/:barcode', forbidCaching, async (request, response) => {
    const barcode = normalizeBarcode(request.params.barcode);
    if (!barcode) throw createError(400, { code: 'invalid_barcode' });
    const row = await productTable.findProduct(barcode);
    if (!row) throw createError(404, { code: 'product_not_found' });

    const imageFileName = imageDirectory && (await findImageFileName(imageDirectory, row.barcode));
    response.json({
      barcode,
      name: row.name ?? '',
      brand: row.brand,
      quantity: row.quantity,
      imageUrl: imageFileName ? `${request.baseUrl}${IMAGE_ROUTE}/${imageFileName}` : null,
      priceEstimate: row.price === null ? null : Number(row.price),
      currency: row.currency,
      nutriScore: row.nutriScore,
      nova: row.nova,
      nutriments: row.nutriments ?? {},
      ingredientsText: row.ingredientsText,
      // Matched here, not at import, so that a new substance list applies to every stored product.
      flags: findSubstanceFlags(row),
      credit: row.credit,
      fetchedAt: new Date().toISOString(),
    });
  });

  if (imageDirectory) {
    const setHeaders = (response) => response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    const staticOptions = { cacheControl: false, index: false, redirect: false, setHeaders };
    router.use(IMAGE_ROUTE, forbidCaching, express.static(imageDirectory, staticOptions));
  }

  return router;
}
