/** Writes nothing unless a scan refers to `product`, because a reply can arrive after its scan is deleted. */
export async function saveProduct(transaction, product) {
  await transaction.runAsync(
    `INSERT OR REPLACE INTO products (barcode, productJson)
     SELECT productId, ? FROM scans WHERE productId = ? LIMIT 1`,
    [JSON.stringify(product), product.barcode],
  );
}

export async function selectProduct(connection, barcode) {
  const row = await connection.getFirstAsync('SELECT productJson FROM products WHERE barcode = ?', [barcode]);
  return row ? JSON.parse(row.productJson) : null;
}

/** The barcode of each pending scan, once, newest first. */
export async function selectPendingBarcodes(connection) {
  const rows = await connection.getAllAsync(
    `SELECT productId FROM scans WHERE verdict = 'pending' AND kind <> 'qr'
     GROUP BY productId ORDER BY max(seq) DESC`,
  );
  return rows.map(({ productId }) => productId);
}
