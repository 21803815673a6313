import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectDatabase, runMigrations } from '../../../server/database.js';
import { importProducts } from '../../../server/products/import/importProducts.js';
import { createTestDatabase } from '../../support/testDatabase.mjs';

/** Registers Jest hooks that give each test an empty product table and a temporary directory. */
export function setUpProductFixture() {
  const fixture = {
    async writeFile(fileName, content) {
      const filePath = path.join(fixture.directory, fileName);
      await writeFile(filePath, content);
      return filePath;
    },
    async importFile(content, options) {
      return importProducts(fixture.sequelize, await fixture.writeFile('products', content), options);
    },
    async selectRows() {
      const [rows] = await fixture.sequelize.query('SELECT * FROM products ORDER BY barcode');
      return rows;
    },
  };

  beforeAll(async () => {
    fixture.directory = await mkdtemp(path.join(tmpdir(), 'wary-products-'));
    fixture.database = await createTestDatabase();
    fixture.sequelize = connectDatabase(fixture.database.url);
    await runMigrations(fixture.sequelize);
  });
  beforeEach(() => fixture.sequelize.query('DELETE FROM products'));
  afterAll(async () => {
    await fixture.sequelize.close();
    await fixture.database.drop();
    await rm(fixture.directory, { recursive: true });
  });

  return fixture;
}
