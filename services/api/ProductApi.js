import { NOVA_GROUPS, NUTRI_SCORES, normalizeBarcode } from '@wary/core/food';
import { z } from 'zod';

import { HttpStatusError, requestJson } from './requestJson';

const TIMEOUT_MS = 8000;

const optionalText = z.string().nullable().default(null);

const flagSchema = z.object({
  substanceId: z.string(),
  name: z.string(),
  euStatus: z.enum(['banned', 'restricted', 'caution']),
  childAlert: z.boolean(),
});

const productSchema = z.object({
  barcode: z.string(),
  name: z.string(),
  brand: optionalText,
  quantity: optionalText,
  imageUrl: z.string().nullable(),
  priceEstimate: z.number().nonnegative().nullable(),
  currency: z.string().nullable(),
  nutriScore: z.enum(NUTRI_SCORES).nullable(),
  nova: z.literal(NOVA_GROUPS).nullable(),
  nutriments: z.record(z.string(), z.number()),
  ingredientsText: optionalText,
  flags: z.array(flagSchema),
  credit: optionalText,
  fetchedAt: z.iso.datetime({ offset: true }),
});

export function createProductApi(apiUrl) {
  /** Drops a picture on any other host, which would learn what was scanned. */
  function resolveImageUrl(imageUrl) {
    if (imageUrl?.startsWith('/')) return `${apiUrl}${imageUrl}`;
    return imageUrl?.startsWith(`${apiUrl}/`) ? imageUrl : null;
  }

  /** Resolves to the Product of the normalized `barcode`, or to null on 404. Rejects on any other failure. */
  async function fetchProduct(barcode) {
    const schema = productSchema.refine((product) => normalizeBarcode(product.barcode) === barcode);
    try {
      const product = await requestJson(`${apiUrl}/v1/product/${barcode}`, { schema, timeoutMs: TIMEOUT_MS });
      return { ...product, barcode, imageUrl: resolveImageUrl(product.imageUrl) };
    } catch (error) {
      if (error instanceof HttpStatusError && error.status === 404) return null;
      throw error;
    }
  }

  return { fetchProduct };
}
