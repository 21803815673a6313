import pLimit from 'p-limit';

import { saveProduct, selectPendingBarcodes, selectProduct } from '../store/productTable';
import { completeProductScans } from '../store/scanTable';

/** Looks products up for their scans, and keeps them for offline use. No lookup is charged. */
export function createProductLookup({ auditTrail, database, productApi, scanHistory }) {
  const runRetryExclusively = pLimit(1);
  const openedScans = new WeakSet();

  /**
   * Resolves to `{ scan, isSaved }`, or null when the scan does not exist. `recentScan` is the scanner's
   * copy, if it has one. Any opening but the one that follows the scan itself is audited as a view.
   */
  async function openScan(scanId, recentScan) {
    const storedScan = await scanHistory.getScan(scanId).catch((error) => {
      if (!recentScan) throw error;
    });
    if (!storedScan) return recentScan && { scan: recentScan, isSaved: false };

    if (recentScan && !openedScans.has(recentScan)) openedScans.add(recentScan);
    else await auditTrail.recordAction('scan.viewed', scanId);
    return { scan: storedScan, isSaved: true };
  }

  function getCachedProduct(barcode) {
    return database.runQuery((connection) => selectProduct(connection, barcode));
  }

  /**
   * Resolves to the Product, or to null when it is not found, and ends the pending state of its scans.
   * Falls back to the cached product; with none, rejects when the server gives no answer.
   */
  async function lookUpProduct(barcode) {
    // A broken store must not hide the product: its scan then stays pending and is retried.
    const cachedProduct = await getCachedProduct(barcode).catch(() => null);
    const fetchedProduct = await productApi.fetchProduct(barcode).catch((error) => {
      if (!cachedProduct) throw error;
    });
    const product = fetchedProduct ?? cachedProduct;

    await database
      .runTransaction(async (transaction) => {
        if (fetchedProduct) await saveProduct(transaction, fetchedProduct);
        await completeProductScans(transaction, barcode, product?.name || barcode);
      })
      .catch(() => {});
    return product;
  }

  async function lookUpPendingBarcodes() {
    const attemptedBarcodes = new Set();
    for (;;) {
      // Read again each time, so that the barcode of a scan deleted meanwhile is not sent.
      const pendingBarcodes = await database.runQuery(selectPendingBarcodes).catch(() => []);
      const barcode = pendingBarcodes.find((candidate) => !attemptedBarcodes.has(candidate));
      if (!barcode) return;
      attemptedBarcodes.add(barcode);
      await lookUpProduct(barcode).catch(() => {});
    }
  }

  /** Never rejects: a scan whose lookup fails stays pending. A burst of calls queues one further pass. */
  async function retryPendingScans() {
    if (runRetryExclusively.pendingCount === 0) await runRetryExclusively(lookUpPendingBarcodes);
  }

  return { openScan, getCachedProduct, lookUpProduct, retryPendingScans };
}
