import { compressToUpcE } from '@wary/core/food';
import { DataTypes } from 'sequelize';

const DATA_ATTRIBUTES = {
  name: DataTypes.TEXT,
  brand: DataTypes.TEXT,
  quantity: DataTypes.TEXT,
  ingredientsText: DataTypes.TEXT,
  additiveTags: DataTypes.ARRAY(DataTypes.TEXT),
  nutriScore: DataTypes.CHAR(1),
  nova: DataTypes.SMALLINT,
  nutriments: DataTypes.JSONB,
  price: DataTypes.DECIMAL(12, 3),
  currency: DataTypes.CHAR(3),
  credit: DataTypes.TEXT,
};

const ASSIGNMENTS = Object.keys(DATA_ATTRIBUTES).map((name) => `"${name}" = EXCLUDED."${name}"`);

// jsonb_populate_record overlays each incoming object on the stored row, which bulkCreate cannot do.
const UPSERT_SQL = `
  INSERT INTO products
  SELECT merged.*
  FROM jsonb_array_elements($1::jsonb) AS incoming,
    jsonb_populate_record(
      (SELECT stored FROM products AS stored WHERE stored.barcode = incoming ->> 'barcode'),
      incoming
    ) AS merged
  ON CONFLICT (barcode) DO UPDATE SET ${ASSIGNMENTS.join(', ')}`;

export function createProductTable(sequelize) {
  const Product = sequelize.define(
    'Product',
    { barcode: { type: DataTypes.STRING(14), primaryKey: true }, ...DATA_ATTRIBUTES },
    { tableName: 'products', timestamps: false },
  );

  /** Resolves to the row of the normalized `barcode`, or null. Catalogues often list UPC-E unexpanded. */
  async function findProduct(barcode) {
    const row = await Product.findByPk(barcode, { raw: true });
    const upcE = compressToUpcE(barcode);
    return row ?? (upcE && Product.findByPk(upcE, { raw: true }));
  }

  /** Writes `products`, whose barcodes must be distinct, atomically. An undefined member keeps its stored value. */
  async function upsertProducts(products) {
    await sequelize.query(UPSERT_SQL, { bind: [JSON.stringify(products)] });
  }

  return { findProduct, upsertProducts };
}
