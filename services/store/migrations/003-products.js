export default `
  CREATE TABLE products (
    barcode TEXT PRIMARY KEY NOT NULL,
    productJson TEXT NOT NULL
  );

  -- A cached product reveals what was scanned, so it must not outlive its last scan.
  CREATE TRIGGER deleteUnreferencedProduct AFTER DELETE ON scans
  WHEN OLD.productId IS NOT NULL AND NOT EXISTS (SELECT 1 FROM scans WHERE productId = OLD.productId)
  BEGIN
    DELETE FROM products WHERE barcode = OLD.productId;
  END;
`;
