import { jest } from '@jest/globals';

import { connectDatabase, runMigrations } from '../../../server/database.js';
import { createTestDatabase } from '../../support/testDatabase.mjs';

let database;
let sequelize;

beforeEach(async () => {
  database = await createTestDatabase();
  sequelize = connectDatabase(database.url);
});

afterEach(async () => {
  await sequelize.close();
  await database.drop();
});

function createMigration(name, sql) {
  const up = ({ context: { queryInterface, transaction } }) =>
    queryInterface.sequelize.query(sql, { transaction });
  return { name, up: jest.fn(up) };
}

const listTables = () => sequelize.getQueryInterface().showAllTables();

test('a later run applies only the new migrations', async () => {
  const firstMigration = createMigration('001', 'CREATE TABLE apples ()');
  await runMigrations(sequelize, [firstMigration]);

  await runMigrations(sequelize, [firstMigration, createMigration('002', 'CREATE TABLE pears ()')]);

  expect(firstMigration.up).toHaveBeenCalledTimes(1);
  expect(await listTables()).toContain('pears');
});

test('concurrent runs on an empty database apply a migration once', async () => {
  const migration = createMigration('001', 'SELECT pg_sleep(0.2); CREATE TABLE apples ()');

  await Promise.all(Array.from({ length: 4 }, () => runMigrations(sequelize, [migration])));

  expect(migration.up).toHaveBeenCalledTimes(1);
});

test('a failed run records nothing, so the next run applies the rolled-back migration', async () => {
  const migration = createMigration('001', 'CREATE TABLE apples ()');
  const failingMigration = createMigration('002', 'SELECT 1 / 0');
  await expect(runMigrations(sequelize, [migration, failingMigration])).rejects.toThrow('division by zero');
  expect(await listTables()).toEqual([]);

  await runMigrations(sequelize, [migration]);

  expect(await listTables()).toContain('apples');
});
