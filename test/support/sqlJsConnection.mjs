import initSqlJs from 'sql.js';

/** A real in-memory SQLite database behind the subset of expo-sqlite's API that the app calls. */
export async function openSqlJsConnection(fileBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);

  async function getAllAsync(sql, params = []) {
    const statement = database.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, params) => (await getAllAsync(sql, params))[0] ?? null,
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, params = []) {
      database.run(sql, params);
      const lastInsertRowId = database.exec('SELECT last_insert_rowid()')[0].values[0][0];
      return { changes: database.getRowsModified(), lastInsertRowId };
    },
    /** Returns the bytes of the database file. sql.js reopens the file, which resets connection pragmas. */
    exportFile: () => database.export(),
  };
}
