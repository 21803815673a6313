import { randomUUID } from 'node:crypto';

import { dropLocalDatabase, ensureLocalDatabase } from '../../dev/postgres.mjs';

/** Creates an empty database on the local PostgreSQL. */
export async function createTestDatabase() {
  const name = `wary_test_${randomUUID().replaceAll('-', '')}`;
  return { name, url: await ensureLocalDatabase(name), drop: () => dropLocalDatabase(name) };
}
