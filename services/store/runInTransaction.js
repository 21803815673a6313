export async function runInTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
