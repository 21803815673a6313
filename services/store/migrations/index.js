import { runInTransaction } from '../runInTransaction';
import scans from './001-scans';
import usage from './002-usage';
import products from './003-products';
import auditEntries from './004-audit-entries';
import aiAnalyses from './005-ai-analyses';

// Append only. `PRAGMA user_version` holds the number of migrations applied.
export const MIGRATIONS = [scans, usage, products, auditEntries, aiAnalyses];

export async function runMigrations(connection, migrations = MIGRATIONS) {
  const { user_version: appliedCount } = await connection.getFirstAsync('PRAGMA user_version');
  for (let index = appliedCount; index < migrations.length; index += 1) {
    await runInTransaction(connection, async () => {
      await connection.execAsync(migrations[index]);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
