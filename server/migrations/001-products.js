import { DataTypes } from 'sequelize';

export default {
  name: '001-products',
  async up({ context: { queryInterface, transaction } }) {
    const columns = {
      barcode: { type: DataTypes.STRING(14), primaryKey: true },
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
    await queryInterface.createTable('products', columns, { transaction });
  },
};
