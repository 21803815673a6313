import { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { migrations } from './migrations/index.js';

export function connectDatabase(databaseUrl) {
  return new Sequelize(databaseUrl, { logging: false });
}

export async function runMigrations(sequelize) {
  await sequelize.transaction(async (transaction) => {
    const context = { queryInterface: sequelize.getQueryInterface(), transaction };
    await new Umzug({ migrations, context, storage: new SequelizeStorage({ sequelize }) }).up();
  });
}
